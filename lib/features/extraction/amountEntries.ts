import { classifyAmountLabel, TOTAL_WORD_PATTERN, type AmountRole } from './amountLabels';
import { detectDecimalSeparator, findAmounts, type AmountMatch } from './amounts';
import { listCurrencyWords } from './currencies';
import { findLabelAbove, getFoldedText } from './labels';
import { joinFoldedText, type TextRow } from './textRows';
import { countWords, isProse } from './vocabulary';

/** An amount and what its label says about it. */
export interface AmountEntry extends AmountMatch {
  label: string;
  role: AmountRole | null;
}

function hasLabelWord(foldedText: string): boolean {
  return countWords(foldedText) > listCurrencyWords(foldedText).length;
}

/** Drops the cells of `foldedText` that precede the one with the word "total". */
function trimLabel(foldedText: string): string {
  const cells = foldedText.split(/ {2,}/);
  const totalIndex = cells.findIndex((cell) => TOTAL_WORD_PATTERN.test(cell));
  return cells.slice(Math.max(0, totalIndex)).join(' ');
}

/** Groups the amounts of `row` by the label before them. A table's row has several for one. */
function groupByLabel(
  row: TextRow,
  amounts: readonly AmountMatch[],
): { label: string; amounts: AmountMatch[] }[] {
  const groups: { label: string; amounts: AmountMatch[] }[] = [];
  for (const [index, amount] of amounts.entries()) {
    const text = row.foldedText.slice(amounts[index - 1]?.end ?? 0, amount.start);
    if (index === 0 || hasLabelWord(text)) groups.push({ label: trimLabel(text), amounts: [] });
    groups.at(-1)?.amounts.push(amount);
  }
  return groups;
}

/**
 * Returns the amount that a label names among the `amounts` after it. That is the last one, unless
 * it is a conversion to another currency, or a smaller figure such as the tax in a tax table.
 */
function findNamedAmount(amounts: readonly AmountMatch[]): AmountMatch | undefined {
  const [first, last] = [amounts[0], amounts.at(-1)];
  if (first?.mark && last?.mark && first.mark !== last.mark) return first;
  return amounts.every(({ thousandths }) => thousandths <= (last?.thousandths ?? 0))
    ? last
    : undefined;
}

/** Returns the label of a row's last amount from the row above, which must have no amount. */
function readLabelAbove(
  rows: readonly TextRow[],
  rowIndex: number,
  amounts: readonly AmountMatch[],
  isAmountAlone: boolean,
): Pick<AmountEntry, 'label' | 'role'> {
  const rowAbove = rows[rowIndex - 1];
  if (isAmountAlone && rowAbove?.cells.length === 1) {
    return { label: rowAbove.foldedText, role: classifyAmountLabel(rowAbove.foldedText) };
  }
  // A column's heading also stands above the first item of the column.
  const span = findLabelAbove(rows, rowIndex, amounts, amounts.length - 1);
  const label = span ? getFoldedText(span) : '';
  const role = classifyAmountLabel(label);
  return { label, role: role === 'total' || role === 'finalTotal' ? 'possibleTotal' : null };
}

/** Lists every amount of a page from the top. */
export function listAmountEntries(rows: readonly TextRow[]): AmountEntry[] {
  const separator = detectDecimalSeparator(joinFoldedText(rows));
  const amountsByRow = rows.map((row) => findAmounts(row.foldedText, separator));
  return rows.flatMap((row, rowIndex) => {
    const rowAmounts = amountsByRow[rowIndex] ?? [];
    return groupByLabel(row, rowAmounts).flatMap(({ label, amounts }) => {
      const namedAmount = findNamedAmount(amounts);
      const [trailingCell = ''] = row.foldedText.slice(amounts.at(-1)?.end).split('  ');
      const isInSentence = countWords(trailingCell) > 1 && isProse(label + trailingCell);
      let naming = { label, role: isInSentence ? 'other' : classifyAmountLabel(label) } as const;
      if (!naming.role && amountsByRow[rowIndex - 1]?.length === 0) {
        const isAlone = rowAmounts.length === 1 && !hasLabelWord(label + trailingCell);
        naming = readLabelAbove(rows, rowIndex, rowAmounts, isAlone);
      }
      return amounts.map((amount) =>
        amount === namedAmount ? { ...amount, ...naming } : { ...amount, label, role: null },
      );
    });
  });
}
