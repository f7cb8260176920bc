import type { Page } from '@/lib/features/pages/page';

import type { PageText } from './recognitionSteps';
import { countAlphanumerics, countWords } from './words';

// Fewer words are often a stamp or a footer that was added to a scanned page.
const MIN_WORD_COUNT = 20;
// A font without a Unicode map yields unreadable characters, or mostly punctuation.
const MAX_UNREADABLE_RATIO = 0.05;
const MIN_ALPHANUMERIC_RATIO = 0.6;

const UNREADABLE_PATTERN = /(?!\s)[\p{Cc}\p{Co}\ufffd]/gu;
// The leaders of a table of contents, and the rules of a form.
const REPEATED_PUNCTUATION_PATTERN = /([._·=-])\1+/g;

/** Returns the page's embedded PDF text, or null if the page needs OCR. */
export function getUsableEmbeddedText({ embeddedText, crop }: Page): PageText | null {
  // The embedded text of a cropped page includes what was cut off.
  if (!embeddedText || crop || countWords(embeddedText) < MIN_WORD_COUNT) return null;

  const characters = embeddedText.replace(/\s/g, '').replace(REPEATED_PUNCTUATION_PATTERN, '$1');
  const unreadableCount = characters.match(UNREADABLE_PATTERN)?.length ?? 0;
  if (unreadableCount >= MAX_UNREADABLE_RATIO * characters.length) return null;
  if (countAlphanumerics(characters) < MIN_ALPHANUMERIC_RATIO * characters.length) return null;

  const ocrText = embeddedText.replace(/\r\n?/g, '\n').replace(UNREADABLE_PATTERN, '').trim();
  return { ocrText, ocrLanguage: null };
}
