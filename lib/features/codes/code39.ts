// In Full ASCII, a shift character and a letter encode one character, selected by the letter's
// index in the alphabet. A space marks an unused pair.
const SHIFTED_CHARACTERS: Record<string, string> = {
  $: String.fromCharCode(...Array.from({ length: 26 }, (_, index) => index + 1)),
  '%': '\x1b\x1c\x1d\x1e\x1f;<=>?[\\]^_{|}~\x7f\0@`   ',
  '/': '!"#$%&\'()*+,  /          :',
  '+': 'abcdefghijklmnopqrstuvwxyz',
};

const SHIFT_PATTERN = /[$%/+].?/g;
const LOWERCASE_WORD_PATTERN = /(\+[A-Z]){4}/;

function decodeShiftPair(pair: string): string | undefined {
  const letterIndex = pair.charCodeAt(1) - 'A'.charCodeAt(0);
  const character = SHIFTED_CHARACTERS[pair.charAt(0)]?.[letterIndex];
  return character === ' ' ? undefined : character;
}

/**
 * A symbol does not declare whether `/`, `+`, `$` and `%` are shift characters. `dataCharacters`
 * are decoded as Full ASCII only if they match `LOWERCASE_WORD_PATTERN` and every pair is valid.
 */
export function getCode39Value(dataCharacters: string): string {
  const isFullAscii =
    LOWERCASE_WORD_PATTERN.test(dataCharacters) &&
    (dataCharacters.match(SHIFT_PATTERN) ?? []).every(decodeShiftPair);
  return isFullAscii
    ? dataCharacters.replace(SHIFT_PATTERN, (pair) => decodeShiftPair(pair) ?? pair)
    : dataCharacters;
}
