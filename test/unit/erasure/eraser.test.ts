import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { createEraser, MIN_ERASURE_DELAY_MS } from '@/lib/features/erasure/eraser';
import { registerCleanup } from '@/test/support/cleanups';
import { isTextInDatabase } from '@/test/support/erasure';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const NOTES = 'vorbelwump';
const EXPORT_PATH = 'temporary/exports/Backup.zip';

let dependencies;
let eraser;
let documentId;
beforeEach(async () => {
  dependencies = await createTestDependencies();
  documentId = (await seedDocument(dependencies, { notes: NOTES })).document.id;
  eraser = createEraser(dependencies);
  registerCleanup(eraser.stop);
});

async function startAndDeleteDocument() {
  await eraser.start();
  await deleteDocuments(dependencies, [documentId]);
  await eraser.waitUntilIdle();
}

async function advancePastErasureDelay() {
  dependencies.clock.advance(MIN_ERASURE_DELAY_MS);
  await eraser.waitUntilIdle();
}

it('erases a deleted document after the delay', async () => {
  await startAndDeleteDocument();

  await advancePastErasureDelay();

  expect(isTextInDatabase(dependencies, NOTES)).toBe(false);
});

it('erases immediately when the app enters the background', async () => {
  await startAndDeleteDocument();

  dependencies.appLifecycle.emit('background');
  await eraser.waitUntilIdle();

  expect(isTextInDatabase(dependencies, NOTES)).toBe(false);
});

it('erases what was deleted before the launch', async () => {
  await deleteDocuments(dependencies, [documentId]);

  await eraser.start();
  await eraser.waitUntilIdle();
  await advancePastErasureDelay();

  expect(isTextInDatabase(dependencies, NOTES)).toBe(false);
});

it('deletes an earlier export when a note is cleared', async () => {
  await dependencies.fileStore.writeBytes(EXPORT_PATH, Buffer.from(NOTES));
  await eraser.start();

  await updateDocuments(dependencies, [documentId], { notes: '' });
  await eraser.waitUntilIdle();

  expect(await dependencies.fileStore.exists(EXPORT_PATH)).toBe(false);
});

it('does not vacuum while a picker is open', async () => {
  const vacuum = jest.spyOn(dependencies.database, 'vacuum');
  await startAndDeleteDocument();
  void eraser.pauseDuring(() => new Promise(() => {}));

  await advancePastErasureDelay();

  expect(vacuum).not.toHaveBeenCalled();
});

it('erases once the picker has closed', async () => {
  await startAndDeleteDocument();

  await eraser.pauseDuring(advancePastErasureDelay);
  await eraser.waitUntilIdle();

  expect(isTextInDatabase(dependencies, NOTES)).toBe(false);
});

it('erases after a restart, although a picker never settled', async () => {
  void eraser.pauseDuring(() => new Promise(() => {}));
  await eraser.stop();
  await startAndDeleteDocument();

  await advancePastErasureDelay();

  expect(isTextInDatabase(dependencies, NOTES)).toBe(false);
});
