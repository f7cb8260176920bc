import { foldText } from '@/lib/features/search/foldText';
import { clamp } from '@/lib/foundation/math/clamp';

import { hasPostcode, isAddress } from './addressLines';
import { hasLongWord } from './ocrNoise';
import { parseShopName, type ShopName } from './parseShopName';
import { convertToReadableCase } from './readableCase';
import {
  getWordKey,
  ITEM_HEADINGS,
  LEADING_LEGAL_FORMS,
  LEGAL_FORMS,
  listWordKeys,
  RECIPIENT_PATTERN,
  SENTENCE_WORDS,
  TRADE_WORDS,
} from './titleLabels';
import { MIN_LARGE_SCALE, type TitleLine } from './titleLines';

const HEADER_LINE_COUNT = 14;
const FOOTER_LINE_COUNT = 12;
const RECIPIENT_LINE_COUNT = 2;
// A longer line that is repeated is a notice.
const MAX_REPEATED_WORD_COUNT = 4;

const WEIGHTS = {
  legalForm: 4,
  registration: 1,
  greeting: 1.5,
  tradeWord: 1.2,
  repetition: 1.2,
  /** Multiplied by `scale - 1`, clamped to 0..1. */
  scale: 1.2,
  /** Per name above this one. */
  nameIndex: -0.7,
  sentence: -1.5,
  belowAddress: -4,
};

// An amount with two decimals at the end of a row, before an optional currency or tax code.
const PRICE_PATTERN = /\d[.,]\d\d(?: ?\S{1,3})?$/;
const SENTENCE_PATTERN = /[.!?] \p{Lu}\p{Ll}+ \p{Ll}|(?:^| )\p{Ll}{3,} \p{Ll}{3}|\p{Ll} \p{Ll}{4}/u;
const REGISTRATION_LINE_PATTERN = /^\(?[A-Z]{0,3} ?\d{5,12}[ -]*[A-Z]?\)?$/;
const UNFINISHED_NAME_PATTERN = /\p{L}{3} (?:&|\(\p{L}+)$/u;
const NOTE_PATTERN = /\([^)]*\)?/g;
const INITIALS_PATTERN = /^(?:(?!(.)\1)[A-Z]{3}|[A-Z]{1,2}&[A-Z])$/;

interface Candidate extends ShopName {
  scale: number;
  /** True if the next line is a registration number. */
  isRegistered: boolean;
  isBelowAddress: boolean;
}

interface ScoredName extends Pick<ShopName, 'text' | 'hasLegalForm'> {
  score: number;
  /** True if it is certainly a shop's name, and not a registered company's. */
  isBrand: boolean;
}

/** True if `text` continues a company's name, as "Sdn Bhd", "& Sons" or "Trading Ltd" does. */
function isContinuation(previousText: string, text: string): boolean {
  const [firstWord = '', secondWord = '('] = text.split(' ');
  const key = getWordKey(firstWord);
  const isOnlyWord = secondWord.startsWith('(');
  const keys = listWordKeys(text.replace(NOTE_PATTERN, ''));
  const isGeneric =
    keys.length > 0 &&
    keys.every((wordKey) => TRADE_WORDS.has(wordKey) || LEGAL_FORMS.has(wordKey));
  return (
    UNFINISHED_NAME_PATTERN.test(previousText) ||
    firstWord === '&' ||
    (LEGAL_FORMS.has(key) && (isOnlyWord || !LEADING_LEGAL_FORMS.has(key))) ||
    (isGeneric && parseShopName(previousText) !== null)
  );
}

function joinContinuedLines(lines: readonly TitleLine[]): TitleLine[] {
  const joinedLines: TitleLine[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1);
    if (previousLine && isContinuation(previousLine.text, line.text)) {
      previousLine.text += ` ${line.text}`;
    } else {
      joinedLines.push({ ...line });
    }
  }
  return joinedLines;
}

function listHeaderCandidates(lines: readonly TitleLine[]): Candidate[] {
  const candidates: Candidate[] = [];
  let isBelowAddress = false;
  let recipientEndIndex = -1;
  for (const [index, { text, scale }] of lines.entries()) {
    if (RECIPIENT_PATTERN.test(foldText(text))) recipientEndIndex = index + RECIPIENT_LINE_COUNT;
    if (index <= recipientEndIndex) continue;
    const nextText = lines[index + 1]?.text ?? '';
    // A street without a street word, such as "Am Markt 5".
    const isStreet = index > 0 && /\d/.test(text) && hasPostcode(nextText);
    const name = parseShopName(text);
    if (name && (name.hasLegalForm || !isStreet)) {
      const isRegistered = REGISTRATION_LINE_PATTERN.test(nextText);
      candidates.push({ ...name, scale, isRegistered, isBelowAddress });
    }
    isBelowAddress ||= isStreet || isAddress(text);
  }
  return candidates;
}

