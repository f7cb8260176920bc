const LINK_START_PATTERN = /^[(<["']?(?:https?:|www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\/)/i;
const NEW_ADDRESS_PATTERN = /^(?:https?:|www\.)|^[\w.+-]+@/i;
const URL_CHARACTERS_PATTERN = /^[\w/?&#%=.~-][!-~]*$/;
const CLOSING_PUNCTUATION_PATTERN = /[.,;:!?)>\]"']+$/;

// No link ends in these, nor in its scheme or a lone "www.".
const UNFINISHED_LINK_PATTERN = /[-_=&%#+~]$|^\W?(?:https?:\/*(?:www\.)?|www\.)$/i;
// A query, an escape, a file name, or a path that starts on the line.
const CERTAIN_TAIL_PATTERN = /\w=|^[?&#/]\w|%[\dA-F]{2}|\w\.(?:html?|php|aspx?|jsp|pdf)$/;
// After a separator, less tells a link's rest from a word: a path, an id or a slug.
const LIKELY_TAIL_PATTERN = /^(?=.*[a-z])(?=.*[\d/_-])[a-z\d]/;
// "and/or", "e-mail" and "3rd" are shorter.
const MIN_LIKELY_TAIL_LENGTH = 7;
const HOST_TAIL_PATTERN = /^(?:[a-z\d-]+\.)*(?:com|org|net|gov|edu)(?:\/|$)|^[a-z]{2}\/\w/;
// A key or a token that the line's width cut.
const TOKEN_END_PATTERN = /[=/](?=[a-z]*\d)[a-z\d]+$/i;
const TOKEN_TAIL_PATTERN = /^(?=(?:[a-z]*\d){2})(?=\d*[a-z])[a-z\d]{8,}$/i;

/** "and/or" has too few segments, and a date has no word. */
function isPath(text: string): boolean {
  return text.split('/').length > 2 && /[a-z]{2}/.test(text);
}

/** Tells whether `word`, the first of a line, belongs to `link`, which ended the line before. */
function continuesLink(link: string, word: string): boolean {
  if (!URL_CHARACTERS_PATTERN.test(word)) return false;
  if (UNFINISHED_LINK_PATTERN.test(link)) return !/^https?:/i.test(word);

  const tail = word.replace(CLOSING_PUNCTUATION_PATTERN, '');
  if (NEW_ADDRESS_PATTERN.test(tail)) return false;
  const hasPath = /[^/:]\//.test(link);
  if (!hasPath && link.endsWith('.')) return HOST_TAIL_PATTERN.test(tail);
  if (LINK_START_PATTERN.test(tail) || /[,;:!)>\]"']$/.test(link)) return false;
  if (CERTAIN_TAIL_PATTERN.test(tail) || isPath(tail)) return true;
  if (link.endsWith('/')) {
    return tail.length >= MIN_LIKELY_TAIL_LENGTH && LIKELY_TAIL_PATTERN.test(tail);
  }
  return TOKEN_END_PATTERN.test(link) && TOKEN_TAIL_PATTERN.test(tail);
}

/** Lists, in ascending order, the offsets of the line breaks in `text` that are inside a link. */
export function listWrapOffsets(text: string): number[] {
  const wrapOffsets: number[] = [];
  let link = '';
  let lineStart = 0;
  for (const line of text.split('\n')) {
    const [firstWord = ''] = line.split(' ', 1);
    const lastWord = line.slice(line.lastIndexOf(' ') + 1);
    const isContinued = link !== '' && continuesLink(link, firstWord);
    if (isContinued) wrapOffsets.push(lineStart - 1);

    if (isContinued && firstWord === line) link += line;
    else link = LINK_START_PATTERN.test(lastWord) ? lastWord : '';
    lineStart += line.length + 1;
  }
  return wrapOffsets;
}
