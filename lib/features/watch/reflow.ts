import { continuesInNextColumn, groupIntoParagraphs, isHyphenated } from './rowBreaks';
import { CJK_PATTERN, type TextRow } from './textRows';

const THAI_PATTERN = /[\u0e00-\u0e7f]/;
// As in "Ein- und Ausgang" and "pre- and postwar".
const CONJUNCTION_PATTERN = /^(?:und|oder|and|or) /;
const COMPOUND_PATTERN = /\p{L}+-\p{L}+/u;

/** Lists the first two parts of each word that `rows` write with a hyphen inside a row. */
function listCompounds(rows: readonly TextRow[]): Set<string> {
  const words = rows.flatMap(({ text }) => text.split(' ')).filter((word) => word.includes('-'));
  return new Set(words.flatMap((word) => COMPOUND_PATTERN.exec(word.toLowerCase())?.[0] ?? []));
}

/**
 * Returns `text` as it reads before `nextText`. Its last hyphen stays if it belongs to the word.
 */
function resolveHyphen(text: string, nextText: string, compounds: ReadonlySet<string>): string {
  if (CONJUNCTION_PATTERN.test(nextText)) return `${text} `;
  const firstPart = text.slice(text.lastIndexOf(' ') + 1, -1);
  const [lastPart = ''] = nextText.split(' ', 1);
  const compound = COMPOUND_PATTERN.exec(`${firstPart}-${lastPart}`.toLowerCase())?.[0] ?? '';
  const isCompound =
    !/^\p{Ll}/u.test(lastPart) ||
    `${firstPart}${lastPart}`.includes('-') ||
    compounds.has(compound);
  const isWordInCapitals = /\p{Lu}{2}$/u.test(firstPart) && /^\p{Lu}{2}/u.test(lastPart);
  return text.slice(0, -1) + (isCompound && !isWordInCapitals ? '-' : '');
}

/**
 * Returns `text` with the space, hyphen or empty separator that precedes `nextText` in a paragraph.
 */
function appendRowSeparator(
  text: string,
  nextText: string,
  compounds: ReadonlySet<string>,
): string {
  if (isHyphenated(text)) return resolveHyphen(text, nextText, compounds);
  const boundary = text.slice(-1) + nextText.charAt(0);
  return CJK_PATTERN.test(boundary) || THAI_PATTERN.test(boundary) ? text : `${text} `;
}

/** Returns the text of `rows` with one line for each paragraph, list item and row of a table. */
export function reflowRows(rows: readonly TextRow[]): string {
  const firstRows = new Set(groupIntoParagraphs(rows).map(([firstRow]) => firstRow));
  const compounds = listCompounds(rows);
  return rows
    .map((row, index) => {
      const nextRow = rows[index + 1];
      if (!nextRow) return row.text;
      if (!firstRows.has(nextRow) || continuesInNextColumn(row, nextRow)) {
        return appendRowSeparator(row.text, nextRow.text, compounds);
      }
      return row.text + (nextRow.followsBlankLine ? '\n\n' : '\n');
    })
    .join('');
}
