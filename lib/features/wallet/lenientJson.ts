// Each closing delimiter is optional, so that an unclosed token is scanned only once.
const STRING_SOURCE = String.raw`"[^"\\]*(?:\\[^][^"\\]*)*"?`;
export const STRING_OR_COMMENT_SOURCE = String.raw`${STRING_SOURCE}|\/\/.*|\/\*[^]*?(?:\*\/|$)`;

const STRING_OR_COMMENT_PATTERN = new RegExp(STRING_OR_COMMENT_SOURCE, 'g');
// A string, a missing value, a comma without an element on one side, or a number.
const REPAIRABLE_TOKEN_PATTERN = new RegExp(
  String.raw`${STRING_SOURCE}|:(?=\s*[,}])|,(?=\s*[,}\]])|[{[]\s*,|-?\d[\d.eE+-]*`,
  'g',
);
// More digits than a double holds, or leading zeros. Such a value is a card's number.
const IDENTIFIER_NUMBER_PATTERN = /^(\d{16,}|0\d+)$/;

/**
 * Escapes the raw control characters in `token`, and removes the backslash of each invalid escape.
 */
function repairString(token: string): string {
  return token
    .replace(/\\(u[\da-fA-F]{4}|["\\/bfnrt])?/g, (escape, validPart) => (validPart ? escape : ''))
    .replace(/[\0-\x1f]/g, (character) => JSON.stringify(character).slice(1, -1));
}

function repairToken(token: string): string {
  if (token.startsWith('"')) return repairString(token);
  if (token === ':') return ':null';
  if (token.endsWith(',')) return token.slice(0, -1);
  return IDENTIFIER_NUMBER_PATTERN.test(token) ? `"${token}"` : token;
}

/**
 * Parses the object in `text`, accepting the syntax errors that Wallet accepts: comments, extra
 * commas, missing values, line breaks in strings and surrounding padding. Throws `SyntaxError` on
 * any other.
 */
export function parseLenientJson(text: string): unknown {
  const json = text
    .replace(STRING_OR_COMMENT_PATTERN, (token) => (token.startsWith('"') ? token : ' '))
    .replace(REPAIRABLE_TOKEN_PATTERN, repairToken);
  return JSON.parse(json.slice(json.indexOf('{'), json.lastIndexOf('}') + 1));
}
