import { STRING_OR_COMMENT_SOURCE } from './lenientJson';

// A string, a comment, an unquoted word, or the punctuation between them.
const TOKEN_PATTERN = new RegExp(String.raw`${STRING_OR_COMMENT_SOURCE}|[^\s"=;/]+|[=;]`, 'g');
const ESCAPE_PATTERN = /\\(?:[uU]([\da-fA-F]{4})|([^]))/g;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
const FALLBACK_LANGUAGES = ['en', 'base'];
// Names that Apple's tools and older systems use for the same language.
const LANGUAGE_ALIASES: Record<string, string> = { no: 'nb', iw: 'he', in: 'id', english: 'en' };

function unquoteToken(token: string): string {
  if (!token.startsWith('"')) return token;
  return token
    .slice(1, -1)
    .replace(ESCAPE_PATTERN, (_, hexDigits?: string, character: string = '') =>
      hexDigits
        ? String.fromCharCode(parseInt(hexDigits, 16))
        : (ESCAPED_CHARACTERS[character] ?? character),
    );
}

/**
 * Parses the `"key" = "value";` pairs in `text`, a `pass.strings` file. Other tokens are ignored.
 */
export function parseStrings(text: string): Map<string, string> {
  const tokens = (text.match(TOKEN_PATTERN) ?? []).filter((token) => !token.startsWith('/'));
  const translations = new Map<string, string>();
  for (const [index, token] of tokens.entries()) {
    const [key, value] = [tokens[index - 1], tokens[index + 1]];
    if (token === '=' && key && value && value !== ';') {
      translations.set(unquoteToken(key), unquoteToken(value));
    }
  }
  return translations;
}

function parseLanguageTag(tag: string): { language: string; subtags: string[] } {
  const [name = '', ...subtags] = tag.toLowerCase().split(/[-_]/);
  const language = Object.hasOwn(LANGUAGE_ALIASES, name) ? (LANGUAGE_ALIASES[name] ?? name) : name;
  if (language !== 'zh' || subtags.some((subtag) => subtag.startsWith('han'))) {
    return { language, subtags };
  }
  const isTraditional = subtags.some((subtag) => ['tw', 'hk', 'mo'].includes(subtag));
  return { language, subtags: [isTraditional ? 'hant' : 'hans', ...subtags] };
}

/** Returns the one of `availableTags` in the language of `tag` whose script and region fit best. */
function findClosestTag(availableTags: readonly string[], tag: string): string | undefined {
  const { language, subtags } = parseLanguageTag(tag);
  const getScore = (availableTag: string): number =>
    parseLanguageTag(availableTag).subtags.reduce(
      (score, subtag) => score + (subtags.includes(subtag) ? 2 : -1),
      0,
    );
  return availableTags
    .filter((availableTag) => parseLanguageTag(availableTag).language === language)
    .sort((first, second) => getScore(second) - getScore(first))[0];
}

/**
 * Returns the directory in `fileNames`, such as `de.lproj/`, of the first available one of
 * `languageTags`. Falls back to English, then to the pass's first language. Returns `''` if the
 * pass is not localized.
 */
export function chooseLanguageDirectory(
  fileNames: readonly string[],
  languageTags: readonly string[],
): string {
  const availableTags = [
    ...new Set(fileNames.flatMap((name) => /^([^/]+)\.lproj\/./.exec(name)?.[1] ?? [])),
  ];
  const tag =
    [...languageTags, ...FALLBACK_LANGUAGES]
      .map((languageTag) => findClosestTag(availableTags, languageTag))
      .find(Boolean) ?? availableTags[0];
  return tag ? `${tag}.lproj/` : '';
}
