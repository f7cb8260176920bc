/** Shortens `text` to at most `maxCharacterCount` code points, of which the last is an ellipsis. */
export function truncateText(text: string, maxCharacterCount: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacterCount) return text;
  return `${characters.slice(0, maxCharacterCount - 1).join('')}…`;
}
