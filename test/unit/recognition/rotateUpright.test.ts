import { importFiles } from '@/dev/samples/importFiles';
import { readPageRecord } from '@/lib/features/backup/libraryRecords';
import { listCodes } from '@/lib/features/codes/codeRows';
import { getDocument } from '@/lib/features/documents/documentRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { listPages, replacePage } from '@/lib/features/pages/pageRows';
import { upgradeVersion1TextFields } from '@/lib/features/pages/pageTextFields';
import { createRecognitionQueue } from '@/lib/features/recognition/recognitionQueue';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { registerCleanup } from '@/test/support/cleanups';
import { createImageFile, createPdfFile } from '@/test/support/drafts';
import { createTestDependencies } from '@/test/support/testDependencies';

const TEXT = 'Residential Lease';
const IMAGE = { width: 1000, height: 2000, codes: [{ format: 'qr', value: 'admit-one' }] };

let dependencies;
let queue;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  queue = createRecognitionQueue(dependencies);
  registerCleanup(queue.stop);
});

/** The engine reads `text` only from an image that was rendered at `uprightRotation`. */
function setUprightRotation(uprightRotation, text = TEXT) {
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');
  const line = { text, bounds: { x: 200, y: 100, width: 1000, height: 50 }, confidence: 0.95 };
  return jest
    .spyOn(dependencies.textRecognizer, 'recognizeLines')
    .mockImplementation(async () =>
      transformImage.mock.lastCall?.[1].rotation === uprightRotation ? [line] : [],
    );
}

async function saveFile(file = createImageFile(dependencies, IMAGE), editDraft = (draft) => draft) {
  const { draft } = await importFiles(dependencies, [file]);
  return saveDraft(dependencies, editDraft(draft));
}

async function readFirstPage(documentId) {
  return (await listPages(dependencies.database, documentId))[0];
}

async function recognizeFirstPage(documentId) {
  await queue.start();
  await queue.waitUntilIdle();
  return readFirstPage(documentId);
}

function rotateFirstPage(draft) {
  return applyEdit(draft, { type: 'rotate', pageIds: [draft.pages[0].id] });
}

it.each([90, 180, 270])('rotates a page that reads upright at %i degrees', async (rotation) => {
  setUprightRotation(rotation);

  expect(await recognizeFirstPage(await saveFile())).toMatchObject({ rotation, ocrText: TEXT });
});

it('rotates a PDF page at its first OCR', async () => {
  setUprightRotation(180);
  const embeddedText = 'The tenant shall pay the rent on the first day. '.repeat(3).trim();

  const page = await recognizeFirstPage(
    await saveFile(createPdfFile(dependencies, [{ embeddedText }])),
  );

  expect(page.rotation).toBe(180);
});

it('rotates the lines with the page, without a second OCR', async () => {
  const recognizeLines = setUprightRotation(180);

  const { lines } = await recognizeFirstPage(await saveFile());

  expect(lines[0].bounds).toMatchObject({ y: 0.05, height: 0.025 });
  expect(recognizeLines.mock.calls.length).toBeLessThanOrEqual(4);
});

it('rotates the codes with the page', async () => {
  setUprightRotation(90);
  const documentId = await saveFile();

  await recognizeFirstPage(documentId);

  const [code] = await listCodes(dependencies.database, documentId);
  expect(code.bounds).toEqual({ x: 0.88, y: 0.04, width: 0.1, height: 0.2 });
});

it('marks the document as edited', async () => {
  setUprightRotation(90);
  const documentId = await saveFile();

  await recognizeFirstPage(documentId);

  expect((await getDocument(dependencies.database, documentId)).isEdited).toBe(true);
});

it('leaves a typed PDF unedited', async () => {
  setUprightRotation(180);
  const documentId = await saveFile(createPdfFile(dependencies, [{ embeddedText: TEXT }]));

  await recognizeFirstPage(documentId);

  expect((await getDocument(dependencies.database, documentId)).isEdited).toBe(false);
});

it('emits documentsChanged', async () => {
  setUprightRotation(90);
  const documentId = await saveFile();
  const listener = jest.fn();
  dependencies.events.on('documentsChanged', listener);

  await recognizeFirstPage(documentId);

  expect(listener).toHaveBeenCalledWith({ documentIds: [documentId] });
});

it('keeps a rotation that the user chose', async () => {
  setUprightRotation(180);

  expect((await recognizeFirstPage(await saveFile(undefined, rotateFirstPage))).rotation).toBe(90);
});

it('does not rotate a page for a few characters', async () => {
  setUprightRotation(90, 'Il 1');

  expect((await recognizeFirstPage(await saveFile())).rotation).toBe(0);
});

it('does not rotate a version 1 page in the background', async () => {
  setUprightRotation(90);
  const documentId = await saveFile();
  const page = await readFirstPage(documentId);
  const version1Page = { ...page, ...upgradeVersion1TextFields(page), ocrStatus: 'done' };
  await dependencies.database.runTransaction((transaction) =>
    replacePage(transaction, version1Page),
  );

  expect(await recognizeFirstPage(documentId)).toMatchObject({ rotation: 0, uprightRotation: 90 });
});

describe('an Edit Pages draft that was opened before the rotation', () => {
  async function rotateWithOpenDraft() {
    setUprightRotation(180);
    const documentId = await saveFile();
    const draft = await createEditDraft(dependencies, documentId);
    await recognizeFirstPage(documentId);
    await queue.stop();
    return draft;
  }

  it('keeps the rotation and the text when it is saved', async () => {
    const draft = await rotateWithOpenDraft();

    await savePageEdits(dependencies, draft);

    expect(await readFirstPage(draft.documentId)).toMatchObject({ rotation: 180, ocrText: TEXT });
  });

  it('saves the rotation that the user chose in it', async () => {
    const draft = await rotateWithOpenDraft();

    await savePageEdits(dependencies, rotateFirstPage(draft));

    expect((await readFirstPage(draft.documentId)).rotation).toBe(90);
  });
});

describe('a backup', () => {
  it('that was made before the rotation restores without a conflict', async () => {
    setUprightRotation(90);
    const documentId = await saveFile();
    const bytes = await exportBackupBytes(dependencies);
    await recognizeFirstPage(documentId);
    const resolveConflicts = jest.fn().mockResolvedValue('useBackup');

    await restoreBackupBytes(dependencies, bytes, { resolveConflicts });

    expect(resolveConflicts).not.toHaveBeenCalled();
    expect((await readFirstPage(documentId)).rotation).toBe(90);
  });

  it('that is running during the rotation has bounds that match its stored rotation', async () => {
    setUprightRotation(180);
    const documentId = await saveFile();
    const unrotatedPage = await readFirstPage(documentId);
    await recognizeFirstPage(documentId);

    const { lines, codes } = await readPageRecord(dependencies.database, unrotatedPage);

    expect(lines[0].bounds).toMatchObject({ y: 0.925, height: 0.025 });
    expect(codes[0].bounds).toEqual({ x: 0.04, y: 0.02, width: 0.2, height: 0.1 });
  });
});
