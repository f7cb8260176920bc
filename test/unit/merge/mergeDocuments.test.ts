import { listCodes } from '@/lib/features/codes/codeRows';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { checkMerge, combineInfo } from '@/lib/features/merge/mergeCandidates';
import { mergeDocuments } from '@/lib/features/merge/mergeDocuments';
import { listPages } from '@/lib/features/pages/pageRows';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { storeEdits } from '@/test/support/drafts';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
  listStoredFiles,
} from '@/test/support/storeConsistency';
import { setUpSyncedItem } from '@/test/support/syncedWatch';
import { createTestDependencies } from '@/test/support/testDependencies';

const INFO = { title: 'Trip', categoryId: null, notes: '', isFavorite: false };
const LINES = [{ text: 'paid seat', bounds: { x: 0, y: 0, width: 0.5, height: 0.1 } }];

async function seedTwoDocuments(dependencies) {
  const hotel = await seedDocument(dependencies, {
    title: 'Hotel',
    pages: [{ text: 'paid room' }, { text: 'terms' }],
  });
  const ticket = await seedDocument(dependencies, {
    title: 'Ticket',
    pages: [{ text: 'paid seat', lines: LINES, codes: [{ format: 'qr', value: 'GATE' }] }],
  });
  return [ticket.document.id, hotel.document.id];
}

describe('mergeDocuments', () => {
  let dependencies;
  let documentIds;
  beforeEach(async () => {
    dependencies = await createTestDependencies();
    documentIds = await seedTwoDocuments(dependencies);
  });

  it('joins the pages in the given order, with their text and lines', async () => {
    const mergedId = await mergeDocuments(dependencies, documentIds, INFO);

    expect(await listPages(dependencies.database, mergedId)).toMatchObject([
      { orderIndex: 0, ocrText: 'paid seat', ocrStatus: 'done', lines: LINES },
      { orderIndex: 1, ocrText: 'paid room', ocrStatus: 'done' },
      { orderIndex: 2, ocrText: 'terms', ocrStatus: 'done' },
    ]);
  });

  it('keeps the codes', async () => {
    const mergedId = await mergeDocuments(dependencies, documentIds, INFO);

    expect(await listCodes(dependencies.database, mergedId)).toMatchObject([{ value: 'GATE' }]);
  });

  it('keeps the shared files when the separate documents are deleted', async () => {
    await mergeDocuments(dependencies, documentIds, INFO);

    await deleteDocuments(dependencies, documentIds);

    await expectNoOrphanedOrMissingFile(dependencies);
  });

  it('deletes the shared files with the last document that uses them', async () => {
    const mergedId = await mergeDocuments(dependencies, documentIds, INFO);
    await deleteDocuments(dependencies, documentIds);

    await deleteDocuments(dependencies, [mergedId]);

    expect(listStoredFiles(dependencies)).toEqual([]);
  });

  it('keeps the merged document through a restore of an older backup', async () => {
    const backup = await exportBackupBytes(dependencies);
    dependencies.clock.advance(1000);
    await mergeDocuments(dependencies, documentIds, INFO);

    await restoreBackupBytes(dependencies, backup);

    expect((await searchTitles(dependencies, 'paid')).sort()).toEqual(['Hotel', 'Ticket', 'Trip']);
  });

  it('rejects a document with unsaved page changes, and names its title', async () => {
    await storeEdits(dependencies, await createEditDraft(dependencies, documentIds[1]), []);

    expect(await checkMerge(dependencies.database, documentIds)).toEqual({
      errorMessage: expect.stringContaining('“Hotel” has unsaved page changes'),
    });
  });

  it('rejects more than 50 documents', async () => {
    expect(await checkMerge(dependencies.database, Array(51).fill(documentIds[0]))).toEqual({
      errorMessage: expect.stringContaining('up to 50 documents'),
    });
  });
});

it('proposes the first non-default title, the first category, every note and any favorite flag', () => {
  const info = combineInfo([
    { ...INFO, title: 'Scan 1', hasDefaultTitle: true, notes: 'Room 12' },
    { ...INFO, title: 'Ticket', categoryId: 'travel', isFavorite: true },
    { ...INFO, title: 'Visa', categoryId: 'papers', notes: 'Expires in May' },
  ]);

  expect(info).toEqual({
    title: 'Ticket',
    categoryId: 'travel',
    notes: 'Room 12\n\nExpires in May',
    isFavorite: true,
  });
});

it('removes the watch item of a merged document', async () => {
  const { dependencies, documentId, deliverAll, watch } = await setUpSyncedItem();
  const { document } = await seedDocument(dependencies);

  await mergeDocuments(dependencies, [documentId, document.id], INFO);
  await deliverAll();

  expect(watch.listItems()).toEqual([]);
});

it.each(FAULT_KINDS)('merges atomically, with %s', async (kind) => {
  const faultCount = await runWithEachFault(kind, {
    arrange: seedTwoDocuments,
    act: (dependencies, documentIds) => mergeDocuments(dependencies, documentIds, INFO),
    async assert(dependencies, _documentIds, { error }) {
      const titles = await searchTitles(dependencies, 'paid');
      expect(titles.sort()).toEqual(error ? ['Hotel', 'Ticket'] : ['Trip']);
      await expectNoOrphanedOrMissingFile(dependencies);
      await expectCurrentSearchIndex(dependencies);
    },
  });

  expect(faultCount).toBeGreaterThan(3);
});
