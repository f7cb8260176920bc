import { importFiles } from '@/dev/samples/importFiles';
import { listCodes } from '@/lib/features/codes/codeRows';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { splitPages } from '@/lib/features/drafts/splitPages';
import { listPages } from '@/lib/features/pages/pageRows';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { createImageFile, listIds, seedPdfDraft, storeEdits } from '@/test/support/drafts';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';
import { setUpSyncedItem } from '@/test/support/syncedWatch';
import { createTestDependencies } from '@/test/support/testDependencies';

const INFO = { title: 'Annex', categoryId: null, notes: '', isFavorite: false };
const PAGES = ['alpha', 'bravo', 'charlie'].map((text) => ({
  text,
  codes: [{ format: 'qr', value: `${text} code` }],
}));

async function seedDraft(dependencies, pages = PAGES) {
  const { document } = await seedDocument(dependencies, { pages });
  return createEditDraft(dependencies, document.id);
}

function splitPagesAt(dependencies, draft, pageIndexes) {
  const pageIds = pageIndexes.map((index) => draft.pages[index].id);
  return splitPages(dependencies, draft, pageIds, INFO);
}

async function listTexts({ database }, documentId) {
  const pages = await listPages(database, documentId);
  return pages.map(({ orderIndex, ocrText }) => `${orderIndex} ${ocrText}`);
}

describe('splitPages', () => {
  let dependencies;
  beforeEach(async () => {
    dependencies = await createTestDependencies();
  });

  it('moves the pages in document order, and renumbers the rest', async () => {
    const draft = await seedDraft(dependencies);

    const newId = await splitPagesAt(dependencies, draft, [2, 0]);

    expect(await listTexts(dependencies, newId)).toEqual(['0 alpha', '1 charlie']);
    expect(await listTexts(dependencies, draft.documentId)).toEqual(['0 bravo']);
  });

  it('keeps a moved page’s codes, and queues no recognition', async () => {
    const newId = await splitPagesAt(dependencies, await seedDraft(dependencies), [1]);

    expect(await listCodes(dependencies.database, newId)).toMatchObject([{ value: 'bravo code' }]);
    expect(await listPages(dependencies.database, newId)).toMatchObject([
      { ocrStatus: 'done', codeScanStatus: 'done', backgroundOcrStatus: 'done' },
    ]);
  });

  it('finds a moved page under the new document only', async () => {
    await splitPagesAt(dependencies, await seedDraft(dependencies), [1]);

    expect(await searchTitles(dependencies, 'bravo')).toEqual(['Annex']);
  });

  it('restarts a code scan that began under the old document', async () => {
    const draft = await seedDraft(dependencies, [{}, { codeScanStatus: 'running' }]);

    const newId = await splitPagesAt(dependencies, draft, [1]);

    const [page] = await listPages(dependencies.database, newId);
    expect(page.codeScanStatus).toBe('pending');
  });

  it('keeps a moved page’s files when the old document is deleted', async () => {
    const draft = await seedDraft(dependencies);
    await splitPagesAt(dependencies, draft, [1]);

    await deleteDocuments(dependencies, [draft.documentId]);

    expect(await dependencies.fileStore.exists(draft.pages[1].sourcePath)).toBe(true);
  });

  it('leaves the imported file with the old document, which then counts as edited', async () => {
    const { database } = dependencies;
    const oldId = await saveDraft(dependencies, await seedPdfDraft(dependencies));

    const newId = await splitPagesAt(dependencies, await createEditDraft(dependencies, oldId), [1]);

    expect(await getDocument(database, newId)).toMatchObject({ originalPath: null, pageCount: 1 });
    expect(await getDocument(database, oldId)).toMatchObject({ isEdited: true, pageCount: 2 });
  });

  it('moves the imported file when only added pages stay', async () => {
    const oldId = await saveDraft(dependencies, await seedPdfDraft(dependencies, 1));
    const { draft } = await importFiles(dependencies, [createImageFile(dependencies)], {
      draft: await createEditDraft(dependencies, oldId),
    });

    const newId = await splitPagesAt(dependencies, draft, [0]);

    const { originalPath } = await getDocument(dependencies.database, newId);
    expect(await dependencies.fileStore.exists(originalPath)).toBe(true);
  });

  it('rejects a split that moves every page', async () => {
    const draft = await seedDraft(dependencies);

    await expect(splitPagesAt(dependencies, draft, [0, 1, 2])).rejects.toThrow('3 of 3 pages');
  });

  it('keeps the new document through a restore of an older backup', async () => {
    const draft = await seedDraft(dependencies);
    const backup = await exportBackupBytes(dependencies);
    dependencies.clock.advance(1000);
    const newId = await splitPagesAt(dependencies, draft, [1]);

    await restoreBackupBytes(dependencies, backup, { resolveConflicts: async () => 'useBackup' });

    expect(await listTexts(dependencies, newId)).toEqual(['0 bravo']);
    expect((await searchTitles(dependencies, 'bravo')).sort()).toEqual(['Annex', 'Lease']);
  });
});

it('removes a moved page and its code from the watch', async () => {
  const context = await setUpSyncedItem({ pages: PAGES });
  const draft = await createEditDraft(context.dependencies, context.documentId);

  await splitPagesAt(context.dependencies, draft, [1]);
  await context.deliverAll();

  const item = await context.getItem();
  expect(item.pageIds.sort()).toEqual(listIds([draft.pages[0], draft.pages[2]]).sort());
  expect(item).toMatchObject({ status: 'sent', codeIds: [expect.anything(), expect.anything()] });
});

it.each(FAULT_KINDS)('splits with the other edits or not at all, with %s', async (kind) => {
  const faultCount = await runWithEachFault(kind, {
    async arrange(dependencies) {
      const editDraft = await seedDraft(dependencies);
      const edit = { type: 'delete', pageIds: [editDraft.pages[0].id] };
      const draft = await storeEdits(dependencies, editDraft, [edit]);
      return { draft, oldSnapshot: await readLibrarySnapshot(dependencies) };
    },
    act: (dependencies, { draft }) => splitPagesAt(dependencies, draft, [0]),
    async assert(dependencies, { draft, oldSnapshot }, { error }) {
      await deleteOrphanedFiles(dependencies);
      await expectNoOrphanedOrMissingFile(dependencies);
      await expectCurrentSearchIndex(dependencies);
      expect(await listDrafts(dependencies.database)).toHaveLength(error ? 1 : 0);
      if (error) {
        expect(await readLibrarySnapshot(dependencies)).toEqual(oldSnapshot);
      } else {
        expect(await listTexts(dependencies, draft.id)).toEqual(['0 bravo']);
        expect(await listTexts(dependencies, draft.documentId)).toEqual(['0 charlie']);
      }
    },
  });

  expect(faultCount).toBeGreaterThan(3);
});
