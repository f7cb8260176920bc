import { createPositionedPage, createTextPage, extractPageValues } from '@/test/support/extraction';

it.each([
  '21/03/2026',
  '3/21/26',
  '21.03.26',
  '21. 3. 2026',
  '21-03-2026',
  '2026-03-21',
  '2026/03/21 10:15',
  '2026-03-21T10:15:00Z',
  '21 March 2026',
  'Saturday, 21st of March, 2026',
  'March 21, 2026',
  'Mar. 21st 2026',
  "Mar21'26 10:15AM",
  '21-MAR-26',
  '21MAR2026',
  '21. März 2026',
  '21. Ma\u0308rz 2026',
  '21 de marzo de 2026',
  'samedi 21 mars 2026',
  'Date: 20260321',
  'Datum: 21.3.26',
])('reads %s', (text) => {
  expect(extractPageValues(text).date).toBe('2026-03-21');
});

it.each(['21/O3/2O26', '2l/03/2026', 'DATE21/03/202610:15', '21 / 03 / 2026', '21/03/2610:15'])(
  'reads %s, which has an OCR error',
  (text) => {
    expect(extractPageValues(text).date).toBe('2026-03-21');
  },
);

it.each([
  ['a day that does not exist', '30/02/2026'],
  ['a version', '1.2.10'],
  ['a phone number', '01.02.03.04.05'],
  ['a reference', 'INV-18/06/04-1016956'],
  ['a network address', '10.11.12.13'],
  ['eight digits without a label', '20260321'],
  ['a month alone', 'March 2026'],
  ['a due date', 'Due date: 21/03/2026'],
  ['an expiry', 'Expiry date: 21/03/2026'],
  ['a birth date', 'Fecha de nacimiento: 21/03/1986'],
  ['a period of work', '1 Sep 2010 - 30 Jun 2014 University of Leeds'],
  ['a date in a Polish sentence', 'Spotkanie odbyło się 21.03.2026 w małej sali ratusza'],
  ['a date after a preposition', 'Void after 21/03/2026'],
  ['a billing period', 'Billing period 01/03/2026 - 31/03/2026'],
  ['a date years after the document was saved', 'Date: 21/03/2029'],
])('does not extract %s as the date', (_name, text) => {
  expect(extractPageValues(text).date).toBeNull();
});

describe('03/04/2026', () => {
  it.each([
    ['another numeric date', 'Return by 04/18/2026', 'GB', '2026-03-04'],
    ['the same date in words', 'Printed 3 April 2026', 'US', '2026-04-03'],
    ['another date before the currency', 'Due 04/18/2026\nTotal €5.00', 'GB', '2026-03-04'],
    ['an American address', 'Salem, MA 01970', 'GB', '2026-03-04'],
    ['the language', 'Merci de votre visite', 'US', '2026-04-03'],
    ['pounds', 'Total £5.00', 'US', '2026-04-03'],
    ['US dollars', 'Total $5.00', 'GB', '2026-03-04'],
    ['Australian dollars', 'Total $5.00', 'AU', '2026-04-03'],
    ['an American phone', '', 'US', '2026-03-04'],
    ['a British phone', '', 'GB', '2026-04-03'],
  ])('is resolved by %s', (_name, otherText, regionCode, expectedDate) => {
    const { date } = extractPageValues(`Date: 03/04/2026\n${otherText}`, { regionCode });

    expect(date).toBe(expectedDate);
  });

  it("is resolved by the engine's language if the page has no known word", () => {
    const page = createTextPage('Grazie e arrivederci\n03/04/2026', 'it-IT');

    expect(extractPageValues(page, { regionCode: 'US' }).date).toBe('2026-04-03');
  });

  it("is not read in the phone's order if only that puts it in the future", () => {
    expect(extractPageValues('03/04/2026', { referenceDate: '2026-03-10' }).date).toBe(
      '2026-03-04',
    );
  });

  it('yields no date if nothing determines the order', () => {
    expect(extractPageValues('03/04/2026', { regionCode: null }).date).toBeNull();
  });
});

it('pairs each date with the label above it', () => {
  const page = createPositionedPage([
    ['Due date', 10, 1],
    ['30 April 2026', 10, 2],
    ['Invoice date', 60, 1],
    ['31 March 2026', 60, 2],
  ]);

  expect(extractPageValues(page).date).toBe('2026-03-31');
});

