import { listDrafts } from '@/lib/features/drafts/draftRows';
import { isImportPaused, selectOpenDrafts, selectSession } from '@/lib/store/draftSelectors';
import { discardOpenDraft, editDraft } from '@/lib/store/draftThunks';
import { addFiles, cancelImport, openNewDraft, runImport } from '@/lib/store/importThunks';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createImageFile, createPdfFile, pausePdfRendering } from '@/test/support/drafts';
import { launchTestApp } from '@/test/support/launchTestApp';
import { expectNoOrphanedOrMissingFile, listStoredFiles } from '@/test/support/storeConsistency';

const STORAGE_FULL = new Error('ENOSPC: no space left on device');

let services;
let runtime;
let store;

beforeEach(async () => {
  services = await createFakeServices();
  ({ runtime, store } = await launchTestApp(services));
});

const getSession = (draftId) => selectSession(store.getState(), draftId);
const listPageCounts = () => selectOpenDrafts(store.getState()).map((draft) => draft.pages.length);

async function openPdfDraft(pageCount) {
  const draftId = store.dispatch(openNewDraft());
  await store.dispatch(addFiles(draftId, [createPdfFile(services, pageCount)], 'files'));
  return draftId;
}

/** Starts importing a 5-page PDF into `draftId`, and pauses while its third page renders. */
async function startLongImport(draftId) {
  const rendering = pausePdfRendering(services, 2);
  const importPromise = store.dispatch(addFiles(draftId, [createPdfFile(services, 5)], 'files'));
  await rendering.paused;
  return function finishImport() {
    rendering.resume();
    return importPromise;
  };
}

describe('a running import', () => {
  it('removes only the unfinished file on Cancel', async () => {
    const draftId = await openPdfDraft(1);
    const finishImport = await startLongImport(draftId);

    await store.dispatch(cancelImport(draftId));
    await finishImport();

    expect(getSession(draftId)).toMatchObject({ draft: { pages: [{}], failures: [] } });
    await expectNoOrphanedOrMissingFile({ ...services, ...runtime });
  });

  it('leaves no file when its draft is discarded', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);

    await store.dispatch(discardOpenDraft(draftId));
    await finishImport();

    expect(listStoredFiles(services)).toEqual([]);
  });

  it('stops and leaves no draft or file after Delete All Data', async () => {
    const finishImport = await startLongImport(store.dispatch(openNewDraft()));

    await runtime.deleteAllData();
    await finishImport();
    await runtime.stopBackgroundWork();

    expect(listPageCounts()).toEqual([]);
    expect(listStoredFiles(services)).toEqual([]);
  });

  it('stores the edits that are made meanwhile', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    const pageId = getSession(draftId).draft.pages[1].id;

    await store.dispatch(editDraft(draftId, { type: 'move', pageId, toIndex: 0 }));
    await finishImport();

    const [storedDraft] = await listDrafts(runtime.database);
    expect(storedDraft.pages.map((page) => page.origin.pageIndex)).toEqual([1, 0, 2, 3, 4]);
  });

  it('pauses on full storage', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    jest.spyOn(services.fileStore, 'moveIn').mockRejectedValueOnce(STORAGE_FULL);

    await finishImport();

    expect(getSession(draftId).importStatus).toBe('storageFull');
  });

  it('resumes at the first missing page after full storage', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    jest.spyOn(services.fileStore, 'moveIn').mockRejectedValueOnce(STORAGE_FULL);
    await finishImport();

    await store.dispatch(runImport(draftId));

    expect(listPageCounts()).toEqual([5]);
  });

  it('does not report another database failure as full storage', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(new Error('disk I/O error'));

    await finishImport();

    expect(getSession(draftId).importStatus).toBe('failed');
    expect(services.logger.write).toHaveBeenCalledWith(
      expect.objectContaining({ operation: 'importPendingFiles' }),
    );
  });

  it('keeps the order when files are added meanwhile', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);

    await store.dispatch(addFiles(draftId, [createImageFile(services)], 'files'));
    await finishImport();

    const { pages } = getSession(draftId).draft;
    expect(pages.map((page) => page.origin.pageIndex)).toEqual([0, 1, 2, 3, 4, 0]);
  });

  it('keeps a file pending after a failed database write', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(new Error('disk I/O error'));
    await finishImport();

    await store.dispatch(runImport(draftId));

    expect(listPageCounts()).toEqual([5]);
  });
});

describe.each([
  ['fileStore', 'moveIn'],
  ['imageProcessor', 'transformImage'],
  ['sqlDriver', 'run'],
])('a scan with full storage in %s.%s', (serviceName, methodName) => {
  async function scanOnFullStorage() {
    const draftId = store.dispatch(openNewDraft());
    const files = [100, 200, 300].map((width) => createImageFile(services, { width }));
    const write = jest.spyOn(services[serviceName], methodName).mockRejectedValue(STORAGE_FULL);
    await store.dispatch(addFiles(draftId, files, 'camera'));
    write.mockRestore();
    return draftId;
  }

  it('is paused', async () => {
    const draftId = await scanOnFullStorage();

    expect(isImportPaused(getSession(draftId))).toBe(true);
  });

  it('imports its pages in order on Retry', async () => {
    const draftId = await scanOnFullStorage();

    await store.dispatch(runImport(draftId));

    const [storedDraft] = await listDrafts(runtime.database);
    expect(storedDraft.pages.map((page) => page.sourceWidth)).toEqual([100, 200, 300]);
    await expectNoOrphanedOrMissingFile({ ...services, ...runtime });
  });

  it.each([
    ['Cancel', cancelImport],
    ['Discard', discardOpenDraft],
  ])('leaves no file after %s', async (_name, createThunk) => {
    const draftId = await scanOnFullStorage();

    await store.dispatch(createThunk(draftId));

    expect(listStoredFiles(services)).toEqual([]);
  });
});
