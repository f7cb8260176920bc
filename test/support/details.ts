import { writeDetails } from '@/lib/features/details/detailRows';
import { NO_DETAILS } from '@/lib/features/details/details';

/** Stores `fields` as the details of `documentId`. The other fields are empty. */
export function seedDetails({ database }, documentId: string, fields) {
  return database.runTransaction((transaction) =>
    writeDetails(transaction, documentId, { ...NO_DETAILS, ...fields }),
  );
}
