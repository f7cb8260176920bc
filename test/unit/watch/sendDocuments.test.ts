import { sendDocuments } from '@/lib/features/watch/sendDocuments';
import { seedDocument } from '@/test/support/seedDocument';
import { setUpWatchSync } from '@/test/support/watchSync';

const LONG_PAGES = Array(6).fill({});

async function setUpSendDocuments(documentOptions = {}) {
  const context = await setUpWatchSync(documentOptions);
  const { database, watchSync, documentId } = context;
  return {
    ...context,
    async listOutcomes(documentIds = [documentId]) {
      const results = await sendDocuments({ database, watchSync }, documentIds, 'standard');
      return results.map(({ outcome }) => outcome);
    },
  };
}

it.each([
  ['queued', 'a short document', {}, true],
  ['awaitingCodes', 'a short document that is being read', { isRecognized: false }, true],
  ['needsSelection', 'a long document without a ticket', { pages: LONG_PAGES }, false],
  [
    'stillScanning',
    'a long one that is being read',
    { pages: LONG_PAGES, isRecognized: false },
    false,
  ],
  [
    'itemOverBudget',
    'five very long pages',
    { pages: Array(5).fill({ sourceHeight: 30_000 }) },
    false,
  ],
])('reports %s for %s', async (expectedOutcome, _name, documentOptions, hasItem) => {
  const { listOutcomes, getItem } = await setUpSendDocuments(documentOptions);

  const outcomes = await listOutcomes();

  expect([outcomes, (await getItem()) !== null]).toEqual([[expectedOutcome], hasItem]);
});

it('starts the transfers only after the last document is queued', async () => {
  const { database, dependencies, documentId, listOutcomes, watchLink, watchSync } =
    await setUpSendDocuments();
  const { document: otherDocument } = await seedDocument(dependencies);
  const itemCountsAtTransfer = [];
  watchLink.transferFile.mockImplementation(async () => {
    itemCountsAtTransfer.push((await database.query('SELECT 1 FROM watch_items')).length);
  });

  await listOutcomes([documentId, otherDocument.id]);
  await watchSync.waitUntilIdle();

  expect(itemCountsAtTransfer).toEqual([2, 2]);
});

it('reports all documents in the first change event', async () => {
  const { dependencies, documentId, listOutcomes } = await setUpSendDocuments();
  const { document: otherDocument } = await seedDocument(dependencies);
  const handleChange = jest.fn();
  dependencies.events.on('watchItemsChanged', handleChange);

  await listOutcomes([documentId, otherDocument.id]);

  expect(handleChange.mock.calls[0][0].documentIds.sort()).toEqual(
    [documentId, otherDocument.id].sort(),
  );
});

it('sends the default selection', async () => {
  const { listOutcomes, getItem, pages } = await setUpSendDocuments({ notes: 'PIN 1234' });

  await listOutcomes();

  expect(await getItem()).toMatchObject({
    pageIds: [pages[0].id],
    includeText: true,
    includeNotes: false,
  });
});

it('keeps the selection of a document that has an item', async () => {
  const { listOutcomes, sendDocument, getItem } = await setUpSendDocuments();
  await sendDocument({ pageIds: [], isPinned: true });

  const outcomes = await listOutcomes();

  expect(outcomes).toEqual(['hasItem']);
  expect(await getItem()).toMatchObject({ pageIds: [], isPinned: true });
});

it('counts the earlier documents of the call in the budget', async () => {
  const { listOutcomes, sendDocument, dependencies, database, watchLink } =
    await setUpSendDocuments();
  watchLink.setState({ isPaired: false });
  await sendDocument();
  await database.query('UPDATE watch_items SET payload_bytes = 24900000');
  const seeded = [await seedDocument(dependencies), await seedDocument(dependencies)];

  const outcomes = await listOutcomes(seeded.map(({ document }) => document.id));

  expect(outcomes).toEqual(['queued', 'totalOverBudget']);
});

it('has no result for a deleted document', async () => {
  const { listOutcomes } = await setUpSendDocuments();

  expect(await listOutcomes(['deleted'])).toEqual([]);
});
