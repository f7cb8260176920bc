import { seedDetails } from './details';
import { seedDocument } from './seedDocument';

const MANUAL_FLAGS = { isDateManual: true, isAmountManual: true, isExpiryManual: true };

/** Stores `values` as the manual date, amount and expiry of `documentId`. */
export function seedManualDetails(dependencies, documentId, values) {
  return seedDetails(dependencies, documentId, { ...MANUAL_FLAGS, ...values });
}

/** `seedDocument`, with a manual `date`, `amount` and `expiry`. Returns the document's id. */
export async function seedDocumentWithDetails(
  dependencies,
  { date = null, amount = null, expiry = null, ...fields },
) {
  const { document } = await seedDocument(dependencies, fields);
  await seedManualDetails(dependencies, document.id, { date, amount, expiry });
  return document.id;
}

export function createMoney(units: number, currency: string | null = 'EUR') {
  return { thousandths: Math.round(units * 1000), currency };
}
