import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { exportBackupBytes } from '@/test/support/backups';
import { storeEdits } from '@/test/support/drafts';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

export const PAGES = [
  { text: 'Rent', codes: [{ format: 'qr', value: 'REF-7' }] },
  { text: 'Terms' },
];

/** Returns a library of one document, and a backup of it. */
export async function createBackedUpLibrary() {
  const phone = await createTestDependencies();
  const { document, pages } = await seedDocument(phone, { pages: PAGES });
  return { phone, id: document.id, pages, bytes: await exportBackupBytes(phone) };
}

/** Like `createBackedUpLibrary`, with notes that were added after the backup. */
export async function createEditedLibrary() {
  const library = await createBackedUpLibrary();
  await updateDocuments(library.phone, [library.id], { notes: 'Mine' });
  return library;
}

export function createConflictOptions(resolution) {
  return { resolveConflicts: jest.fn().mockResolvedValue(resolution) };
}

export function listDocuments({ database }) {
  return database.query(
    `SELECT id, title, notes, page_count AS pageCount, deleted_at IS NOT NULL AS isInTrash
     FROM documents ORDER BY row_id`,
  );
}

export async function editPages(phone, id, edit) {
  await savePageEdits(phone, await storeEdits(phone, await createEditDraft(phone, id), [edit]));
}
