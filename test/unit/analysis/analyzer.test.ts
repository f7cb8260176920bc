import { analyzeQueuedDocuments, createAnalyzer } from '@/lib/features/analysis/analyzer';
import { setDate } from '@/lib/features/details/updateDetails';
import { getDetails } from '@/lib/features/details/detailRows';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { seedDetails } from '@/test/support/details';
import { storeEdits } from '@/test/support/drafts';
import { registerCleanup } from '@/test/support/cleanups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

const runAnalyzer = () => analyzeQueuedDocuments(dependencies, async () => true);

async function listQueuedIds() {
  const rows = await dependencies.database.query('SELECT * FROM unanalyzed_documents');
  return rows.map((row) => row.document_id);
}

async function deletePage(documentId, pageId) {
  const draft = await createEditDraft(dependencies, documentId);
  const edit = { type: 'delete', pageIds: [pageId] };
  await savePageEdits(dependencies, await storeEdits(dependencies, draft, [edit]));
}

it('emits detailsChanged for every saved document, across several batches', async () => {
  const expectedIds = [];
  for (let index = 0; index < 45; index++) {
    expectedIds.push((await seedDocument(dependencies)).document.id);
  }
  const emittedIds = [];
  dependencies.events.on('detailsChanged', ({ documentIds }) => emittedIds.push(...documentIds));

  await runAnalyzer();

  expect(emittedIds).toEqual(expectedIds.reverse());
});

it('leaves a document queued while its pages are being recognized', async () => {
  const { document } = await seedDocument(dependencies, { isRecognized: false });

  await runAnalyzer();

  expect(await listQueuedIds()).toEqual([document.id]);
});

it('analyzes a document again when its date is set', async () => {
  const { document } = await seedDocument(dependencies);
  const analyzer = createAnalyzer(dependencies);
  registerCleanup(analyzer.stop);
  await analyzer.start();
  await analyzer.waitUntilIdle();

  await setDate(dependencies, document.id, '2026-03-21');
  await analyzer.waitUntilIdle();

  expect(await listQueuedIds()).toEqual([]);
});

it('queues a document again when a page is deleted', async () => {
  const { document, pages } = await seedDocument(dependencies, { pages: [{}, {}] });
  await runAnalyzer();

  await deletePage(document.id, pages[1].id);

  expect(await listQueuedIds()).toEqual([document.id]);
});

it('clears the read values, and no manual one, in the transaction that deletes a page', async () => {
  const { document, pages } = await seedDocument(dependencies, { pages: [{}, {}] });
  const expiry = { date: '2028-03-21', wording: 'Warranty 24 months' };
  await seedDetails(dependencies, document.id, { date: '2026-03-21', isDateManual: true, expiry });

  await deletePage(document.id, pages[1].id);

  expect(await getDetails(dependencies.database, document.id)).toMatchObject({
    date: '2026-03-21',
    expiry: null,
  });
});

it('removes a permanently deleted document from the queue', async () => {
  const { document } = await seedDocument(dependencies);

  await deleteDocuments(dependencies, [document.id]);

  expect(await listQueuedIds()).toEqual([]);
});

it('continues with the next document after one whose analysis throws', async () => {
  await seedDocument(dependencies);
  const { pages } = await seedDocument(dependencies, {
    pages: [{ codes: [{ format: 'qr', value: 'A' }] }],
  });
  await dependencies.sqlDriver.run(`UPDATE codes SET value_json = '{' WHERE page_id = ?`, [
    pages[0].id,
  ]);

  await runAnalyzer();

  expect(await listQueuedIds()).toEqual([]);
});
