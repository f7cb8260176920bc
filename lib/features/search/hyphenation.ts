import { listTokens, trimPunctuation, type Token } from './tokens';

// OCR engines can output a line's last hyphen as "¬". A soft hyphen can precede a space instead of
// a line break.
const WORD_BREAK_PATTERN = /(?:[-\u2010\u2011¬][ \t]*\r?\n|\u00ad\s)\s*(?=\p{L})/gu;
const LETTER_END_PATTERN = /[\p{L}\p{M}]$/u;
const MAX_PART_LENGTH = 48;
const MAX_WORD_LENGTH = 2 * MAX_PART_LENGTH;

function joinTokens(tokens: readonly Token[]): Token {
  const value = tokens.map((token) => token.value).join('');
  return { value, start: tokens[0]?.start ?? 0, end: tokens.at(-1)?.end ?? 0 };
}

/**
 * Lists each word of `text` that is hyphenated at a line end as one token. If it belongs to a
 * compound, as in "l'assu-rance", the compound with its punctuation is an additional token.
 */
export function listDehyphenatedTokens(text: string): Token[] {
  // `matchAll` copies its pattern, which costs more than searching a title or an excerpt.
  if (text.search(WORD_BREAK_PATTERN) < 0) return [];
  const tokens: Token[] = [];
  const compoundTokens: Token[] = [];
  for (const { 0: wordBreak, index } of text.matchAll(WORD_BREAK_PATTERN)) {
    const leadingText =
      text
        .slice(Math.max(0, index - MAX_PART_LENGTH), index)
        .split(/\s/)
        .pop() ?? '';
    const trailingStart = index + wordBreak.length;
    const [trailingText = ''] = text
      .slice(trailingStart, trailingStart + MAX_PART_LENGTH)
      .split(/\s/, 1);
    const leadingTokens = listTokens(text, { start: index - leadingText.length, end: index });
    const firstPart = leadingTokens.pop();
    const [lastPart, ...trailingTokens] = listTokens(text, {
      start: trailingStart,
      end: trailingStart + trailingText.length,
    });
    if (!firstPart || !lastPart || !LETTER_END_PATTERN.test(leadingText)) continue;

    // In a narrow column, one word can span more than two lines.
    const previousToken = tokens[tokens.length - 1];
    const isContinued =
      previousToken &&
      previousToken.end > firstPart.start &&
      previousToken.value.length < MAX_WORD_LENGTH;
    const token = joinTokens([isContinued ? previousToken : firstPart, lastPart]);
    tokens.push(token);

    const compoundParts = trimPunctuation([...leadingTokens, token, ...trailingTokens]);
    if (compoundParts.length > 1) compoundTokens.push(joinTokens(compoundParts));
  }
  return tokens.concat(compoundTokens);
}
