const LINK_START_PATTERN = /^[(<["']?(?:https?:|www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}\/)/i;
const NEW_ADDRESS_PATTERN = /^(?:https?:|www\.)|^[\w.+-]+@/i;
const URL_CHARACTERS_PATTERN = /^[\w/?&#%=.~-][!-~]*$/;
const CLOSING_PUNCTUATION_PATTERN = /[.,;:!?)>\]"']{1,8}$/;

// A complete link does not end in these, nor in its scheme or a bare "www.". "==" ends Base64.
const UNFINISHED_LINK_PATTERN = /(?:[-_&%+~]|[^=]=)$|^\W?(?:https?:\/*(?:www\.)?|www\.)$/i;
const FIRST_HOST_LABEL_PATTERN = /^\W?(?:https?:\/\/(?:www\.)?|www\.)\w+$/i;
// A query, a fragment, an escape, a file name, or a path or domain that starts on the line.
const CERTAIN_TAIL_PATTERN =
  /\w=|^[?&/]\w|^[#._][a-z]{2}|%[\dA-F]{2}|\w\.(?:html?|php|aspx?|jsp|pdf)$/;
const FILE_EXTENSION_PATTERN = /^(?:html?|php|aspx?|jsp|pdf)$/;
// A line can start with an attachment's file name, but rarely with that of a web page.
const ATTACHMENT_NAME_PATTERN =
  /^[a-z\d][\w.-]*\.(?:pdf|docx?|xlsx?|pptx?|od[pst]|rtf|txt|csv|xml|zip|jpe?g|png|heic|tiff?)$/i;
const PAGE_NAME_PATTERN = /^[a-z\d][\w.-]*\.(?:html?|php|aspx?|jsp)$/i;
// A path whose last segment has no extension yet.
const OPEN_PATH_PATTERN = /[^/:]\/[\w-]*$/;
// After a slash, a weaker signal identifies a continuation: a path, an id or a slug.
const LIKELY_TAIL_PATTERN = /^(?=.*[a-z])(?=.*[\d/_-])[a-z\d]/;
// "and/or", "e-mail" and "3rd" are shorter.
const MIN_LIKELY_TAIL_LENGTH = 7;
const HOST_TAIL_PATTERN = /^(?:[a-z\d-]+\.)*(?:com|org|net|gov|edu)(?:\/|$)|^[a-z]{2}\/\w/;
// A link of this length can fill a line, and is then wrapped at an arbitrary character.
const MIN_HARD_WRAP_LENGTH = 40;
// The remainder of a path, a slug or an id. "follow-up" and "and/or" are words.
const HARD_WRAP_TAIL_PATTERN =
  /^(?=.{7})(?:[a-z\d]+(?:[/_]|-\w+-)\w*[a-z]|[a-z]+\d)|^-[a-z]|^(?=.*\d).*[a-z][A-Z]/;
// A key or a token that is split by a line wrap.
const TOKEN_END_PATTERN = /[=/](?=[a-z]*\d)[a-z\d]+$/i;
const TOKEN_TAIL_PATTERN = /^(?=(?:[a-z]*\d){2})(?=\d*[a-z])[a-z\d]{8,}$/i;

/** True if `text` has over two segments and a word, unlike "and/or" or a date. */
function isPath(text: string): boolean {
  return text.split('/').length > 2 && /[a-z]{2}/.test(text);
}

/** True if the first word of `line` belongs to `link`, which ended the previous line. */
function isLinkContinuation(
  link: string,
  line: string,
  annotationUrls: readonly string[],
): boolean {
  const [word = ''] = line.split(' ', 1);
  if (!URL_CHARACTERS_PATTERN.test(word)) return false;
  const tail = word.replace(CLOSING_PUNCTUATION_PATTERN, '');
  const address = link.replace(/^\W/, '');
  if (tail !== '' && annotationUrls.some((url) => url.includes(address + tail))) return true;
  if (UNFINISHED_LINK_PATTERN.test(link)) return !/^https?:/i.test(word);
  if (annotationUrls.some((url) => url.endsWith(address))) return false;

  if (NEW_ADDRESS_PATTERN.test(tail)) return false;
  if (ATTACHMENT_NAME_PATTERN.test(tail)) return link.endsWith('/');
  if (PAGE_NAME_PATTERN.test(tail)) return OPEN_PATH_PATTERN.test(link);
  if (FIRST_HOST_LABEL_PATTERN.test(link)) return /^[a-z\d]*\.[a-z]{2}/.test(tail);
  const hasPath = /[^/:]\//.test(link);
  if (!hasPath && link.endsWith('.')) return HOST_TAIL_PATTERN.test(tail);
  if (LINK_START_PATTERN.test(tail) || /[,;:!)>\]"']$/.test(link)) return false;
  if (CERTAIN_TAIL_PATTERN.test(tail) || isPath(tail)) return true;
  if (link.endsWith('.')) return FILE_EXTENSION_PATTERN.test(tail);
  if (/[?#]$/.test(link)) return /^[a-z]/.test(tail);
  const isHardWrapTail = HARD_WRAP_TAIL_PATTERN.test(tail) || /^[a-z]+$/.test(line);
  if (link.length >= MIN_HARD_WRAP_LENGTH && isHardWrapTail) return true;
  if (link.endsWith('/')) {
    return tail.length >= MIN_LIKELY_TAIL_LENGTH && LIKELY_TAIL_PATTERN.test(tail);
  }
  return TOKEN_END_PATTERN.test(link) && TOKEN_TAIL_PATTERN.test(tail);
}

/** Lists, in ascending order, the offsets of the line breaks in `text` that are inside a link. */
export function listWrapOffsets(text: string, annotationUrls: readonly string[]): number[] {
  const wrapOffsets: number[] = [];
  let link = '';
  let lineStart = 0;
  for (const line of text.split('\n')) {
    const lastWord = line.slice(line.lastIndexOf(' ') + 1);
    const isContinued = link !== '' && isLinkContinuation(link, line, annotationUrls);
    if (isContinued) wrapOffsets.push(lineStart - 1);

    if (isContinued && lastWord === line) link += line;
    else link = LINK_START_PATTERN.test(lastWord) ? lastWord : '';
    lineStart += line.length + 1;
  }
  return wrapOffsets;
}
