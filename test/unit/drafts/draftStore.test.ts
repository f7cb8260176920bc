import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { isImportPaused, selectOpenDrafts, selectSession } from '@/lib/store/draftSelectors';
import { draftActions } from '@/lib/store/draftSlice';
import { discardOpenDraft, commitDraft, editDraft, openEditDraft } from '@/lib/store/draftThunks';
import { addFiles, cancelImport, openNewDraft, runImport } from '@/lib/store/importThunks';
import { launchApp } from '@/lib/store/launchApp';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createImageFile, createPdfFile, pausePdfRendering } from '@/test/support/drafts';
import { seedDocument } from '@/test/support/seedDocument';
import { expectNoStrayOrMissingFile, listStoredFiles } from '@/test/support/storeConsistency';
import { waitUntil } from '@/test/support/waitUntil';

const STORAGE_FULL = new Error('ENOSPC: no space left on device');

let services;
let runtime;
let store;

beforeEach(async () => {
  services = await createFakeServices();
  ({ runtime, store } = await launchApp(services));
});

const getSession = (draftId) => selectSession(store.getState(), draftId);
const listPageCounts = () => selectOpenDrafts(store.getState()).map((draft) => draft.pages.length);

async function openPdfDraft(pageCount) {
  const draftId = store.dispatch(openNewDraft());
  await store.dispatch(addFiles(draftId, [createPdfFile(services, pageCount)], 'files'));
  return draftId;
}

/** Starts to import a 5-page PDF, and stops inside the rendering of its third page. */
async function startLongImport(draftId) {
  const rendering = pausePdfRendering(services, 2);
  const importing = store.dispatch(addFiles(draftId, [createPdfFile(services, 5)], 'files'));
  await rendering.paused;
  return function finishImport() {
    rendering.resume();
    return importing;
  };
}

async function deliverShares(...deliveries) {
  for (const files of deliveries) services.shareReceiver.emit(files);
  await waitUntil(() =>
    Object.values(store.getState().draft.sessions).every(
      (session) => session.batchCount === 0 && session.importStatus === 'idle',
    ),
  );
}

