import { hasPostcode, isAddress } from './addressLines';
import { removeOcrNoise } from './ocrNoise';
import {
  AMBIGUOUS_LEGAL_FORMS,
  DOCUMENT_WORDS,
  FIELD_LABELS,
  getWordKey,
  GREETING_PATTERNS,
  LEADING_LEGAL_FORMS,
  LEGAL_FORMS,
  listWordKeys,
  NAME_END_LABELS,
  OWNER_PREFIX_PATTERN,
  PRONOUNS,
} from './titleLabels';

export interface ShopName {
  text: string;
  hasLegalForm: boolean;
  /** True if it follows "Welcome to" or a similar phrase. */
  followsGreeting: boolean;
}

const MAX_NAME_LENGTH = 60;
const MAX_NAME_WORD_COUNT = 8;

const BRANCH_NUMBER_PATTERN = /(?:\b(?:store|filiale|magasin|tienda) )?# ?\d+|\bstore \d+/gi;
const SEGMENT_SEPARATOR_PATTERN = / [-–—·•|] |, | (?=\d{1,5} \p{L})/gu;
const REGISTRATION_NUMBER_PATTERN = /\d{5}/;
// A link, an email address, a field's colon or number, a date or a price.
const FIELD_PATTERN = /www\.|@\S+\.|:|\[\d|\d[./-]\d\d/i;
const FIELD_LABEL_PATTERN = /^.*: /;
const HOUSE_NUMBER_PATTERN = /\b\d{1,4}\b/;
// A branch, a region or a number in brackets. After a single word, a region is part of the name.
const TRAILING_NOTE_PATTERN = /(?<= \S+) \([^)]*\)?$| \([^)]*$| \(.*\d.*$/;

function removeAddress(line: string): string {
  if (!isAddress(line)) return line;
  // What precedes a postcode without a street is the town.
  if (hasPostcode(line) && !HOUSE_NUMBER_PATTERN.test(line)) return '';
  const [separator] = line.matchAll(SEGMENT_SEPARATOR_PATTERN);
  const firstSegment = line.slice(0, separator?.index ?? 0);
  return isAddress(firstSegment) ? '' : firstSegment;
}

function isLegalForm(word: string): boolean {
  const key = getWordKey(word);
  const isCapitalized = word !== word.toLowerCase() || key === 'ek';
  return isCapitalized && (LEGAL_FORMS.has(key) || AMBIGUOUS_LEGAL_FORMS.has(key));
}

/** True if `word` is in `LEGAL_FORMS`, or is an ambiguous form with punctuation, such as "S.A.". */
function isCertainLegalForm(word: string): boolean {
  return isLegalForm(word) && (LEGAL_FORMS.has(getWordKey(word)) || /[./]/.test(word));
}

function isNameEnd(word: string): boolean {
  return (
    isLegalForm(word) ||
    NAME_END_LABELS.has(listWordKeys(word)[0] ?? '') ||
    REGISTRATION_NUMBER_PATTERN.test(word)
  );
}

function isName(text: string): boolean {
  const keys = listWordKeys(text);
  const letterCount = text.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  return (
    text.length <= MAX_NAME_LENGTH &&
    text.split(' ').length <= MAX_NAME_WORD_COUNT &&
    letterCount > text.replaceAll('.', '').length / 2 &&
    keys.filter((key) => DOCUMENT_WORDS.has(key)).length <= keys.length / 2 &&
    !isAddress(text)
  );
}

/** Joins the `words` before `endIndex`, or all of them if it is -1, and removes an address. */
function getNameText(words: readonly string[], endIndex: number): string {
  if (endIndex < 0) return removeAddress(words.join(' '));
  const leadingText = words.slice(0, endIndex).join(' ');
  if (isLegalForm(words[endIndex] ?? '')) return leadingText;
  // `leadingText` alone could be a town without its postcode.
  return removeAddress(words.join(' ')).slice(0, leadingText.length);
}

/** Returns the name at the start of `line`, without legal form, address and numbers, or null. */
export function parseShopName(line: string): ShopName | null {
  const textAfterGreeting = GREETING_PATTERNS.map((pattern) => pattern.exec(line)?.[1]).find(
    Boolean,
  );
  if (PRONOUNS.has(listWordKeys(textAfterGreeting ?? '')[0] ?? '')) return null;
  const words = (textAfterGreeting ?? line)
    .replace(OWNER_PREFIX_PATTERN, '')
    .replace(BRANCH_NUMBER_PATTERN, '')
    .replaceAll('(', ' (')
    .trim()
    .split(/ +/);
  const hasLeadingForm = LEADING_LEGAL_FORMS.has(getWordKey(words[0] ?? ''));
  if (hasLeadingForm) words.shift();

  const endIndex = words.findIndex(isNameEnd);
  const hasLegalForm = hasLeadingForm || isCertainLegalForm(words[endIndex] ?? '');
  const nameText = getNameText(words, endIndex);
  const isField = FIELD_PATTERN.test(nameText) || FIELD_LABELS.has(listWordKeys(nameText)[0] ?? '');
  const isNote = nameText.startsWith('(');
  if ((isField || isNote) && !hasLegalForm) return null;

  const text = removeOcrNoise(
    nameText.replace(FIELD_LABEL_PATTERN, '').replace(TRAILING_NOTE_PATTERN, ''),
  );
  return text && isName(text)
    ? { text, hasLegalForm, followsGreeting: textAfterGreeting !== undefined }
    : null;
}
