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
  const composedLetter = `${letter.replace('ı', 'i')}${COMBINING_MARKS[accent]}`.normalize('NFC');
  return letter !== '' && composedLetter.length === 1 && composedLetter <= LAST_COMMON_LETTER
    ? composedLetter
    : null;
}

/**
 * Composes each separate accent glyph of `text`, as in TeX's "Pr¨ufung", with its letter. The
 * letter after the accent is preferred, because TeX draws the accent first.
 */
export function composeAccents(text: string): string {
  if (!ACCENT_PATTERN.test(text)) return text;
  const hasPrecomposedLetters = PRECOMPOSED_LETTER_PATTERN.test(text);

  return text.replace(
    ACCENTED_LETTER_PATTERN,
    (
      match,
      previousLetter: string,
      accent: string,
      space: string,
      nextLetter: string,
      offset: number,
    ) => {
      const composedNext = composeLetter(nextLetter, accent);
      if (accent === '´' || accent === '`') {
        // These two are also typed as apostrophes and quotation marks: "it´s", "`add`".
        const isQuotation =
          accent === '`' && previousLetter === '' && text[offset + match.length] !== ' ';
        const isAccent = !hasPrecomposedLetters && !isQuotation && VOWEL_PATTERN.test(nextLetter);
        return isAccent && composedNext && space === '' ? previousLetter + composedNext : match;
      }
      if (composedNext) return previousLetter + composedNext;
      const composedPrevious = composeLetter(previousLetter, accent);
      return composedPrevious ? composedPrevious + space + nextLetter : match;
    },
  );
}