it('pairs no date with a label far above it', () => {
  const page = createPositionedPage([
    ['Due date', 10, 1],
    ['31 March 2026', 10, 9],
  ]);

  expect(extractPageValues(page).date).toBe('2026-03-31');
});

it('divides a line of labels between the dates under it', () => {
  expect(extractPageValues('Due date Invoice date\n30/04/2026 31/03/2026').date).toBe('2026-03-31');
});

it.each([
  ['a reference in its row', 'Ref: A1 Date: 21/03/2026'],
  ['a phone number above it', 'Tel 0113 496 0000\n21/03/2026'],
  ["an order's date", 'Köln, 21.03.2026\nIhre Bestellung vom 02.03.2026'],
  ["another letter's date", '21 March 2026\nRe: your letter dated 2 March 2026'],
  ['a stay', 'Arrival 18/03/2026\nDeparture 20/03/2026\nDate 21/03/2026'],
])('reads the date despite %s', (_name, text) => {
  expect(extractPageValues(text).date).toBe('2026-03-21');
});

it('reads the day on which an agreement was made', () => {
  const text = 'This lease is made on 3 January 2027 between the Landlord and the Tenant.';

  expect(extractPageValues(text).date).toBe('2027-01-03');
});

it('extracts no unlabelled date from a later page', () => {
  expect(extractPageValues(['Field Guide', 'Chapter 2\n21 March 2026']).date).toBeNull();
});

describe('a ticket', () => {
  it.each([
    ['an event', 'Order date: 2 January 2027\nJazz Night\nSat 16 January 2027\nRow F  Seat 12'],
    ['an event without a year', 'Jazz Night\nSaturday 16 January, 7:30 PM\nRow F  Seat 12'],
    ['an event with two plain dates', 'Admit one\n02/01/2027 10:14\n16/01/2027 19:30'],
    ['a festival', 'General admission\n16 Jan 2027 - 18 Jan 2027'],
    ['a flight', 'BOARDING PASS\nFLIGHT  DATE  GATE\nNW 482  16JAN  B12'],
    [
      'a return journey',
      'E-ticket\nIssued 02 Jan 2027\nOutbound: 16 Jan 2027 09:10\nReturn: 23 Jan 2027 17:40',
    ],
    ['two journeys without labels', 'E-ticket\n16 Jan 2027 Leeds\nCoach B\n23 Jan 2027 York'],
    ['a German journey', 'Fahrkarte\nGebucht am 02.01.2027\nHinfahrt am 16.01.2027\nGleis 4'],
    ['a German day ticket', 'Online-Ticket\nAusgestellt 02.01.2027\nGültigkeit: 16.01.2027'],
    ['a French journey', 'Billet\nAchat le 02/01/2027\nDépart le 16/01/2027 à 08h12\nVoiture 5'],
    ['a Spanish event', 'Entrada\nFecha de compra: 02/01/2027\nFecha: 16/01/2027\nFila 3'],
  ])('to %s has the day on which it is used', (_name, text) => {
    expect(extractPageValues(text).date).toBe('2027-01-16');
  });

  it('has no date if it shows only its purchase', () => {
    expect(extractPageValues('Admit one\nPurchased 2 January 2027').date).toBeNull();
  });

  it('without a year is in the year after a December in which it was saved', () => {
    const { date } = extractPageValues('Admit one\n16 January', { referenceDate: '2026-12-20' });

    expect(date).toBe('2027-01-16');
  });

  it("is not assumed for a flight's invoice, which has its invoice date", () => {
    const text = 'Invoice\nInvoice date: 2 January 2027\nFlight 16 January 2027\nSeat 14A';

    expect(extractPageValues(text).date).toBe('2027-01-02');
  });
});

it.each(['Birthday card 5.00', 'Passport photos 5.00'])(
  'reads the date of a receipt for %j',
  (item) => {
    const text = `21/03/2026 14:05\n${item}\nTotal 5.00\nCash 5.00`;

    expect(extractPageValues(text).date).toBe('2026-03-21');
  },
);

it("extracts no unlabelled date from a receipt that has a birth date's label", () => {
  const text = 'Born\nAlex Rivera\nLeeds\nUK\n05/04/1988\nTotal 5.00\nCash 5.00';

  expect(extractPageValues(text).date).toBeNull();
});

it.each(['Hire date', "Date d'entrée", 'Fecha de alta'])("ignores a payslip's %j", (label) => {
  expect(extractPageValues(`${label}: 21/03/2019`).date).toBeNull();
});
