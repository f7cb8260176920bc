import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { importFiles } from '@/dev/samples/importFiles';
import {
  listRecoveredFiles,
  RECOVERED_DRAFT_PAGE_COUNT,
} from '@/lib/features/drafts/recoveredFiles';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { planSeparateDocuments } from '@/lib/features/drafts/separateDocuments';
import { deleteOrphanedFiles } from '@/lib/features/storage/deleteOrphanedFiles';
import { recordFileDeletions } from '@/lib/features/storage/fileDeletions';
import { selectSession } from '@/lib/store/draftSelectors';
import { commitDraft, discardOpenDraft, releaseDraft, storeDraft } from '@/lib/store/draftThunks';
import { addFiles, openNewDraft, runImport } from '@/lib/store/importThunks';
import { openRecoveredDraft, recoveryApi } from '@/lib/store/recoveryApi';
import { encodeFakeImage } from '@/test/fakes/fakeFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { registerCleanup } from '@/test/support/cleanups';
import { createImageFile, createLockedPdfFile, createPdfFile } from '@/test/support/drafts';
import { launchTestApp } from '@/test/support/launchTestApp';
import { expectNoOrphanedOrMissingFile, listStoredFiles } from '@/test/support/storeConsistency';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

let oldPhone;
let services;
let runtime;
let store;

beforeEach(async () => {
  oldPhone = await createTestDependencies();
});

async function saveFiles(files, source) {
  oldPhone.clock.advance(60_000);
  const { draft } = await importFiles(oldPhone, files, { source });
  await saveDraft(oldPhone, draft);
}

const saveScan = (widths) =>
  saveFiles(
    widths.map((width) => createImageFile(oldPhone, { width })),
    'camera',
  );

async function launchWithEmptyDatabase() {
  const { sqlDriver } = await createFakeServices();
  services = { ...oldPhone, sqlDriver };
  ({ runtime, store } = await launchTestApp(services));
  await deleteOrphanedFiles(runtime);
}

const getDraft = (draftId) => selectSession(store.getState(), draftId).draft;
const listWidths = ({ pages }) => pages.map((page) => page.sourceWidth);
const listSavedPages = () =>
  oldPhone.database.query('SELECT source_path AS sourcePath FROM pages ORDER BY order_index');
const listOfferedFiles = () => listRecoveredFiles(runtime, () => []);

async function importRecoveredDraft() {
  const draftId = await store.dispatch(openRecoveredDraft());
  await store.dispatch(runImport(draftId));
  return getDraft(draftId);
}

it('offers nothing while the library has every file', async () => {
  await saveScan([100]);
  await saveFiles([createPdfFile(oldPhone, 2)], 'files');

  expect(await listRecoveredFiles(oldPhone, () => [])).toEqual([]);
});

it('does not offer a file that was recorded for deletion', async () => {
  await oldPhone.fileStore.writeBytes('sources/a.jpg', encodeFakeImage());

  await oldPhone.database.runTransaction((transaction) =>
    recordFileDeletions(transaction, ['sources/a.jpg']),
  );

  expect(await listRecoveredFiles(oldPhone, () => [])).toEqual([]);
});

describe('after the database is lost', () => {
  it('recovers 50 scanned pages in their order', async () => {
    const widths = Array.from({ length: 50 }, (_, index) => 100 + index);
    await saveScan(widths.slice(0, 30));
    await saveScan(widths.slice(30));
    await launchWithEmptyDatabase();

    const draft = await importRecoveredDraft();

    expect(listWidths(draft)).toEqual(widths);
  });

  it('groups the scans by their former documents', async () => {
    await saveScan([100, 101]);
    await saveScan([200]);
    await launchWithEmptyDatabase();

    const plans = planSeparateDocuments(await importRecoveredDraft(), false);

    expect(plans.map(listWidths)).toEqual([[100, 101], [200]]);
  });

  it('recovers each page of a PDF once', async () => {
    await saveFiles([createPdfFile(oldPhone, 3)], 'files');
    await launchWithEmptyDatabase();

    const draft = await importRecoveredDraft();

    expect(draft.pages.map((page) => page.origin.pageIndex)).toEqual([0, 1, 2]);
    await expectNoOrphanedOrMissingFile({ ...oldPhone, ...runtime });
  });

  it('recovers the rendered pages of PDFs that were not kept', async () => {
    await saveFiles([createPdfFile(oldPhone, 2), createPdfFile(oldPhone, 1)], 'files');
    const savedPages = await listSavedPages();
    await launchWithEmptyDatabase();

    const draft = await importRecoveredDraft();

    expect(draft.pages).toMatchObject(savedPages);
  });

  it('orders the files of format version 1 by their modification time', async () => {
    for (const [name, width] of Object.entries({ a: 300, b: 100, c: 200 })) {
      await oldPhone.fileStore.writeBytes(`sources/${name}.jpg`, encodeFakeImage({ width }));
      fs.utimesSync(fileURLToPath(oldPhone.fileStore.getUri(`sources/${name}.jpg`)), width, width);
    }
    await launchWithEmptyDatabase();

    const draft = await importRecoveredDraft();

    expect(listWidths(draft)).toEqual([100, 200, 300]);
  });

  it('still offers the files that exceed one draft', async () => {
    for (let index = 0; index < 1100; index++) {
      await oldPhone.fileStore.writeBytes(`sources/${index}.jpg`, encodeFakeImage());
    }
    await launchWithEmptyDatabase();

    await store.dispatch(openRecoveredDraft());

    expect(await listOfferedFiles()).toHaveLength(1100 - RECOVERED_DRAFT_PAGE_COUNT);
  });

  it('leaves no file when the recovered draft is discarded', async () => {
    await saveFiles([createPdfFile(oldPhone, 3)], 'files');
    await launchWithEmptyDatabase();
    const draftId = await store.dispatch(openRecoveredDraft());

    await store.dispatch(discardOpenDraft(draftId));

    expect(listStoredFiles(oldPhone)).toEqual([]);
  });
});