describe('a running import', () => {
  it('removes only the unfinished file on Cancel', async () => {
    const draftId = await openPdfDraft(1);
    const finishImport = await startLongImport(draftId);

    await store.dispatch(cancelImport(draftId));
    await finishImport();

    expect(getSession(draftId)).toMatchObject({ draft: { pages: [{}], failures: [] } });
    await expectNoStrayOrMissingFile({ ...services, ...runtime });
  });

  it('leaves nothing behind when its draft is discarded', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);

    await store.dispatch(discardOpenDraft(draftId));
    await finishImport();

    expect(listStoredFiles(services)).toEqual([]);
  });

  it('stops and leaves nothing behind after Delete All Data', async () => {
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

  it('pauses on full storage, and resumes at the missing page', async () => {
    const draftId = store.dispatch(openNewDraft());
    const finishImport = await startLongImport(draftId);
    jest.spyOn(services.fileStore, 'moveIn').mockRejectedValueOnce(STORAGE_FULL);
    await finishImport();
    expect(getSession(draftId).importStatus).toBe('storageFull');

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

  it('does not refuse a file because a database write failed', async () => {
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
])('a scan that meets full storage in %s.%s', (serviceName, methodName) => {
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

  it('gets its pages in order on Retry', async () => {
    const draftId = await scanOnFullStorage();

    await store.dispatch(runImport(draftId));

    const [storedDraft] = await listDrafts(runtime.database);
    expect(storedDraft.pages.map((page) => page.sourceWidth)).toEqual([100, 200, 300]);
    await expectNoStrayOrMissingFile({ ...services, ...runtime });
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

describe('shares', () => {
  it('imports a share that is delivered twice once, without a message', async () => {
    const files = [createPdfFile(services, 2)];

    await deliverShares(files, files);

    expect(Object.values(store.getState().draft.sessions)).toMatchObject([
      { draft: { pages: [{}, {}], failures: [] } },
    ]);
  });

  it('opens no draft for a share that is delivered again after Save', async () => {
    const files = [createPdfFile(services)];
    await deliverShares(files);
    await store.dispatch(commitDraft(store.getState().draft.sharedDraftId, saveDraft));

    await deliverShares(files);

    expect(listPageCounts()).toEqual([]);
  });

  it('imports the same file again right after its import was cancelled', async () => {
    const file = createPdfFile(services, 5);
    const bytes = fs.readFileSync(fileURLToPath(file.uri));
    const rendering = pausePdfRendering(services, 2);
    services.shareReceiver.emit([file]);
    await rendering.paused;
    await store.dispatch(cancelImport(store.getState().draft.sharedDraftId));

    fs.writeFileSync(fileURLToPath(file.uri), bytes);
    services.shareReceiver.emit([file]);
    rendering.resume();

    await waitUntil(() => listPageCounts()[0] === 5);
    expect(listPageCounts()).toEqual([5]);
  });

  it('keeps a share apart from the draft that a sheet covers', async () => {
    store.dispatch(draftActions.reviewFocused(await openPdfDraft(2)));
    store.dispatch(draftActions.shareHoldStarted());

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([2, 1]);
  });

  it('adds a share to the new document that is on screen', async () => {
    store.dispatch(draftActions.reviewFocused(await openPdfDraft(2)));

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([3]);
  });

  it('keeps a share apart from an Edit Pages draft', async () => {
    const { document } = await seedDocument(runtime, { pages: [{}, {}] });
    store.dispatch(draftActions.reviewFocused(await store.dispatch(openEditDraft(document.id))));

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([2, 1]);
  });

  it('offers a share that was never opened after a restart', async () => {
    await deliverShares([createPdfFile(services, 2)]);

    ({ store } = await launchApp(services));

    expect(listPageCounts()).toEqual([2]);
  });
});

describe('drafts', () => {
  it('saves an edit that could not be stored', async () => {
    const draftId = await openPdfDraft(2);
    const pageIds = [getSession(draftId).draft.pages[0].id];
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(STORAGE_FULL);
    await store.dispatch(editDraft(draftId, { type: 'delete', pageIds }));
    expect(getSession(draftId).hasUnstoredEdit).toBe(true);

    await store.dispatch(commitDraft(draftId, saveDraft));

    expect(await runtime.database.query('SELECT id FROM pages')).toHaveLength(1);
  });

  it('does not bring back a saved draft with a late edit', async () => {
    const draftId = await openPdfDraft(1);
    const edit = { type: 'rotate', pageIds: [getSession(draftId).draft.pages[0].id] };

    await Promise.all([
      store.dispatch(commitDraft(draftId, saveDraft)),
      store.dispatch(editDraft(draftId, edit)),
    ]);

    expect(await listDrafts(runtime.database)).toEqual([]);
  });

  it('opens the same draft when a document is edited again', async () => {
    const { document } = await seedDocument(runtime);
    const draftId = await store.dispatch(openEditDraft(document.id));

    expect(await store.dispatch(openEditDraft(document.id))).toBe(draftId);
  });

  it('adds pages to a document whose previous draft could not be discarded', async () => {
    const { document, pages } = await seedDocument(runtime);
    const discardedId = await store.dispatch(openEditDraft(document.id));
    await store.dispatch(editDraft(discardedId, { type: 'rotate', pageIds: [pages[0].id] }));
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(STORAGE_FULL);
    await store.dispatch(discardOpenDraft(discardedId));
    const draftId = await store.dispatch(openEditDraft(document.id));

    await store.dispatch(addFiles(draftId, [createImageFile(services)], 'camera'));

    expect(await listDrafts(runtime.database)).toMatchObject([{ id: draftId, pages: [{}, {}] }]);
  });

  it('deletes the draft and the added files of a deleted document', async () => {
    const { document } = await seedDocument(runtime);
    const draftId = await store.dispatch(openEditDraft(document.id));
    await store.dispatch(addFiles(draftId, [createImageFile(services)], 'files'));

    await deleteDocuments(runtime, [document.id]);

    await waitUntil(() => listStoredFiles(services).length === 0);
    expect(getSession(draftId)).toBeUndefined();
  });

  it('keeps the added pages of a document in Recently Deleted', async () => {
    const { document } = await seedDocument(runtime, { pages: [{}] });
    const draftId = await store.dispatch(openEditDraft(document.id));
    await store.dispatch(addFiles(draftId, [createImageFile(services)], 'camera'));

    await runtime.database.runTransaction((transaction) =>
      moveToTrash(transaction, [document.id], 0),
    );
    runtime.events.emit('documentsChanged', { documentIds: [document.id] });
    ({ store } = await launchApp(services));

    expect(listPageCounts()).toEqual([2]);
  });

  it('does not offer a draft whose pages were all deleted', async () => {
    const draftId = await openPdfDraft(1);
    const pageIds = [getSession(draftId).draft.pages[0].id];
    await store.dispatch(editDraft(draftId, { type: 'delete', pageIds }));

    ({ store } = await launchApp(services));

    await waitUntil(() => listStoredFiles(services).length === 0);
    expect(listPageCounts()).toEqual([]);
  });
});
