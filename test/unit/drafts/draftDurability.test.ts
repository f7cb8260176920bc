import { listDrafts } from '@/lib/features/drafts/draftRows';
import { listRecoveredFiles } from '@/lib/features/drafts/recoveredFiles';
import { getUnstoredWork, selectOpenDrafts, selectSession } from '@/lib/store/draftSelectors';
import {
  discardOpenDraft,
  editDraft,
  openEditDraft,
  releaseDraft,
  STORE_RETRY_DELAY_MS,
} from '@/lib/store/draftThunks';
import { addFiles, openNewDraft, runImport } from '@/lib/store/importThunks';
import { openRecoveredDraft } from '@/lib/store/recoveryApi';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createImageFile, createLockedPdfFile } from '@/test/support/drafts';
import { launchTestApp } from '@/test/support/launchTestApp';
import { seedDocument } from '@/test/support/seedDocument';
import { listStoredFiles } from '@/test/support/storeConsistency';
import { waitUntil } from '@/test/support/waitUntil';

const STORAGE_FULL = new Error('ENOSPC: no space left on device');
const INFO = { title: 'Lease', notes: 'Signed', categoryId: null, isFavorite: false };

let services;
let runtime;
let store;

async function restartApp() {
  ({ runtime, store } = await launchTestApp(services));
}

beforeEach(async () => {
  services = await createFakeServices();
  await restartApp();
});

const getSession = (draftId) => selectSession(store.getState(), draftId);
const listOpenDrafts = () => selectOpenDrafts(store.getState());
const listWidths = (draft) => draft.pages.map((page) => page.sourceWidth);

/** Makes writes fail with `STORAGE_FULL`. Returns the function that restores them. */
function fillStorage() {
  const writes = [
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValue(STORAGE_FULL),
    jest.spyOn(services.imageProcessor, 'transformImage').mockRejectedValue(STORAGE_FULL),
  ];
  return () => writes.forEach((write) => write.mockRestore());
}

async function scanPages(widths = [100, 200, 300]) {
  const draftId = store.dispatch(openNewDraft());
  const files = widths.map((width) => createImageFile(services, { width }));
  await store.dispatch(addFiles(draftId, files, 'camera'));
  return draftId;
}

/** Fires the timer of the next `storeDraft` retry of `draftId`, and waits until it has settled. */
async function waitForRetry(draftId) {
  const schedule = jest.spyOn(services.clock, 'schedule');
  schedule.mockClear();
  services.clock.advance(STORE_RETRY_DELAY_MS);
  // A retry that fails schedules the next one.
  const isRetryScheduled = () =>
    schedule.mock.calls.some(([, delayMs]) => delayMs === STORE_RETRY_DELAY_MS);
  await waitUntil(() => !getSession(draftId).hasUnstoredEdit || isRetryScheduled());
}

async function deleteFirstPageOfDocument() {
  const { document, pages } = await seedDocument(runtime, { pages: [{}, {}] });
  const draftId = await store.dispatch(openEditDraft(document.id));
  await store.dispatch(editDraft(draftId, { type: 'delete', pageIds: [pages[0].id] }));
  return draftId;
}

describe('a scan on full storage', () => {
  it('is a draft after a restart, if storage was freed before it', async () => {
    const freeSpace = fillStorage();
    const draftId = await scanPages();
    freeSpace();
    await waitForRetry(draftId);

    await restartApp();
    await store.dispatch(runImport(draftId));

    expect(listWidths(getSession(draftId).draft)).toEqual([100, 200, 300]);
  });

  it('is recovered after a restart, if the draft was never written', async () => {
    const freeSpace = fillStorage();
    await scanPages();
    freeSpace();

    await restartApp();
    const draftId = await store.dispatch(openRecoveredDraft());
    await store.dispatch(runImport(draftId));

    expect(listWidths(getSession(draftId).draft)).toEqual([100, 200, 300]);
  });

  it('is not offered as recovered while its draft is open', async () => {
    fillStorage();

    await scanPages();

    expect(await listRecoveredFiles(runtime, listOpenDrafts)).toEqual([]);
  });

  it('counts as unstored if its files could not be moved', async () => {
    jest.spyOn(services.fileStore, 'moveIn').mockRejectedValue(STORAGE_FULL);

    const draftId = await scanPages();

    expect(getUnstoredWork(getSession(draftId))).toBe('files');
  });
});

