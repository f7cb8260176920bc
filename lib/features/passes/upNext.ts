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

const UP_NEXT_DAY_COUNT = 7;
// The soonest ones. The limit bounds the cost of the Library's first screen.
const MAX_DOCUMENT_COUNT = 20;

/** The same pass can be in the library twice, as a PDF and as a Wallet file, say. */
function removeRepeatedCodes([firstEntry, ...otherEntries]: PassGroup): PassGroup {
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
  const isInRange = ({ pass: { date } }: PassEntry): boolean =>
    date !== null && date >= startDate && date <= endDate;
  return groupPassEntries(entries.filter(isInRange))
    .map(removeRepeatedCodes)
    .sort(
      ([{ pass: first }], [{ pass: second }]) =>
        compareDates(first.date, second.date) || compareDates(first.time, second.time),
    );
}

/** Lists the passes of `today` and the seven days after it, soonest first. */
export function listUpNext(reader: SqlReader, today: CalendarDate): Promise<PassGroup[]> {
  return listPassGroups(reader, today, addDays(today, UP_NEXT_DAY_COUNT));
}
