import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { STRINGS_BY_LANGUAGE_CODE } from './watchStrings';

// The Swift counterpart of this file is targets/watch/Core/TextBlocks.swift, which explains the
// rules. Both are tested against test/fixtures/watch/textBlocks.json.

const LIST_ITEM_PATTERN = /^([•◦▪‣·*–-]|\d{1,2}\.|\(?(?:\d{1,2}|[a-z])\)) \s*(.*)$/u;

export interface TextBlock {
  id: number;
  kind: 'pageHeading' | 'listItem' | 'paragraph';
  marker: string;
  text: string;
}

function findBreakIndex(characters: string[], maxLength: number): number {
  const candidate = characters.slice(0, maxLength);
  const sentenceEndIndex = candidate
    .map(
      (character, index) =>
        '。！？'.includes(character) ||
        ('.!?'.includes(character) && characters[index + 1] === ' '),
    )
    .lastIndexOf(true);
  const indices = [sentenceEndIndex, candidate.lastIndexOf(' ')];
  return indices.find((index) => index >= 0) ?? maxLength - 1;
}

function splitLine(line: string, maxLength: number): string[] {
  const parts: string[] = [];
  const remainder = [...splitGraphemes(line)];
  while (remainder.length > maxLength) {
    parts.push(remainder.splice(0, findBreakIndex(remainder, maxLength) + 1).join(''));
  }
  return [...parts, remainder.join('')];
}

function isPageHeading(text: string): boolean {
  const pageNumber = Number(text.split(' ').at(-1));
  return (
    Number.isInteger(pageNumber) &&
    Object.values(STRINGS_BY_LANGUAGE_CODE).some(
      (strings) => strings.formatPageName(pageNumber) === text,
    )
  );
}

function createBlock(text: string, id: number): TextBlock {
  const [, marker, itemText = ''] = LIST_ITEM_PATTERN.exec(text) ?? [];
  if (marker) return { id, kind: 'listItem', marker, text: itemText };
  return { id, kind: isPageHeading(text) ? 'pageHeading' : 'paragraph', marker: '', text };
}

/** Returns a block for each line of `text`. A line of over `maxLength` characters is split. */
export function listTextBlocks(text: string, maxLength = 400): TextBlock[] {
  return text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((line) => splitLine(line, maxLength))
    .map((part, id) => createBlock(part.trim(), id))
    .filter((block) => block.text !== '');
}
