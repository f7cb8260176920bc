/** Returns null if `tag` is missing or is `und`, BCP 47's undetermined language. */
export function parseLanguageTag(tag: string | undefined): string | null {
  return !tag || tag === 'und' || tag.startsWith('und-') ? null : tag;
}