describe('a recovered file that cannot be read', () => {
  const DAMAGED_PATH = 'sources/damaged.jpg';

  beforeEach(() => oldPhone.fileStore.writeBytes(DAMAGED_PATH, new Uint8Array([1, 2, 3])));

  it('is offered again after the other pages are saved', async () => {
    await saveScan([100]);
    await launchWithEmptyDatabase();
    const { id } = await importRecoveredDraft();

    await store.dispatch(commitDraft(id, saveDraft));

    expect(await listOfferedFiles()).toMatchObject([{ path: DAMAGED_PATH }]);
  });

  it('stays in its draft when Page Review closes', async () => {
    await launchWithEmptyDatabase();
    const { id } = await importRecoveredDraft();

    store.dispatch(releaseDraft(id));

    expect(getDraft(id).files).toMatchObject([{ path: DAMAGED_PATH }]);
  });

  it('is reported once, although a restart retries it', async () => {
    await launchWithEmptyDatabase();
    const { id } = await importRecoveredDraft();
    ({ store } = await launchTestApp(services));

    await store.dispatch(runImport(id));

    expect(getDraft(id).failures).toEqual([{ fileName: 'Recovered file 1', cause: 'damaged' }]);
  });

  it('is deleted by Discard', async () => {
    await launchWithEmptyDatabase();
    const { id } = await importRecoveredDraft();

    await store.dispatch(discardOpenDraft(id));

    expect(listStoredFiles(oldPhone)).toEqual([]);
  });
});

describe('a recovered PDF that is damaged', () => {
  beforeEach(async () => {
    await saveFiles([createPdfFile(oldPhone, 3)], 'files');
    const [{ path }] = await oldPhone.database.query('SELECT original_path AS path FROM documents');
    await oldPhone.fileStore.writeBytes(path, new Uint8Array([1, 2, 3]));
    await launchWithEmptyDatabase();
  });

  it('is replaced by its rendered pages', async () => {
    const draft = await importRecoveredDraft();

    expect(draft.pages).toMatchObject(await listSavedPages());
  });

  it('no longer counts those pages once they are saved', async () => {
    const { id } = await importRecoveredDraft();

    await store.dispatch(commitDraft(id, saveDraft));

    expect(await listOfferedFiles()).toMatchObject([{ estimatedPageCount: 1 }]);
  });
});

it('deletes an unreadable file that the user added to a recovered draft', async () => {
  await saveScan([100]);
  await launchWithEmptyDatabase();
  const { id } = await importRecoveredDraft();

  await store.dispatch(addFiles(id, [createLockedPdfFile(oldPhone)], 'files'));

  expect(await oldPhone.fileStore.list('sources')).toHaveLength(1);
});

it('offers the pages of a draft whose write was waiting during a recovery', async () => {
  ({ runtime, store } = await launchTestApp(oldPhone));
  registerCleanup(runtime.stopBackgroundWork);
  const draftId = store.dispatch(openNewDraft());
  await store.dispatch(addFiles(draftId, [createImageFile(oldPhone)], 'camera'));
  const { createReplacement } = oldPhone.databaseFiles;
  oldPhone.databaseFiles.createReplacement = () => {
    void store.dispatch(storeDraft(draftId));
    return createReplacement();
  };

  await runtime.recoverLibrary();

  expect(await listOfferedFiles()).toHaveLength(1);
});

describe('a restore after the database is lost', () => {
  let restoreBackup;

  beforeEach(async () => {
    await saveScan([100]);
    await saveFiles([createPdfFile(oldPhone, 2)], 'files');
    const backupBytes = await exportBackupBytes(oldPhone);
    await saveScan([200]);
    await launchWithEmptyDatabase();
    restoreBackup = () => restoreBackupBytes({ ...oldPhone, ...runtime }, backupBytes);
  });

  it('offers only the files that the backup lacks', async () => {
    const { initiate, select } = recoveryApi.endpoints.listRecoveredFiles;
    await store.dispatch(initiate());

    await restoreBackup();

    await waitUntil(() => select()(store.getState()).data.length < 3);
    expect(select()(store.getState()).data).toMatchObject([
      { path: expect.stringContaining('_scan_') },
    ]);
  });

  it('removes the restored files from an open recovered draft', async () => {
    const { id } = await importRecoveredDraft();

    await restoreBackup();

    await waitUntil(() => getDraft(id).pages.length < 4);
    expect(listWidths(getDraft(id))).toEqual([200]);
  });

  it('keeps the restored files when the recovered draft is discarded at once', async () => {
    const { id } = await importRecoveredDraft();
    await restoreBackup();

    await store.dispatch(discardOpenDraft(id));

    await deleteOrphanedFiles(runtime);
    await expectNoOrphanedOrMissingFile({ ...oldPhone, ...runtime });
  });
});
