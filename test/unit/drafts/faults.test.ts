import { importFiles } from '@/dev/samples/importFiles';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { discardDraft } from '@/lib/features/drafts/discardDraft';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { listRecoveredFiles } from '@/lib/features/drafts/recoveredFiles';
import { saveDraft, saveSeparateDocuments } from '@/lib/features/drafts/saveDraft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import {
  createImageFile,
  createPdfFile,
  listIds,
  seedPdfDraft,
  storeEdits,
} from '@/test/support/drafts';
import { FAULT_KINDS, runWithEachFault } from '@/test/support/faultInjection';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import {
  expectCurrentSearchIndex,
  expectNoOrphanedOrMissingFile,
} from '@/test/support/storeConsistency';

async function readState(dependencies) {
  const { documents } = await readLibrarySnapshot(dependencies);
  return { documents, drafts: await listDrafts(dependencies.database) };
}

async function expectConsistentStore(dependencies) {
  await expectNoOrphanedOrMissingFile(dependencies);
  await expectCurrentSearchIndex(dependencies);
}

/**
 * Expects that `act` either rejects and leaves the old state, in which case a retry works, or
 * resolves with the new state. `expectNewState` receives the documents.
 */
async function expectAtomicWrite(kind, { arrange, act, expectNewState }) {
  const faultCount = await runWithEachFault(kind, {
    async arrange(dependencies) {
      return { input: await arrange(dependencies), oldState: await readState(dependencies) };
    },
    act: (dependencies, { input }) => act(dependencies, input),
    async assert(dependencies, { input, oldState }, { error }) {
      await deleteOrphanedFiles(dependencies);
      await expectConsistentStore(dependencies);
      if (error) {
        expect(isStorageFullError(error)).toBe(kind === 'storageFull');
        expect(await readState(dependencies)).toEqual(oldState);
        await act(dependencies, input);
      }
      const { documents, drafts } = await readState(dependencies);
      expect(drafts).toEqual([]);
      expectNewState(documents, input);
    },
  });
  expect(faultCount).toBeGreaterThan(3);
}

async function seedNewDraft(dependencies) {
  const files = [createPdfFile(dependencies, 3), createImageFile(dependencies)];
  const { draft } = await importFiles(dependencies, files);
  return storeEdits(dependencies, draft, [
    { type: 'delete', pageIds: [draft.pages[0].id] },
    { type: 'rotate', pageIds: [draft.pages[1].id] },
  ]);
}

async function seedEditDraft(dependencies) {
  const { document, pages } = await seedDocument(dependencies, {
    pages: ['alpha', 'bravo', 'charlie'].map((text) => ({
      text,
      codes: [{ format: 'qr', value: text }],
    })),
  });
  for (const page of pages) await ensureVariant(dependencies, page, 'thumbnail');
  const { draft } = await importFiles(dependencies, [createImageFile(dependencies)], {
    draft: await createEditDraft(dependencies, document.id),
  });
  return storeEdits(dependencies, draft, [
    { type: 'delete', pageIds: [pages[0].id] },
    { type: 'rotate', pageIds: [pages[1].id] },
    { type: 'move', pageId: pages[2].id, toIndex: 0 },
  ]);
}

function expectPagesOfDraft(documents, draft) {
  const pages = draft.pages.map(({ id, rotation }) => ({ id, rotation }));
  expect(documents).toMatchObject([{ pageCount: pages.length, pages }]);
}

describe.each(FAULT_KINDS)('with %s at each write', (kind) => {
  it('saves a complete new document or keeps the draft', () =>
    expectAtomicWrite(kind, {
      arrange: seedNewDraft,
      act: saveDraft,
      expectNewState: expectPagesOfDraft,
    }));

  it('saves all separate documents or keeps the draft', () =>
    expectAtomicWrite(kind, {
      arrange: seedNewDraft,
      act: (dependencies, draft) =>
        saveSeparateDocuments(
          dependencies,
          draft,
          { categoryId: null, notes: '', isFavorite: false },
          true,
        ),
      expectNewState: (documents) =>
        expect(documents.map((document) => document.pages.length).sort()).toEqual([1, 2]),
    }));

  it('saves all page edits or keeps the draft', () =>
    expectAtomicWrite(kind, {
      arrange: seedEditDraft,
      act: savePageEdits,
      expectNewState: expectPagesOfDraft,
    }));

  it('discards page edits or keeps the draft', () =>
    expectAtomicWrite(kind, {
      arrange: seedEditDraft,
      act: discardDraft,
      expectNewState: ([document]) =>
        expect(document.pages.map((page) => page.ocrText)).toEqual(['alpha', 'bravo', 'charlie']),
    }));

  it('deletes a document completely or keeps it', () =>
    expectAtomicWrite(kind, {
      arrange: async (dependencies) => saveDraft(dependencies, await seedPdfDraft(dependencies)),
      act: (dependencies, documentId) => deleteDocuments(dependencies, [documentId]),
      expectNewState: (documents) => expect(documents).toEqual([]),
    }));

  it('keeps the draft, and resumes an import with each page once', async () => {
    const faultCount = await runWithEachFault(kind, {
      arrange: (dependencies) => seedPdfDraft(dependencies, 1),
      act: (dependencies, draft) =>
        importFiles(dependencies, [createPdfFile(dependencies, 3), createImageFile(dependencies)], {
          draft,
        }),
      async assert(dependencies, oldDraft) {
        await deleteOrphanedFiles(dependencies);
        expect(await listRecoveredFiles(dependencies, () => [])).toEqual([]);
        const [storedDraft] = await listDrafts(dependencies.database);

        const { draft } = await importFiles(dependencies, [], { draft: storedDraft });

        // The batch is stored atomically. If that write failed, the user picks the files again.
        const expectedIndexes = storedDraft.files.length === 1 ? [0] : [0, 0, 1, 2, 0];
        expect(draft.pages.map((page) => page.origin.pageIndex)).toEqual(expectedIndexes);
        expect(listIds(draft.pages)).toContain(oldDraft.pages[0].id);
        await expectNoOrphanedOrMissingFile(dependencies);
      },
    });

    expect(faultCount).toBeGreaterThan(20);
  });
});
