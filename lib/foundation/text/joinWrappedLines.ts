// A long line whose sentence goes on in lower case was wrapped by the page's width.
const WRAPPED_LINE = /^(.{39,}[^\n-])\n(?=\p{Ll})/gmu;

/** Lets a page's prose wrap to the screen's width instead. Each character keeps its offset. */
export function joinWrappedLines(text: string): string {
  return text.replace(WRAPPED_LINE, '$1 ');
}
