import type { SqlReader } from '@/lib/database/database';
import { queryIds } from '@/lib/database/queryIds';
import { addDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';

import {
  compareDates,
  groupPassEntries,
  listPassEntries,
  type PassEntry,
  type PassGroup,
} from './codeEntries';
import { readDocumentCodes } from './documentCodes';
import { findNextPassDay } from './pass';

const UP_NEXT_DAY_COUNT = 7;
// Bounds the cost of the Library's first screen. The earliest documents are selected.
const MAX_DOCUMENT_COUNT = 20;

/** Keeps one entry per `code.value`: a pass can be imported both as a PDF and as a Wallet file. */
function removeDuplicateCodes([firstEntry, ...otherEntries]: PassGroup): PassGroup {
  const values = new Set([firstEntry.code.value]);
  const group: PassGroup = [firstEntry];
  for (const entry of otherEntries) {
    if (!values.has(entry.code.value)) group.push(entry);
    values.add(entry.code.value);
  }
  return group;
}

/** Lists the library's passes from `startDate` to `endDate` inclusive, soonest first. */
export async function listPassGroups(
  reader: SqlReader,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<PassGroup[]> {
  const documentIds = await queryIds(
    reader,
    `SELECT documents.id FROM pass_dates CROSS JOIN documents ON documents.id = document_id
     WHERE date BETWEEN ? AND ? AND deleted_at IS NULL
     GROUP BY documents.id ORDER BY min(date), documents.row_id LIMIT ${MAX_DOCUMENT_COUNT}`,
    [startDate, endDate],
  );
  const entries: PassEntry[] = [];
  for (const documentId of documentIds) {
    entries.push(...listPassEntries((await readDocumentCodes(reader, documentId)).rankedCodes));
  }
  const isInRange = ({ pass }: PassEntry): boolean => {
    const date = findNextPassDay(pass, startDate);
    return date !== null && date <= endDate;
  };
  return groupPassEntries(entries.filter(isInRange))
    .map(removeDuplicateCodes)
    .sort(
      ([{ pass: first }], [{ pass: second }]) =>
        compareDates(findNextPassDay(first, startDate), findNextPassDay(second, startDate)) ||
        compareDates(first.time, second.time),
    );
}

/** Lists the passes from `today` to `UP_NEXT_DAY_COUNT` days after it, soonest first. */
export function listUpNext(reader: SqlReader, today: CalendarDate): Promise<PassGroup[]> {
  return listPassGroups(reader, today, addDays(today, UP_NEXT_DAY_COUNT));
}
