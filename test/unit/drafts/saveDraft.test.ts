import { importFiles } from '@/dev/samples/importFiles';
import { createCategory, deleteCategory } from '@/lib/features/categories/editCategories';
import { getDocument } from '@/lib/features/documents/documentRows';
import { discardDraft } from '@/lib/features/drafts/discardDraft';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { getFileTitle } from '@/lib/features/drafts/draftTitles';
import { saveDraft, saveSeparateDocuments } from '@/lib/features/drafts/saveDraft';
import { listPages } from '@/lib/features/pages/pageRows';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { createImageFile, createPdfFile, seedPdfDraft, storeEdits } from '@/test/support/drafts';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { expectNoOrphanedOrMissingFile, listStoredFiles } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';

const SHARED_INFO = { categoryId: null, notes: '', isFavorite: false };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function saveAndGetDocument(draft, info) {
  return getDocument(dependencies.database, await saveDraft(dependencies, draft, info));
}

async function saveAndListSeparateDocuments(draft, usesFileNames, title) {
  const info = { ...SHARED_INFO, title };
  const ids = await saveSeparateDocuments(dependencies, draft, info, usesFileNames);
  return Promise.all(ids.map((id) => getDocument(dependencies.database, id)));
}

async function seedTwoFileDraft() {
  const files = [
    createPdfFile(dependencies, 2, 'Lease.pdf'),
    createImageFile(dependencies, {}, 'Receipt.JPG'),
  ];
  return (await importFiles(dependencies, files)).draft;
}

describe('saveDraft', () => {
  it('keeps a single import as the unedited original', async () => {
    const draft = await seedPdfDraft(dependencies);

    const document = await saveAndGetDocument(draft);

    expect(document).toMatchObject({
      pageCount: 3,
      sourceType: 'pdf',
      originalPath: draft.files[0].path,
      isEdited: false,
    });
  });

  it.each([
    ['delete', (pageId) => ({ pageIds: [pageId] })],
    ['rotate', (pageId) => ({ pageIds: [pageId] })],
    ['move', (pageId) => ({ pageId, toIndex: 0 })],
    [
      'setCorners',
      (pageId) => ({
        pageId,
        corners: getRectangleCorners({ x: 0, y: 0, width: 500, height: 500 }),
      }),
    ],
  ])('marks an import as edited after a %s', async (type, createFields) => {
    const draft = await seedPdfDraft(dependencies);

    const document = await saveAndGetDocument(
      applyEdit(draft, { type, ...createFields(draft.pages[2].id) }),
    );

    expect(document.isEdited).toBe(true);
  });

  it('gives a scan no original', async () => {
    const files = [createImageFile(dependencies)];
    const { draft } = await importFiles(dependencies, files, { source: 'camera' });

    expect(await saveAndGetDocument(draft)).toMatchObject({
      sourceType: 'scan',
      originalPath: null,
    });
  });

  it('gives a mixed document no original', async () => {
    const draft = await seedTwoFileDraft();

    expect(await saveAndGetDocument(draft)).toMatchObject({
      sourceType: 'mixed',
      originalPath: null,
    });
  });

  it('uses "Scan" and the time as the default title', async () => {
    const document = await saveAndGetDocument(await seedPdfDraft(dependencies));

    expect(document).toMatchObject({
      title: expect.stringMatching(/^Scan .*2027/),
      hasDefaultTitle: true,
    });
  });

  it('does not mark a typed title as the default', async () => {
    const document = await saveAndGetDocument(await seedPdfDraft(dependencies), {
      title: ' Lease ',
    });

    expect(document).toMatchObject({ title: 'Lease', hasDefaultTitle: false });
  });

  it('queues each page for recognition with its embedded text', async () => {
    const draft = await seedPdfDraft(dependencies, [{ embeddedText: 'Gate 12' }]);

    const documentId = await saveDraft(dependencies, draft);

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { embeddedText: 'Gate 12', ocrStatus: 'pending', codeScanStatus: 'pending' },
    ]);
  });

  it('creates one document when it is called twice', async () => {
    const draft = await seedPdfDraft(dependencies);

    await Promise.all([saveDraft(dependencies, draft), saveDraft(dependencies, draft)]);

    expect(await dependencies.database.query('SELECT id FROM documents')).toHaveLength(1);
  });

  it('saves as Uncategorized if the category was deleted meanwhile', async () => {
    const draft = await seedPdfDraft(dependencies);
    const category = await createCategory(dependencies, 'Travel');
    await deleteCategory(dependencies, category.id);

    const document = await saveAndGetDocument(draft, { categoryId: category.id });

    expect(document.categoryId).toBeNull();
  });

  it('deletes the files of deleted pages', async () => {
    const draft = await seedTwoFileDraft();
    const edit = { type: 'delete', pageIds: [draft.pages[2].id] };

    await saveDraft(dependencies, await storeEdits(dependencies, draft, [edit]));

    await expectNoOrphanedOrMissingFile(dependencies);
  });

  it('rejects a draft without pages', async () => {
    const draft = await seedPdfDraft(dependencies);

    await expect(saveDraft(dependencies, { ...draft, pages: [] })).rejects.toThrow('has no pages');
  });

  it('rejects a discarded draft', async () => {
    const draft = await seedPdfDraft(dependencies);
    await discardDraft(dependencies, draft);

    await expect(saveDraft(dependencies, draft)).rejects.toThrow('was discarded');
  });
});

