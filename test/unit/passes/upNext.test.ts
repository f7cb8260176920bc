import { analyzeQueuedDocuments } from '@/lib/features/analysis/analyzer';
import { getDetails } from '@/lib/features/details/detailRows';
import { setDate } from '@/lib/features/details/updateDetails';
import { listUpNext } from '@/lib/features/passes/upNext';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { createBoardingPage, createTicketPage, createWalletPage } from '@/test/support/passPages';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const TODAY = '2027-01-10';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function analyzeDocuments() {
  return analyzeQueuedDocuments(dependencies, async () => true);
}

async function addDocument(...pages) {
  const { document } = await seedDocument(dependencies, { pages });
  await analyzeDocuments();
  return document.id;
}

async function setManualDate(documentId, date) {
  await setDate(dependencies, documentId, date);
  await analyzeDocuments();
}

async function listDates(today = TODAY) {
  const groups = await listUpNext(dependencies.database, today);
  return groups.map(([{ pass }]) => pass.date);
}

it.each([
  ['2027-01-03', []],
  ['2027-01-04', ['2027-01-11']],
  ['2027-01-11', ['2027-01-11']],
  ['2027-01-12', []],
])('lists a flight of 11 January from a week before to its day: %s', async (today, dates) => {
  await addDocument(createBoardingPage());

  expect(await listDates(today)).toEqual(dates);
});

it.each([
  ['2027-01-11', ['2027-01-09']],
  ['2027-01-12', []],
])('lists a ticket for 9 to 11 January until its last day: %s', async (today, dates) => {
  await addDocument(createWalletPage({ date: '2027-01-09', endDate: '2027-01-11' }));

  expect(await listDates(today)).toEqual(dates);
});

it('orders a ticket that has started by its time today', async () => {
  await addDocument(createWalletPage({ date: '2027-01-09', endDate: '2027-01-11', time: '18:00' }));
  await addDocument(createBoardingPage());

  expect(await listDates('2027-01-11')).toEqual(['2027-01-11', '2027-01-09']);
});

it('lists the soonest first, by day and then by time', async () => {
  await addDocument(createTicketPage('16 Jan 2027', 'A'));
  await addDocument(createTicketPage('11 Jan 2027', 'B'));
  await addDocument(createBoardingPage());

  const groups = await listUpNext(dependencies.database, TODAY);

  expect(groups.map(([{ pass }]) => `${pass.date} ${pass.time}`)).toEqual([
    '2027-01-11 09:25',
    '2027-01-11 19:30',
    '2027-01-16 19:30',
  ]);
});

it('has one group for the passes of one flight, from any document', async () => {
  await addDocument(createBoardingPage(), createBoardingPage({ name: 'RIVERA/SAM' }));
  await addDocument(createWalletPage());

  const groups = await listUpNext(dependencies.database, TODAY);

  expect(groups.map((group) => group.map(({ pass }) => pass.passenger))).toEqual([
    ['Alex Rivera', 'Sam Rivera', 'Noa Rivera'],
  ]);
});

it('lists a pass that was imported twice once', async () => {
  await addDocument(createBoardingPage());
  await addDocument(createBoardingPage());

  expect((await listUpNext(dependencies.database, TODAY)).flat()).toHaveLength(1);
});

it('lists the return flight in its own week', async () => {
  await addDocument(createBoardingPage({ legs: [{}, { number: '0483', date: '2027-01-20' }] }));

  expect(await listDates('2027-01-15')).toEqual(['2027-01-20']);
});

it('excludes a document in Recently Deleted', async () => {
  const documentId = await addDocument(createBoardingPage());

  await trashDocuments(dependencies, [documentId]);

  expect(await listDates()).toEqual([]);
});

it('keeps no date of a removed page, even before the next analysis', async () => {
  await addDocument(createBoardingPage(), {});

  await dependencies.database.runTransaction((transaction) =>
    transaction.run('DELETE FROM pages WHERE order_index = 0', []),
  );

  expect(await dependencies.database.query('SELECT * FROM pass_dates')).toEqual([]);
});

it('makes the date of the pass the date of its document', async () => {
  const documentId = await addDocument(createBoardingPage());

  expect(await getDetails(dependencies.database, documentId)).toMatchObject({
    date: '2027-01-11',
    isDateManual: false,
  });
});

it.each([
  ['a ticket', createTicketPage('20 Mar 2027')],
  ['a boarding pass', createBoardingPage()],
  ['a card', { text: 'Portside Gym', codes: [{ format: 'qr', value: 'G-1' }] }],
])('uses the manual date of %s', async (_name, page) => {
  const documentId = await addDocument(page);

  await setManualDate(documentId, '2027-01-13');

  expect(await listDates()).toEqual(['2027-01-13']);
});

it('excludes a ticket whose date was cleared', async () => {
  const documentId = await addDocument(createTicketPage());

  await setManualDate(documentId, null);

  expect(await listDates()).toEqual([]);
});
