import { writeDetails } from '@/lib/features/details/detailRows';
import { NO_DETAILS } from '@/lib/features/details/details';

import { seedDocument } from './seedDocument';

const MANUAL_FLAGS = { isDateManual: true, isAmountManual: true, isExpiryManual: true };

/** Replaces the document's date, amount and expiry with manual values. */
export async function setDetails({ database }, documentId, values) {
  const details = { ...NO_DETAILS, ...MANUAL_FLAGS, ...values };
  await database.runTransaction((transaction) => writeDetails(transaction, documentId, details));
}

/** `seedDocument`, with a manual `date`, `amount` and `expiry`. Returns the document's id. */
export async function seedDocumentWithDetails(
  dependencies,
  { date = null, amount = null, expiry = null, ...fields },
) {
  const { document } = await seedDocument(dependencies, fields);
  await setDetails(dependencies, document.id, { date, amount, expiry });
  return document.id;
}

export function createMoney(units: number, currency: string | null = 'EUR') {
  return { thousandths: Math.round(units * 1000), currency };
}
