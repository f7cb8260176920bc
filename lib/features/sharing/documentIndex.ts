import type { SqlReader } from '@/lib/database/database';
import {
  DETAIL_VALUE_COLUMNS,
  parseDetailValues,
  type DetailValueRow,
} from '@/lib/features/details/detailRows';
import { compareDates } from '@/lib/features/passes/codeEntries';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { Money } from '@/lib/foundation/values/money';
import { sharingStrings } from '@/lib/i18n/strings';

import { formatAmountCell, formatCsv, formatTextCell, isConvertedBySpreadsheet } from './csv';
import { getSafeFileName } from './safeFileName';
import type { SharedDocument } from './shareSelection';

/** One document's row in the ZIP's spreadsheet. */
export interface IndexEntry {
  date: CalendarDate | null;
  title: string;
  categoryName: string | null;
  amount: Money | null;
}

export interface IndexedFile extends IndexEntry {
  fileName: string;
}

/** Reads the current values of `id`, since analysis can finish while the share sheet is open. */
export async function readIndexEntry(
  reader: SqlReader,
  { id, title }: SharedDocument,
): Promise<IndexEntry> {
  const [row] = await reader.query<DetailValueRow & Pick<IndexEntry, 'categoryName'>>(
    `SELECT ${DETAIL_VALUE_COLUMNS}, categories.name AS categoryName
     FROM documents LEFT JOIN categories ON categories.id = category_id WHERE documents.id = ?`,
    [id],
  );
  if (!row) return { date: null, title, categoryName: null, amount: null };
  const { date, amount } = parseDetailValues(row);
  return { date, title, categoryName: row.categoryName, amount };
}

/** Returns `date` and `title` as a base name that needs no apostrophe in the spreadsheet. */
export function getBaseName({ date, title }: IndexEntry): string {
  const safeTitle = getSafeFileName(title);
  if (date !== null) return `${date} ${safeTitle}`;
  return isConvertedBySpreadsheet(`${safeTitle}.pdf`) ? `_${safeTitle}` : safeTitle;
}

/** Returns the CSV text: a header, then `files` by date. An unknown value is an empty cell. */
export function formatIndex(files: readonly IndexedFile[], decimalSeparator: string): string {
  const rows = [...files]
    .sort((first, second) => compareDates(first.date, second.date))
    .map(({ date, title, categoryName, amount, fileName }) => [
      date ?? '',
      formatTextCell(title),
      categoryName === null ? '' : formatTextCell(categoryName),
      amount ? formatAmountCell(amount.thousandths, decimalSeparator) : '',
      amount?.currency ?? '',
      formatTextCell(fileName),
    ]);
  return formatCsv([sharingStrings.indexColumns, ...rows], decimalSeparator);
}
