import { importFiles } from '@/dev/samples/importFiles';
import { getDocument } from '@/lib/features/documents/documentRows';
import { hasCorrection } from '@/lib/features/drafts/corrections';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { NO_EDITS } from '@/lib/features/pages/page';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { createImageFile, createPdfFile, PAPER_PHOTO } from '@/test/support/drafts';
import { createTestDependencies } from '@/test/support/testDependencies';

const { corners } = PAPER_PHOTO.paper;
const UNDO = { type: 'undoCorrections' };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function importImage(image = PAPER_PHOTO, options = {}) {
  return (await importFiles(dependencies, [createImageFile(dependencies, image)], options)).draft;
}

async function isEditedAfterSave(draft) {
  const documentId = await saveDraft(dependencies, draft);
  return (await getDocument(dependencies.database, documentId)).isEdited;
}

it('straightens and cleans a photo of paper', async () => {
  const draft = await importImage();

  expect(draft.pages).toMatchObject([{ corners, filter: 'clean' }]);
});

it('does not edit a photo when the detector is not confident', async () => {
  const draft = await importImage({ paper: { corners, isConfident: false } });

  expect(draft.pages).toMatchObject([NO_EDITS]);
});

it('does not edit a page of the system scanner', async () => {
  const draft = await importImage(PAPER_PHOTO, { source: 'camera' });

  expect(draft.pages).toMatchObject([NO_EDITS]);
});

it('does not edit a PDF page', async () => {
  const { draft } = await importFiles(dependencies, [createPdfFile(dependencies, [PAPER_PHOTO])]);

  expect(draft.pages).toMatchObject([NO_EDITS]);
});

it('does not edit a recovered page', async () => {
  const draft = await importImage();
  const file = { ...draft.files[0], id: 'recovered-file', pageCount: null, importedPageCount: 0 };
  await dependencies.database.runTransaction((transaction) =>
    transaction.run('DELETE FROM drafts'),
  );
  const recoveredDraft = { ...draft, id: 'recovered', isRecovered: true, files: [file], pages: [] };

  const result = await importFiles(dependencies, [], { draft: recoveredDraft });

  expect(result.draft.pages).toMatchObject([NO_EDITS]);
});

it.each([
  ['the detector', 'cornerDetector', 'detectCorners'],
  ['the straightened thumbnail', 'imageProcessor', 'transformImage'],
])('imports the unedited photo when %s fails', async (_description, service, method) => {
  jest.spyOn(dependencies[service], method).mockRejectedValueOnce(new Error('Out of memory'));

  const draft = await importImage();

  expect(draft.pages).toMatchObject([NO_EDITS]);
});

it('saves a corrected photo as an edited document', async () => {
  expect(await isEditedAfterSave(await importImage())).toBe(true);
});

describe('Undo', () => {
  it('restores the unedited photo in a draft that was read back from the database', async () => {
    await importImage();
    const [storedDraft] = await listDrafts(dependencies.database);

    expect(applyEdit(storedDraft, UNDO).pages).toMatchObject([NO_EDITS]);
  });

  it('makes the document unedited again', async () => {
    expect(await isEditedAfterSave(applyEdit(await importImage(), UNDO))).toBe(false);
  });

  it('keeps a page whose corners the user moved', async () => {
    const draft = await importImage();
    const userCorners = getRectangleCorners({ x: 10, y: 10, width: 900, height: 900 });
    const edit = { type: 'setCorners', pageId: draft.pages[0].id, corners: userCorners };

    const { pages } = [edit, UNDO].reduce(applyEdit, draft);

    expect(pages).toMatchObject([{ corners: userCorners, filter: 'clean' }]);
  });

  it('does not apply to a page whose filter the user chose', async () => {
    const [page] = (await importImage()).pages;

    expect(hasCorrection({ ...page, filter: 'gray' })).toBe(false);
  });

  it('keeps the rotation that the user chose', async () => {
    const draft = await importImage();
    const edit = { type: 'rotate', pageIds: [draft.pages[0].id] };

    const { pages } = [edit, UNDO].reduce(applyEdit, draft);

    expect(pages).toMatchObject([{ rotation: 90, corners: null, filter: 'original' }]);
  });
});
