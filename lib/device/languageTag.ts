/** Returns null for `und`, the BCP 47 tag of an undetermined language, and for no tag. */
export function parseLanguageTag(tag: string | undefined): string | null {
  return !tag || tag === 'und' || tag.startsWith('und-') ? null : tag;
}
