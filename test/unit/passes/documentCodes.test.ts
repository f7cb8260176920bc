import { listCodeEntries } from '@/lib/features/passes/codeEntries';
import { readDocumentCodes } from '@/lib/features/passes/documentCodes';
import {
  createBoardingCode,
  createBoardingPage,
  createTicketPage,
  createWalletPage,
  layOutPage,
} from '@/test/support/passPages';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const ADVERT_CODE = { format: 'qr', value: 'https://example.com/app' };
const BARCODE = { format: 'code128', value: '20481146' };
const RETURN_LEG = { from: 'AMS', to: 'LIS', number: '0483', date: '2027-01-18' };
const PROSE = 'The tenant keeps the rooms clean and reports any damage to the owner. '.repeat(4);

async function readCodes(pages, fields = {}) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages, ...fields });
  return readDocumentCodes(dependencies.database, document.id);
}

function createPage(rows, codes = [BARCODE]) {
  return { ...layOutPage(...rows), codes };
}

describe('the order of codes', () => {
  it('is a pass, a matrix code, a linear code and a link', async () => {
    const codes = [
      ADVERT_CODE,
      BARCODE,
      { format: 'datamatrix', value: 'A' },
      createBoardingCode(),
    ];

    const { rankedCodes } = await readCodes([{ codes }]);

    expect(rankedCodes.map(({ code }) => code.format)).toEqual([
      'aztec',
      'datamatrix',
      'code128',
      'qr',
    ]);
  });

  it('has the outbound flight before the return', async () => {
    const pages = [createBoardingPage({ legs: [RETURN_LEG] }), createBoardingPage()];

    const { rankedCodes } = await readCodes(pages);

    expect(rankedCodes.map(({ passes }) => passes[0].heading)).toEqual(['NW 482', 'NW 483']);
  });

  it.each([
    ['2027-01-11', ['NW 482 Alex', 'NW 482 Sam', 'NW 483 Alex', 'NW 483 Sam']],
    ['2027-01-12', ['NW 483 Alex', 'NW 483 Sam', 'NW 482 Alex', 'NW 482 Sam']],
  ])('has the passengers of the next flight first on %s', async (today, expectedNames) => {
    const legs = [{}, RETURN_LEG];
    const pages = ['/ALEX', '/SAM'].map((name) => createBoardingPage({ name, legs }));
    const { rankedCodes } = await readCodes(pages);

    const entries = listCodeEntries(rankedCodes, today);

    expect(entries.map(({ pass }) => `${pass.heading} ${pass.passenger}`)).toEqual(expectedNames);
  });
});

describe('the year of a flight', () => {
  const lastYear = Date.UTC(2026, 0, 9);

  it.each(['11 Jan 2026', '11/01/2026', '11JAN26'])('is that of the printed %s', async (date) => {
    const { passDates } = await readCodes([createPage([date], [createBoardingCode()])]);

    expect(passDates).toEqual(['2026-01-11']);
  });

  it.each([
    ['Booked 3 Dec 2025', '2026-01-11'],
    ['Printed: 09/01/2026', '2027-01-11'],
    ['Printed: 9 Jan 2026 18:02', '2026-01-11'],
    ['Booked 3 Mar 2026', '2027-01-11'],
    ['Passport issued 3 Dec 2020', '2027-01-11'],
  ])('on a page with "%s" gives %s', async (row, expectedDate) => {
    const { passDates } = await readCodes([createPage([row], [createBoardingCode()])]);

    expect(passDates).toEqual([expectedDate]);
  });

  it('is not the row of a seat after the day', async () => {
    const { passDates } = await readCodes([createPage(['11JAN 23A'], [createBoardingCode()])]);

    expect(passDates).toEqual(['2027-01-11']);
  });

  it('is the nearest to the day on which the document was saved', async () => {
    const { passDates } = await readCodes([createBoardingPage()], { createdAt: lastYear });

    expect(passDates).toEqual(['2026-01-11']);
  });

  it('stays when the page moves to a new document', async () => {
    const sourcePath = `sources/${lastYear}_0000_file_aaaaaaaa_bbbbbbbb.jpg`;

    const { passDates } = await readCodes([{ ...createBoardingPage(), sourcePath }]);

    expect(passDates).toEqual(['2026-01-11']);
  });
});

