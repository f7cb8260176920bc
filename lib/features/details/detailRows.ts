import type { SqlReader, Transaction } from '@/lib/database/database';
import { updateRow } from '@/lib/database/rowWrites';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

import type { DetailValues, DocumentDetails } from './details';

export interface DetailValueRow {
  documentDate: CalendarDate | null;
  amountThousandths: number | null;
  amountCurrency: string | null;
  expiryDate: CalendarDate | null;
  expiryWording: string | null;
}

interface DetailRow extends DetailValueRow {
  isDateManual: number;
  isAmountManual: number;
  isExpiryManual: number;
  reminderDayCount: number | null;
}

/** The columns of `documents` that make a `DetailValueRow`. */
export const DETAIL_VALUE_COLUMNS = `
  document_date AS documentDate, amount_thousandths AS amountThousandths,
  amount_currency AS amountCurrency, expiry_date AS expiryDate, expiry_wording AS expiryWording`;

export function parseDetailValues(row: DetailValueRow): DetailValues {
  const { amountThousandths: thousandths, amountCurrency: currency } = row;
  return {
    date: row.documentDate,
    amount: thousandths === null ? null : { thousandths, currency },
    expiry: row.expiryDate === null ? null : { date: row.expiryDate, wording: row.expiryWording },
  };
}

/** Returns null for an unknown `documentId`. */
export async function getDetails(
  reader: SqlReader,
  documentId: string,
): Promise<DocumentDetails | null> {
  const [row] = await reader.query<DetailRow>(
    `SELECT ${DETAIL_VALUE_COLUMNS}, is_date_manual AS isDateManual,
       is_amount_manual AS isAmountManual, is_expiry_manual AS isExpiryManual,
       reminder_day_count AS reminderDayCount
     FROM documents WHERE id = ?`,
    [documentId],
  );
  if (!row) return null;
  return {
    ...parseDetailValues(row),
    isDateManual: row.isDateManual === 1,
    isAmountManual: row.isAmountManual === 1,
    isExpiryManual: row.isExpiryManual === 1,
    reminderDayCount: row.reminderDayCount,
  };
}

export function writeDetails(
  transaction: Transaction,
  documentId: string,
  details: DocumentDetails,
): Promise<void> {
  return updateRow(transaction, 'documents', {
    id: documentId,
    document_date: details.date,
    is_date_manual: Number(details.isDateManual),
    amount_thousandths: details.amount?.thousandths ?? null,
    amount_currency: details.amount?.currency ?? null,
    is_amount_manual: Number(details.isAmountManual),
    expiry_date: details.expiry?.date ?? null,
    expiry_wording: details.expiry?.wording ?? null,
    is_expiry_manual: Number(details.isExpiryManual),
    reminder_day_count: details.reminderDayCount,
  });
}
