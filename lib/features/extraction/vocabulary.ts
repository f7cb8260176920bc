const FUNCTION_WORD_PATTERN = compileWords(
  [
    'the|of|and|is|are|was|were|has|have|will|to|in|on|for|with|that|this|you|your|we|our|if|be',
    'by|after|shall|must',
    'der|die|das|den|dem|und|ist|sind|wird|wurde|von|vom|fur|mit|sie|ihre?|wir|am|im|eine?',
    'el|los|las|del?|que|es|son|fue|por|para|con|su|una?|se|en',
    'la|les?|des|du|et|est|sont|pour|avec|votre|vous|nous|une|au|ce|cette',
  ],
  'g',
);
const MIN_PROSE_WORD_COUNT = 6;
const MIN_PROSE_FUNCTION_WORD_COUNT = 2;

/**
 * Compiles `alternatives` into one pattern for complete words of folded text. A space in them also
 * matches a hyphen, a period or nothing, since OCR loses spaces.
 */
export function compileWords(alternatives: readonly string[], flags = ''): RegExp {
  const source = alternatives.join('|').replaceAll(' ', '[\\s.-]{0,2}');
  return new RegExp(`\\b(?:${source})(?![a-z])`, flags);
}

export function countWords(foldedText: string): number {
  return foldedText.match(/[a-zß]{2,}/g)?.length ?? 0;
}

/** `pattern` must have the `g` flag. */
export function countDistinctMatches(foldedText: string, pattern: RegExp): number {
  return new Set(foldedText.match(pattern)).size;
}

/** True if `foldedText` is part of a sentence. A slash separates the translations of a label. */
export function isProse(foldedText: string): boolean {
  return foldedText
    .split('/')
    .some(
      (part) =>
        countWords(part) >= MIN_PROSE_WORD_COUNT &&
        countDistinctMatches(part, FUNCTION_WORD_PATTERN) >= MIN_PROSE_FUNCTION_WORD_COUNT,
    );
}
