// A scenario takes its labels from the dictionary, so that it runs in each language.
import { detailStrings, libraryStrings } from '@/lib/i18n/strings';

function escapePattern(text: string) {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Matches `text` with any number in place of each of its numbers. */
export function createCountPattern(text: string) {
  return new RegExp(escapePattern(text).replace(/\d+/g, '\\d[\\d.,\\u202f]*'));
}

/** Matches each text that starts with `prefix`. */
export function createPrefixPattern(prefix: string) {
  return new RegExp(`^${escapePattern(prefix)}`);
}

/** Matches each result of `formatText`, whatever its string argument is. */
export function createTemplatePattern(formatText: (value: string) => string) {
  return new RegExp(`^${escapePattern(formatText('\0')).replace('\0', '.+')}$`);
}

export const CODES_TAB_NAME = createPrefixPattern(detailStrings.formatCodesTab(0));
export const SORT_BUTTON_NAME = createTemplatePattern(libraryStrings.formatSortLabel);
export const ANY_RESULT_COUNT = createCountPattern(libraryStrings.formatResultCount(2));