describe('saveSeparateDocuments', () => {
  it('saves each file as an unedited document with a default title', async () => {
    const documents = await saveAndListSeparateDocuments(await seedTwoFileDraft(), false);

    expect(documents).toMatchObject([
      { pageCount: 2, sourceType: 'pdf', isEdited: false, hasDefaultTitle: true },
      { pageCount: 1, sourceType: 'image', isEdited: false, hasDefaultTitle: true },
    ]);
  });

  it('numbers a typed title', async () => {
    const documents = await saveAndListSeparateDocuments(await seedTwoFileDraft(), false, ' Trip ');

    expect(documents).toMatchObject([
      { title: 'Trip (1)', hasDefaultTitle: false },
      { title: 'Trip (2)', hasDefaultTitle: false },
    ]);
  });

  it('truncates a typed title so that its number fits', async () => {
    const documents = await saveAndListSeparateDocuments(
      await seedTwoFileDraft(),
      false,
      'a'.repeat(80),
    );

    expect(documents[1].title).toBe(`${'a'.repeat(75)}… (2)`);
  });

  it('uses the file names as titles on request', async () => {
    const documents = await saveAndListSeparateDocuments(await seedTwoFileDraft(), true);

    expect(documents.map((document) => document.title)).toEqual(['Lease', 'Receipt']);
  });

  it('saves each scanned page as a document', async () => {
    const scans = [createImageFile(dependencies), createImageFile(dependencies)];
    const options = { source: 'camera', draft: await seedPdfDraft(dependencies, 1) };
    const { draft } = await importFiles(dependencies, scans, options);

    const documents = await saveAndListSeparateDocuments(draft, true);

    expect(documents.map((document) => document.pageCount)).toEqual([1, 1, 1]);
  });
});

describe('getFileTitle', () => {
  it.each([
    ['Invoice 12.99', 'Invoice 12.99'],
    [`${'a'.repeat(100)}.pdf`, 'a'.repeat(80)],
    [' .pdf', null],
    ['\u200b.pdf', null],
  ])('converts the name %j to %j', async (name, expectedTitle) => {
    const draft = await seedPdfDraft(dependencies, 1, name);

    expect(getFileTitle(draft, draft.pages)).toBe(expectedTitle);
  });
});

describe('stored drafts', () => {
  it('reads back the edits and the typed information', async () => {
    const draft = await seedPdfDraft(dependencies);
    const [first, second, third] = draft.pages;

    const editedDraft = await storeEdits(dependencies, draft, [
      { type: 'move', pageId: third.id, toIndex: 0 },
      { type: 'rotate', pageIds: [first.id] },
      { type: 'delete', pageIds: [second.id] },
      { type: 'setInfo', info: { ...SHARED_INFO, title: 'Lea' } },
    ]);

    expect(await listDrafts(dependencies.database)).toEqual([{ ...editedDraft, deletions: [] }]);
  });

  it('leaves no file and no text after a discard', async () => {
    const draft = await seedPdfDraft(dependencies, [{ embeddedText: 'Zanzibar' }]);

    await discardDraft(dependencies, draft);
    await runErasure(dependencies);

    expect(listStoredFiles(dependencies)).toEqual([]);
    expect(isTextInDatabase(dependencies, 'Zanzibar')).toBe(false);
  });
});