describe('a failed draft write', () => {
  it('is repeated until storage is freed', async () => {
    const draftId = await scanPages();
    const freeSpace = fillStorage();
    await store.dispatch(editDraft(draftId, { type: 'setInfo', info: INFO }));
    await waitForRetry(draftId);

    freeSpace();
    await waitForRetry(draftId);

    expect(await listDrafts(runtime.database)).toMatchObject([{ info: INFO }]);
    expect(getUnstoredWork(getSession(draftId))).toBeNull();
  });

  it('is logged once', async () => {
    const draftId = await scanPages();
    fillStorage();

    await store.dispatch(editDraft(draftId, { type: 'setInfo', info: INFO }));
    await waitForRetry(draftId);

    const operations = services.logger.write.mock.calls.map(([entry]) => entry.operation);
    expect(operations).toEqual(['storeDraft']);
  });
});

describe('on full storage', () => {
  it('does not reopen a discarded edit after a restart', async () => {
    const draftId = await deleteFirstPageOfDocument();
    fillStorage();

    await store.dispatch(discardOpenDraft(draftId));
    await restartApp();

    expect(listOpenDrafts()).toEqual([]);
  });

  it('does not reopen an undone edit after a restart', async () => {
    const draftId = await deleteFirstPageOfDocument();
    fillStorage();

    await store.dispatch(editDraft(draftId, { type: 'undoDelete' }));
    store.dispatch(releaseDraft(draftId));
    await waitUntil(() => listStoredFiles(services).some((name) => name.includes(draftId)));
    await restartApp();

    expect(listOpenDrafts()).toEqual([]);
  });

  it('deletes the files of a discarded draft at the next launch with free storage', async () => {
    const draftId = await scanPages();
    const freeSpace = fillStorage();
    await store.dispatch(discardOpenDraft(draftId));

    freeSpace();
    await restartApp();

    await waitUntil(() => listStoredFiles(services).length === 0);
    expect(await listDrafts(runtime.database)).toEqual([]);
  });

  it('keeps the draft open if nothing can record its discard', async () => {
    const draftId = await scanPages();
    fillStorage();
    jest.spyOn(services.fileStore, 'writeBytes').mockRejectedValue(STORAGE_FULL);

    const discardPromise = store.dispatch(discardOpenDraft(draftId));

    await expect(discardPromise).rejects.toBe(STORAGE_FULL);
    expect(listOpenDrafts().map(listWidths)).toEqual([[100, 200, 300]]);
  });
});

describe('a kill while picked photos are moved', () => {
  async function killAfterTwoMoves() {
    const { moveIn } = services.fileStore;
    const move = jest.spyOn(services.fileStore, 'moveIn');
    move.mockImplementationOnce(moveIn).mockImplementationOnce(moveIn);
    move.mockRejectedValue(new Error('The process was killed'));
    const draftId = await scanPages([100, 200, 300, 400]);
    move.mockRestore();
    await restartApp();
    return draftId;
  }

  it('leaves a draft that imports every photo', async () => {
    const draftId = await killAfterTwoMoves();

    await store.dispatch(runImport(draftId));

    expect(listWidths(getSession(draftId).draft)).toEqual([100, 200, 300, 400]);
  });

  it('reports each photo whose temporary copy the system has deleted', async () => {
    const draftId = await killAfterTwoMoves();
    await services.fileStore.clearExternalCopies();

    await store.dispatch(runImport(draftId));

    const { draft } = getSession(draftId);
    expect(listWidths(draft)).toEqual([100, 200]);
    expect(draft.failures).toEqual(Array(2).fill({ fileName: 'photo.jpg', cause: 'expired' }));
  });
});

describe('a restart', () => {
  it('keeps the choice to save separate documents', async () => {
    const draftId = await scanPages();
    const saveMode = { isSeparate: true, usesFileNames: true };
    await store.dispatch(editDraft(draftId, { type: 'setSaveMode', saveMode }));

    await restartApp();

    expect(listOpenDrafts()).toMatchObject([{ saveMode }]);
  });

  it('keeps the skipped files that were not dismissed', async () => {
    const draftId = await scanPages();
    const files = ['a.pdf', 'b.pdf'].map((name) => createLockedPdfFile(services, name));
    await store.dispatch(addFiles(draftId, files, 'files'));
    await store.dispatch(editDraft(draftId, { type: 'dismissFailure', failureIndex: 0 }));

    await restartApp();

    expect(listOpenDrafts()[0].failures).toEqual([{ fileName: 'b.pdf', cause: 'password' }]);
  });
});
