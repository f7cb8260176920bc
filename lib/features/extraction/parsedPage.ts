import type { PageTextFields } from '@/lib/features/pages/pageTextFields';

import { listAmountEntries, type AmountEntry } from './amountEntries';
import { listStatedCurrencies } from './currencies';
import { listDateEntries, type DateEntry } from './dateEntries';
import { joinFoldedText, listTextRows, type TextRow } from './textRows';
import { countWords } from './vocabulary';

// A cell of more words can be a sentence that only mentions a ticket or a receipt.
const MAX_HEADING_WORD_COUNT = 5;

export type PageText = Pick<PageTextFields, 'ocrText' | 'lines' | 'ocrLanguage'>;

export interface ParsedPage {
  rows: TextRow[];
  amounts: AmountEntry[];
  dates: DateEntry[];
  /** The currency codes and symbols on the page, with repeats. */
  currencyMarks: string[];
  /** The cells that are headings or labels, folded, one on each line. */
  headingText: string;
}

export function parsePage(page: PageText): ParsedPage {
  const rows = listTextRows(page);
  const amounts = listAmountEntries(rows);
  const headingText = rows
    .flatMap(({ cells, foldedText }) => cells.map(({ start, end }) => foldedText.slice(start, end)))
    .filter((text) => countWords(text) <= MAX_HEADING_WORD_COUNT)
    .join('\n');
  /** The currency codes and symbols on the page, with duplicates. */
  const currencyMarks = [
    // OCR can read an S as a dollar sign, so an integer counts as a price only with a label.
    ...amounts.flatMap(({ mark, hasDecimals, role }) =>
      mark && (hasDecimals || role) ? mark : [],
    ),
    ...listStatedCurrencies(joinFoldedText(rows)),
  ];
  return { rows, amounts, dates: listDateEntries(rows), currencyMarks, headingText };
}
