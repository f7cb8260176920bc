import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { selectOpenDrafts, selectSession } from '@/lib/store/draftSelectors';
import { draftActions } from '@/lib/store/draftSlice';
import { discardOpenDraft, commitDraft, editDraft, openEditDraft } from '@/lib/store/draftThunks';
import { addFiles, cancelImport, openNewDraft } from '@/lib/store/importThunks';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createImageFile, createPdfFile, pausePdfRendering } from '@/test/support/drafts';
import { launchTestApp } from '@/test/support/launchTestApp';
import { seedDocument } from '@/test/support/seedDocument';
import { listStoredFiles } from '@/test/support/storeConsistency';
import { waitUntil } from '@/test/support/waitUntil';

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

async function deliverShares(...deliveries) {
  for (const files of deliveries) services.shareReceiver.emit(files);
  await waitUntil(() =>
    Object.values(store.getState().draft.sessions).every(
      (session) => session.batchCount === 0 && session.importStatus === 'idle',
    ),
  );
}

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

  it('opens a separate draft for a share while a sheet covers the current one', async () => {
    store.dispatch(draftActions.reviewFocused(await openPdfDraft(2)));
    store.dispatch(draftActions.shareDeferralStarted());

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([2, 1]);
  });

  it('adds a share to the new document that is on screen', async () => {
    store.dispatch(draftActions.reviewFocused(await openPdfDraft(2)));

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([3]);
  });

  it('opens a separate draft for a share during Edit Pages', async () => {
    const { document } = await seedDocument(runtime, { pages: [{}, {}] });
    store.dispatch(draftActions.reviewFocused(await store.dispatch(openEditDraft(document.id))));

    await deliverShares([createImageFile(services)]);

    expect(listPageCounts()).toEqual([2, 1]);
  });

  it('offers a share that was never opened after a restart', async () => {
    await deliverShares([createPdfFile(services, 2)]);

    ({ store } = await launchTestApp(services));

    expect(listPageCounts()).toEqual([2]);
  });
});

describe('drafts', () => {
  async function deleteFirstPageOnFullStorage(draftId) {
    const pageIds = [getSession(draftId).draft.pages[0].id];
    jest.spyOn(services.sqlDriver, 'run').mockRejectedValueOnce(STORAGE_FULL);
    await store.dispatch(editDraft(draftId, { type: 'delete', pageIds }));
  }

  it('marks an edit whose write failed as unstored', async () => {
    const draftId = await openPdfDraft(2);

    await deleteFirstPageOnFullStorage(draftId);

    expect(getSession(draftId).hasUnstoredEdit).toBe(true);
  });

  it('saves an edit whose write failed', async () => {
    const draftId = await openPdfDraft(2);
    await deleteFirstPageOnFullStorage(draftId);

    await store.dispatch(commitDraft(draftId, saveDraft));

    expect(await runtime.database.query('SELECT id FROM pages')).toHaveLength(1);
  });

  it('does not store a saved draft again after a concurrent edit', async () => {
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
    ({ store } = await launchTestApp(services));

    expect(listPageCounts()).toEqual([2]);
  });

  it('does not offer a draft whose pages were all deleted', async () => {
    const draftId = await openPdfDraft(1);
    const pageIds = [getSession(draftId).draft.pages[0].id];
    await store.dispatch(editDraft(draftId, { type: 'delete', pageIds }));

    ({ store } = await launchTestApp(services));

    await waitUntil(() => listStoredFiles(services).length === 0);
    expect(listPageCounts()).toEqual([]);
  });
});
