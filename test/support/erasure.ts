import { eraseDeletedContent } from '@/lib/features/erasure/eraseDeletedContent';

/** Erases the deleted content of `database` now, without the eraser's delay. */
export function runErasure({ database }) {
  return eraseDeletedContent(database, async () => true);
}

/** Returns true if any page of the database, free pages included, holds `text`. */
export function isTextInDatabase({ sqlDriver }, text: string) {
  return Buffer.from(sqlDriver.exportBytes()).includes(text);
}
