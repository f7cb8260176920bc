import { importFiles } from '@/dev/samples/importFiles';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { getDocument } from '@/lib/features/documents/documentRows';
import { discardDraft } from '@/lib/features/drafts/discardDraft';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { DocumentDeletedError, savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { ensureVariant } from '@/lib/features/pages/pageFiles';
import { getPage, listPages } from '@/lib/features/pages/pageRows';
import { createImageFile, listIds, seedPdfDraft, storeEdits } from '@/test/support/drafts';
import { readLibrarySnapshot } from '@/test/support/librarySnapshot';
import { seedDocument } from '@/test/support/seedDocument';
import { expectNoOrphanedOrMissingFile } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
let document;
let pages;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  ({ document, pages } = await seedDocument(dependencies, {
    pages: [{ text: 'alpha' }, { text: 'bravo' }, { text: 'charlie' }],
  }));
});

async function createEditedDraft(...edits) {
  return storeEdits(dependencies, await createEditDraft(dependencies, document.id), edits);
}

async function addImage(draft) {
  return (await importFiles(dependencies, [createImageFile(dependencies)], { draft })).draft;
}

it('changes nothing before Save', async () => {
  const expectedSnapshot = await readLibrarySnapshot(dependencies);

  await createEditedDraft({ type: 'delete', pageIds: [pages[0].id] });

  expect(await readLibrarySnapshot(dependencies)).toEqual(expectedSnapshot);
});

it('reorders pages without recognition or image encoding', async () => {
  const draft = await createEditedDraft({ type: 'move', pageId: pages[2].id, toIndex: 0 });
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');

  await savePageEdits(dependencies, draft);

  expect(await listPages(dependencies.database, document.id)).toMatchObject(
    ['charlie', 'alpha', 'bravo'].map((ocrText) => ({ ocrText, ocrStatus: 'done' })),
  );
  expect(transformImage).not.toHaveBeenCalled();
});

it('queues only the rotated page for recognition', async () => {
  const draft = await createEditedDraft({ type: 'rotate', pageIds: [pages[1].id] });

  await savePageEdits(dependencies, draft);

  expect(await listPages(dependencies.database, document.id)).toMatchObject([
    { ocrStatus: 'done', codeScanStatus: 'done', ocrText: 'alpha' },
    { ocrStatus: 'pending', codeScanStatus: 'pending', ocrText: '', rotation: 90 },
    { ocrStatus: 'done', codeScanStatus: 'done', ocrText: 'charlie' },
  ]);
});

it('keeps text that recognition stored while the draft was open', async () => {
  const draft = await createEditedDraft({ type: 'move', pageId: pages[2].id, toIndex: 0 });
  await dependencies.sqlDriver.run(`UPDATE pages SET ocr_text = 'late' WHERE id = ?`, [
    pages[2].id,
  ]);

  await savePageEdits(dependencies, draft);

  expect(await getPage(dependencies.database, pages[2].id)).toMatchObject({ ocrText: 'late' });
});

it('keeps a page that was added to the document while the draft was open', async () => {
  const draft = await createEditDraft(dependencies, document.id);
  const concurrentDraft = await addImage(await createEditedDraft());
  await savePageEdits(dependencies, concurrentDraft);

  await savePageEdits(dependencies, { ...draft, pages: draft.pages.slice(1) });

  expect(listIds(await listPages(dependencies.database, document.id))).toEqual(
    listIds(concurrentDraft.pages.slice(1)),
  );
});

it('updates the page count, source type and time after a page is added', async () => {
  const draft = await addImage(await createEditedDraft());
  dependencies.clock.advance(5000);

  await savePageEdits(dependencies, draft);

  expect(await getDocument(dependencies.database, document.id)).toMatchObject({
    pageCount: 4,
    sourceType: 'mixed',
    updatedAt: document.updatedAt + 5000,
  });
});

it('leaves the document unchanged if the edits cancel out', async () => {
  const draft = await createEditedDraft(
    ...Array(4).fill({ type: 'rotate', pageIds: [pages[0].id] }),
  );
  dependencies.clock.advance(5000);

  await savePageEdits(dependencies, draft);

  expect(await getDocument(dependencies.database, document.id)).toEqual(document);
});

it('marks an imported document as edited', async () => {
  const documentId = await saveDraft(dependencies, await seedPdfDraft(dependencies));
  const draft = await createEditDraft(dependencies, documentId);

  await savePageEdits(dependencies, { ...draft, pages: draft.pages.slice(1) });

  expect(await getDocument(dependencies.database, documentId)).toMatchObject({ isEdited: true });
});

it('drops the original once none of its pages is left', async () => {
  const documentId = await saveDraft(dependencies, await seedPdfDraft(dependencies, 1));
  const draft = await addImage(await createEditDraft(dependencies, documentId));

  await savePageEdits(dependencies, { ...draft, pages: draft.pages.slice(1) });

  expect(await getDocument(dependencies.database, documentId)).toMatchObject({
    originalPath: null,
    sourceType: 'image',
  });
  await expectNoOrphanedOrMissingFile(dependencies);
});

it('deletes the files of removed pages and of earlier edits', async () => {
  for (const page of pages) await ensureVariant(dependencies, page, 'preview');
  const draft = await createEditedDraft(
    { type: 'delete', pageIds: [pages[0].id] },
    { type: 'rotate', pageIds: [pages[1].id] },
  );

  await savePageEdits(dependencies, draft);

  await expectNoOrphanedOrMissingFile(dependencies);
});

it('deletes the added files and the images of the edits on discard', async () => {
  const draft = await addImage(await createEditedDraft({ type: 'rotate', pageIds: [pages[0].id] }));
  await ensureVariant(dependencies, draft.pages[0], 'thumbnail');

  await discardDraft(dependencies, draft);

  await expectNoOrphanedOrMissingFile(dependencies);
});

it('rejects if the document was deleted meanwhile', async () => {
  const draft = await createEditedDraft({ type: 'rotate', pageIds: [pages[0].id] });
  await deleteDocuments(dependencies, [document.id]);

  await expect(savePageEdits(dependencies, draft)).rejects.toThrow(DocumentDeletedError);
});
