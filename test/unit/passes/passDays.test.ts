import { listCodeEntries } from '@/lib/features/passes/codeEntries';
import { readDocumentCodes } from '@/lib/features/passes/documentCodes';
import { encodeWatchCodes } from '@/lib/features/watch/watchCodes';
import { createTicketPage, layOutPage } from '@/test/support/passPages';
import { readPassContent } from '@/test/support/readPassContent';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { buildPass } from '@/test/support/walletFiles';

const FESTIVAL_DAYS = ['2027-01-15', '2027-01-16', '2027-01-17'];

async function readCodes(...pages) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages });
  return readDocumentCodes(dependencies.database, document.id);
}

function createFestivalPage(dateText = '15 - 17 January 2027') {
  return { ...layOutPage('General admission', dateText), codes: [{ format: 'qr', value: 'F-1' }] };
}

describe('a printed ticket', () => {
  it.each([
    '15 Jan 2027 - 17 Jan 2027',
    'Event date: 15 Jan – 17 Jan 2027',
    'Event date: 15 - 17 January 2027',
    'Winter Jazz 15–17 January 2027',
    'January 15-17, 2027',
    'Valid from 15/01/2027 to 17/01/2027',
    '15.–17. Januar 2027',
    '15.-17.01.2027',
    'Du 15 au 17 janvier 2027',
    'Del 15 al 17 de enero de 2027',
  ])('has each day of %s', async (dateText) => {
    const { passDates } = await readCodes(createFestivalPage(dateText));

    expect(passDates).toEqual(FESTIVAL_DAYS);
  });

  it.each([
    ['the number of a hall', 'Hall 12 - 15 January 2027'],
    ['a time', 'Doors 19:10 - 15 January 2027'],
    ['the end of a season', '15 Jan 2027 - 30 Jun 2027'],
  ])('has no day for %s', async (_name, dateText) => {
    const { passDates } = await readCodes(createFestivalPage(dateText));

    expect(passDates).toEqual(['2027-01-15']);
  });

  it('precedes a later ticket until its last day', async () => {
    const { rankedCodes } = await readCodes(createTicketPage('20 Jan 2027'), createFestivalPage());

    const entries = listCodeEntries(rankedCodes, '2027-01-17');

    expect(entries.map(({ pass }) => pass.date)).toEqual(['2027-01-15', '2027-01-20']);
  });

  it('has a pass for each day on the watch', async () => {
    const { rankedCodes } = await readCodes(createFestivalPage());

    const [watchCode] = await encodeWatchCodes(rankedCodes, 'Festival');

    expect(watchCode.passes.map(({ date }) => date)).toEqual(FESTIVAL_DAYS);
  });
});

describe('the endDate of a Wallet ticket', () => {
  const startDate = '2027-01-15T18:00+01:00';
  const createSemantics = (eventEndDate) => ({
    semantics: { eventStartDate: startDate, eventEndDate },
  });

  it.each([
    ['the day of eventEndDate', createSemantics('2027-01-17T23:00+01:00'), '2027-01-17'],
    [
      'the end of relevantDates',
      { relevantDates: [{ startDate, endDate: '2027-01-17T23:00+01:00' }] },
      '2027-01-17',
    ],
    [
      'undefined for an end in the first night',
      createSemantics('2027-01-16T02:00+01:00'),
      undefined,
    ],
    ['undefined for a season', createSemantics('2027-06-30T23:00+02:00'), undefined],
  ])('is %s', async (_name, fields, expectedDate) => {
    const { pass } = await readPassContent(buildPass('eventTicket', {}, fields));

    expect(pass.endDate).toBe(expectedDate);
  });
});