function listFooterCandidates(lines: readonly TitleLine[]): Candidate[] {
  return lines
    .flatMap(({ text }) => parseShopName(text) ?? [])
    .filter((name) => name.hasLegalForm || name.followsGreeting)
    .map((name) => ({ ...name, scale: 1, isRegistered: false, isBelowAddress: true }));
}

/** True if more than one of `lines` contains `name`, as a header and a web address can. */
function isRepeated(name: string, lines: readonly TitleLine[]): boolean {
  const nameKey = getWordKey(name);
  const hasName = ({ text }: TitleLine): boolean =>
    hasLongWord(name) ? getWordKey(text).includes(nameKey) : listWordKeys(text).includes(nameKey);
  return lines.filter(hasName).length > 1;
}

/** Returns null if no feature distinguishes `candidate` from OCR noise or from part of an address. */
function scoreCandidate(
  candidate: Candidate,
  nameIndex: number,
  lines: readonly TitleLine[],
): ScoredName | null {
  const { text, scale, hasLegalForm, followsGreeting, isRegistered, isBelowAddress } = candidate;
  const keys = listWordKeys(text);
  const hasTradeWord = keys.some((key) => TRADE_WORDS.has(key));
  const hasRepetition =
    !followsGreeting && keys.length <= MAX_REPEATED_WORD_COUNT && isRepeated(text, lines);
  const isSentence = SENTENCE_PATTERN.test(text) || keys.some((key) => SENTENCE_WORDS.has(key));
  const isCompany = hasLegalForm || followsGreeting || hasTradeWord;
  const isWord = (hasLongWord(text) && !/^\p{Ll}/u.test(text)) || INITIALS_PATTERN.test(text);
  if (!isCompany && !isWord && !hasRepetition) return null;
  if (isBelowAddress && (isSentence || !(isCompany || scale >= MIN_LARGE_SCALE))) return null;
  const score =
    WEIGHTS.legalForm * Number(hasLegalForm) +
    WEIGHTS.registration * Number(isRegistered) +
    WEIGHTS.greeting * Number(followsGreeting) +
    WEIGHTS.tradeWord * Number(hasTradeWord && !hasLegalForm) +
    WEIGHTS.repetition * Number(hasRepetition) +
    WEIGHTS.scale * clamp(scale - 1, 0, 1) +
    WEIGHTS.nameIndex * nameIndex +
    WEIGHTS.sentence * Number(isSentence) +
    WEIGHTS.belowAddress * Number(isBelowAddress);
  const isBrand = !hasLegalForm && !isSentence && (hasTradeWord || hasRepetition);
  return { text, score, hasLegalForm, isBrand };
}

/** Scores the names in the header and the footer of `lines`, in top-down order. */
function listScoredNames(lines: readonly TitleLine[]): ScoredName[] {
  // A price before `firstWordIndex` is a handwritten note, or the end of another receipt.
  const firstWordIndex = lines.findIndex(({ text }) => hasLongWord(text));
  const priceFlags = lines.map(
    ({ text }, index) => index >= firstWordIndex && PRICE_PATTERN.test(text),
  );
  const firstItemIndex = lines
    .slice(0, HEADER_LINE_COUNT)
    .findIndex(
      ({ text }, index) => priceFlags[index] || ITEM_HEADINGS.has(listWordKeys(text)[0] ?? ''),
    );
  const topLines = lines.slice(0, firstItemIndex < 0 ? HEADER_LINE_COUNT : firstItemIndex);
  const headerLines = joinContinuedLines(topLines);
  const footerLines = lines.slice(priceFlags.lastIndexOf(true) + 1).slice(-FOOTER_LINE_COUNT);
  const searchedLines = [...new Set([...topLines, ...footerLines])].filter(
    ({ text }) => !isAddress(text),
  );

  const names: ScoredName[] = [];
  for (const candidate of [
    ...listHeaderCandidates(headerLines),
    ...listFooterCandidates(footerLines),
  ]) {
    const name = scoreCandidate(candidate, names.length, searchedLines);
    if (name) names.push(name);
  }
  return names;
}

/** True if `companyName` has the first long word of `brandName`. */
function includesBrand(companyName: string, brandName: string): boolean {
  const brandKey = listWordKeys(brandName).find(hasLongWord) ?? getWordKey(brandName);
  return getWordKey(companyName).includes(brandKey);
}

/**
 * Returns the issuer's name from a receipt's or an invoice's `lines`, or null. A shop that another
 * company operates gets both names, as in "Red Lion Pub (Oakwell Taverns)".
 */
export function findShopName(lines: readonly TitleLine[]): string | null {
  const names = listScoredNames(lines);
  const [bestName] = [...names].sort((first, second) => second.score - first.score);
  if (!bestName) return null;
  const name = convertToReadableCase(bestName.text);
  const brand = names.slice(0, names.indexOf(bestName)).find(({ isBrand }) => isBrand);
  if (!brand || !bestName.hasLegalForm || includesBrand(name, brand.text)) return name;
  return `${convertToReadableCase(brand.text)} (${name})`;
}
