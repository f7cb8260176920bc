// A long line whose sentence goes on in lower case was wrapped by the page's width. After a hyphen,
// a space would split the word for Find.
const WRAPPED_LINE = /^(.{39,}[^\n\u2010\u2011¬-])\n(?=\p{Ll})/gmu;
// A link can go on in the next line, and a space would cut it.
const URL_PART_PATTERN = /[/=]|^www\./;

/** Lets a page's prose wrap to the screen's width instead. Each character keeps its offset. */
export function joinWrappedLines(text: string): string {
  return text.replace(WRAPPED_LINE, (match, line: string) =>
    URL_PART_PATTERN.test(line.slice(line.lastIndexOf(' ') + 1)) ? match : `${line} `,
  );
}
