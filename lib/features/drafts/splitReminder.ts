import type { Transaction } from '@/lib/database/database';
import { updateRow } from '@/lib/database/rowWrites';
import type { DocumentDetails } from '@/lib/features/details/details';
import { extractDetails } from '@/lib/features/extraction/extractDetails';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

async function findDocumentWithExpiry(
  transaction: Transaction,
  documentIds: readonly string[],
  expiryDate: CalendarDate,
  regionCode: string | null,
): Promise<string | null> {
  for (const documentId of documentIds) {
    const details = await extractDetails(transaction, documentId, regionCode);
    if (details?.expiry?.date === expiryDate) return documentId;
  }
  return null;
}

/**
 * Assigns `reminderDayCount` to the first of `documentIds`, the parts of a split, that has `expiry`.
 * If none has it, all parts get the reminder: a page that awaits recognition can still yield it.
 */
export async function assignReminder(
  transaction: Transaction,
  documentIds: readonly string[],
  { expiry, reminderDayCount }: DocumentDetails,
  regionCode: string | null,
): Promise<void> {
  if (reminderDayCount === null) return;
  const matchingId =
    expiry && (await findDocumentWithExpiry(transaction, documentIds, expiry.date, regionCode));
  for (const id of documentIds) {
    const hasReminder = matchingId === null || matchingId === id;
    await updateRow(transaction, 'documents', {
      id,
      reminder_day_count: hasReminder ? reminderDayCount : null,
    });
  }
}
