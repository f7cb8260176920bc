const COMBINING_MARKS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};

const ACCENT = `[${Object.keys(COMBINING_MARKS).join('')}]`;
const ACCENT_PATTERN = new RegExp(ACCENT);
// Text extraction can put a space between an accent and the letter that it is drawn over.
const ACCENTED_LETTER_PATTERN = new RegExp(`([A-Za-zı]?)(${ACCENT})( ?)([A-Za-zı]?)`, 'g');
const PRECOMPOSED_LETTER_PATTERN = /[À-ÖØ-Þà-öø-ÿ]/;
const VOWEL_PATTERN = /[aeiouyı]/i;
// Above Latin Extended-A are compositions that European languages do not use, such as "ḧ".
const LAST_COMMON_LETTER = '\u017f';

function composeLetter(letter: string, accent: string): string | null {
  const composed = `${letter.replace('ı', 'i')}${COMBINING_MARKS[accent]}`.normalize('NFC');
  return letter !== '' && composed.length === 1 && composed <= LAST_COMMON_LETTER ? composed : null;
}

/**
 * Joins each accent that is a glyph of its own, as in TeX's "Pr¨ufung", with its letter. The letter
 * after the accent is preferred, as TeX draws the accent first.
 */
export function composeAccents(text: string): string {
  if (!ACCENT_PATTERN.test(text)) return text;
  const hasPrecomposedLetters = PRECOMPOSED_LETTER_PATTERN.test(text);

  return text.replace(
    ACCENTED_LETTER_PATTERN,
    (match, previous: string, accent: string, space: string, next: string, offset: number) => {
      const composedNext = composeLetter(next, accent);
      if (accent === '´' || accent === '`') {
        // People also type these two as apostrophes and quotation marks: "it´s", "`add`".
        const isQuotation =
          accent === '`' && previous === '' && text[offset + match.length] !== ' ';
        const isAccent = !hasPrecomposedLetters && !isQuotation && VOWEL_PATTERN.test(next);
        return isAccent && composedNext && space === '' ? previous + composedNext : match;
      }
      if (composedNext) return previous + composedNext;
      const composedPrevious = composeLetter(previous, accent);
      return composedPrevious ? composedPrevious + space + next : match;
    },
  );
}