describe('a dated ticket', () => {
  it('has a pass with the title of its document and its labels', async () => {
    const { rankedCodes } = await readCodes([createTicketPage()], { title: 'Jazz night' });

    expect(rankedCodes[0].passes).toMatchObject([
      {
        title: 'Jazz night',
        date: '2027-01-16',
        time: '19:30',
        seat: '12',
        otherFields: [
          { label: 'Row', value: 'F' },
          { label: 'Doors', value: '19:30' },
        ],
      },
    ]);
  });

  it.each([
    ['Sat 16 Jan 2027 20:15', '20:15'],
    ['Saturday, January 16, 2027 from 7:00 PM to 10:00 PM', '19:00'],
    ['Départ le 16/01/2027 à 08h04', '08:04'],
    ['Sa., 16.01.2027, 20.00 Uhr', '20:00'],
    ['16 Jan 2027   12.50', null],
  ])('reads the time after the date in "%s"', async (row, expectedTime) => {
    const page = createPage(['E-ticket', row, 'Order date: 2 Jan 2027 09:14']);

    const { rankedCodes } = await readCodes([page]);

    expect(rankedCodes[0].passes).toMatchObject([{ date: '2027-01-16', time: expectedTime }]);
  });

  it('uses its entrance as its gate', async () => {
    const { rankedCodes } = await readCodes([
      createPage(['E-ticket', '16 Jan 2027', 'Entry gate 4']),
    ]);

    expect(rankedCodes[0].passes[0].gate).toBe('4');
  });

  it('uses its heading instead of a default title', async () => {
    const { rankedCodes } = await readCodes([createTicketPage()], { hasDefaultTitle: true });

    expect(rankedCodes[0].passes[0].title).toBe('Jazz in the Park');
  });

  it('has no pass for an advert beside its code', async () => {
    const page = createTicketPage();

    const { rankedCodes } = await readCodes([{ ...page, codes: [ADVERT_CODE, ...page.codes] }]);

    expect(rankedCodes.map(({ passes }) => passes.length)).toEqual([1, 0]);
  });

  it('has the day of each page', async () => {
    const pages = [createTicketPage('16 Jan 2027', 'A'), createTicketPage('23 Jan 2027', 'B')];

    expect((await readCodes(pages)).passDates).toEqual(['2027-01-16', '2027-01-23']);
  });

  it.each([
    ['without a year', ['Jazz in the Park', 'Sat 16 January · 19:30 · Row C']],
    [
      'with an order date',
      ['E-ticket', 'Order date: 2 Jan 2027', 'Event: 16 Jan 2027', 'Total 45.00'],
    ],
    ['in German', ['Eintrittskarte', 'Sa. 16.01.2027', 'Einlass 19:00 Uhr']],
    ['in Spanish', ['Entrada general', '16 de enero de 2027', 'Fila 4   Butaca 9']],
    ['in French', ['E-billet', 'Départ le 16/01/2027', 'Voiture 4   Place 51']],
  ])('is recognized %s', async (_name, rows) => {
    expect((await readCodes([createPage(rows)])).passDates).toEqual(['2027-01-16']);
  });

  it.each([
    ['a receipt', ['Cafe Lumen', '10 Jan 2027 09:12', 'TOTAL   19.00']],
    [
      'an invoice for tickets',
      ['Invoice', '12 Jan 2027', 'Concert ticket, seat 4', 'Total   90.00'],
    ],
    [
      'a receipt for tickets',
      ['Sales receipt', '10 Jan 2027', 'Concert ticket   45.00', 'Total   45.00'],
    ],
    ['a parcel label', ['Parcel 2 kg', '10 Jan 2027 08:15']],
    ['a card that expires', ['Library card', 'Valid until 14 Jan 2027']],
  ])('is not %s', async (_name, rows) => {
    expect((await readCodes([createPage(rows)])).passDates).toEqual([]);
  });
});

describe('a Wallet pass', () => {
  it('is the pass of its code', async () => {
    const { rankedCodes } = await readCodes([createWalletPage()]);

    expect(rankedCodes[0].passes).toMatchObject([{ passenger: 'Noa Rivera', isFromWallet: true }]);
  });

  it('has no date once it is voided', async () => {
    expect((await readCodes([createWalletPage({ isVoided: true })])).passDates).toEqual([]);
  });
});

describe('whether a document is mainly codes', () => {
  it.each([
    ['a boarding pass with its terms', [createBoardingPage(), { text: PROSE }], true],
    ['a ticket without a date', [createPage(['Admit one', 'Row 4'])], true],
    ['a card of few words', [createPage(['Portside Gym', 'Alex Rivera'])], true],
    ['a loyalty card with its terms', [createPage(['Loyalty card', PROSE])], true],
    ['a receipt', [createPage(['Cafe Lumen', 'TOTAL   19.00'])], false],
    ['a letter with a link', [createPage([PROSE], [ADVERT_CODE])], false],
    ['a page whose text is not read yet', [{ codes: [BARCODE], ocrStatus: 'pending' }], false],
    ['a long document with one pass', [createBoardingPage(), ...Array(8).fill({})], false],
  ])('is decided for %s', async (_name, pages, isMainlyCodes) => {
    expect(await readCodes(pages)).toMatchObject({ isMainlyCodes });
  });
});
