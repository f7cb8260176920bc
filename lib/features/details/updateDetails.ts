import { advanceUpdatedAt } from '@/lib/features/documents/documentRows';
import { chooseLeadDayCount } from '@/lib/features/reminders/leadTimes';
import type { Dependencies } from '@/lib/foundation/dependencies';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { Money } from '@/lib/foundation/values/money';

import { getDetails, writeDetails } from './detailRows';
import { MANUAL_FLAG_NAMES, type DetailName, type DocumentDetails } from './details';

type UpdateDependencies = Dependencies<'clock' | 'database' | 'events'>;

/**
 * Applies the result of `getChanges` as an edit of `documentId`, which is ignored if unknown.
 * `needsAnalysis` puts the document first in the analyzer's queue.
 */
async function updateDetails(
  { clock, database, events }: UpdateDependencies,
  documentId: string,
  getChanges: (details: DocumentDetails) => Partial<DocumentDetails>,
  { needsAnalysis = false } = {},
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const details = await getDetails(transaction, documentId);
    if (!details) return;
    await writeDetails(transaction, documentId, { ...details, ...getChanges(details) });
    await advanceUpdatedAt(transaction, documentId, clock.getTime());
    if (needsAnalysis) {
      await transaction.run('REPLACE INTO unanalyzed_documents (document_id) VALUES (?)', [
        documentId,
      ]);
    }
  });
  events.emit('detailsChanged', { documentIds: [documentId], source: 'user' });
}

/** An expiry such as "Warranty 24 months" counts from `date`, so the document is analyzed again. */
export function setDate(
  dependencies: UpdateDependencies,
  documentId: string,
  date: CalendarDate | null,
): Promise<void> {
  return updateDetails(dependencies, documentId, () => ({ date, isDateManual: true }), {
    needsAnalysis: true,
  });
}

export function setAmount(
  dependencies: UpdateDependencies,
  documentId: string,
  amount: Money | null,
): Promise<void> {
  return updateDetails(dependencies, documentId, () => ({ amount, isAmountManual: true }));
}

/**
 * Sets `date`, and shortens the reminder's lead time until it is in the future, or else clears it.
 */
export function setExpiryDate(
  dependencies: UpdateDependencies,
  documentId: string,
  date: CalendarDate | null,
): Promise<void> {
  return updateDetails(dependencies, documentId, ({ reminderDayCount }) => ({
    expiry: date === null ? null : { date, wording: null },
    isExpiryManual: true,
    reminderDayCount:
      date === null || reminderDayCount === null
        ? null
        : chooseLeadDayCount(date, dependencies.clock.getTime(), reminderDayCount),
  }));
}

/** Discards the manual value of `name`, which the analyzer then reads from the pages again. */
export function resetDetail(
  dependencies: UpdateDependencies,
  documentId: string,
  name: DetailName,
): Promise<void> {
  const changes = { [name]: null, [MANUAL_FLAG_NAMES[name]]: false };
  return updateDetails(dependencies, documentId, () => changes, { needsAnalysis: true });
}

/** A `reminderDayCount` of null turns the reminder off. */
export function setReminder(
  dependencies: UpdateDependencies,
  documentId: string,
  reminderDayCount: number | null,
): Promise<void> {
  return updateDetails(dependencies, documentId, () => ({ reminderDayCount }));
}
