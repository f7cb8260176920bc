import type { Page } from '@/lib/features/pages/page';
import { isPunctuation, listTokenValues } from '@/lib/features/search/tokens';

import type { RecognizedText } from './recognitionSteps';
import { countAlphanumerics, countWords } from './words';

// Fewer words are often a stamp or a footer that was added to a scanned page.
const MIN_WORD_COUNT = 20;
// A font with a missing or wrong Unicode map yields unreadable characters or mostly punctuation.
const MAX_UNREADABLE_RATIO = 0.05;
const MIN_ALPHANUMERIC_RATIO = 0.6;
const MAX_BYTE_SWAPPED_RATIO = 0.5;

const UNREADABLE_PATTERN = /(?!\s)[\p{Cc}\p{Co}\ufffd]/gu;
// The leaders of a table of contents, and the rules of a form.
const REPEATED_PUNCTUATION_PATTERN = /([._·=-])\1+/g;

/** ASCII whose UTF-16 bytes are swapped looks like Chinese, with a zero low byte throughout. */
function countByteSwapped(characters: string): number {
  return characters.split('').filter((unit) => unit.charCodeAt(0) % 0x100 === 0).length;
}

function isReadable(text: string): boolean {
  const characters = text.replace(/\s/g, '').replace(REPEATED_PUNCTUATION_PATTERN, '$1');
  const unreadableCount = characters.match(UNREADABLE_PATTERN)?.length ?? 0;
  return (
    unreadableCount < MAX_UNREADABLE_RATIO * characters.length &&
    countByteSwapped(characters) < MAX_BYTE_SWAPPED_RATIO * characters.length &&
    countAlphanumerics(characters) >= MIN_ALPHANUMERIC_RATIO * characters.length
  );
}

/** Returns `''` for garbage, and for a cropped page, whose text includes what was cut off. */
function getReadableText({ embeddedText, crop }: Page): string {
  if (!embeddedText || crop || !isReadable(embeddedText)) return '';
  return embeddedText.replace(/\r\n?/g, '\n').replace(UNREADABLE_PATTERN, '').trim();
}

/** Returns the page's embedded PDF text, or null if the page needs OCR. */
export function getUsableEmbeddedText(page: Page): RecognizedText | null {
  const ocrText = getReadableText(page);
  return countWords(ocrText) >= MIN_WORD_COUNT ? { ocrText, ocrLanguage: null } : null;
}

/** Appends each line of a short embedded text that has a word missing from `recognizedText`. */
export function appendMissedLines(recognizedText: string, page: Page): string {
  const embeddedLines = getReadableText(page).split('\n');
  const recognizedTokens = new Set(listTokenValues(recognizedText));
  const missedLines = embeddedLines.filter((line) =>
    listTokenValues(line).some((token) => !isPunctuation(token) && !recognizedTokens.has(token)),
  );
  return `${recognizedText}\n\n${missedLines.join('\n')}`.trim();
}
