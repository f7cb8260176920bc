// A line of at least 40 characters that is followed by a lowercase letter is a soft wrap. A line
// that ends in a hyphen is excluded, because a space would split the word for Find.
const WRAPPED_LINE_PATTERN = /^(.{39,}[^\n\u2010\u2011¬-])\n(?=\p{Ll})/gmu;
// A URL can continue on the next line, and a space would truncate it.
const URL_PART_PATTERN = /[/=]|^www\./;

/** Replaces each soft wrap in `text` with a space. Character offsets are unchanged. */
export function joinWrappedLines(text: string): string {
  return text.replace(WRAPPED_LINE_PATTERN, (match, line: string) =>
    URL_PART_PATTERN.test(line.slice(line.lastIndexOf(' ') + 1)) ? match : `${line} `,
  );
}
