import { findMatches, findPhraseMatches } from '@/lib/features/search/findMatches';
import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function isPageFound(query, page) {
  await seedDocument(dependencies, { pages: [page] });
  return (await searchTitles(dependencies, query)).length === 1;
}

/** Returns whether the Library and Find each find `query` in `text`. */
async function searchInLibraryAndFind(query, text) {
  return {
    library: await isPageFound(query, { text }),
    find: findPhraseMatches(joinWrappedLines(text), query).length > 0,
  };
}

const FOUND = { library: true, find: true };
const NOT_FOUND = { library: false, find: false };

describe('amounts', () => {
  it.each([
    ['7.00', 'Total RM7.00'],
    ['RM7.00', 'Total RM 7.00'],
    ['RM 7.00', 'Total 7.00'],
    ['1249.50', '$1,249.50'],
    ['1249', '$1,249.50'],
    ['1249,5', '$1,249.50'],
    ['$1,249.50', '1249.50'],
    ['1,249', '1249.50'],
    ['1.249,50', '$1,249.50'],
    ['18.40', '18,40 €'],
    ['€18,40', '18,40 €'],
    ['18,40 €', 'EUR18.40'],
    ['18.40eur', '€ 18,40'],
    ['1234,56', '1.234,56 EUR'],
    ['1249.50', "CHF 1'249.50"],
    ['1249.50', 'CHF 1’249.50'],
    ["1'249.50", '1249,50'],
    ['1249.50', '1 249,50 zł'],
    ['1249.50', '1\u202f249,50\u00a0€'],
    ['1249.50', '1\u2009249.50'],
    ['1 249,50', '1,249.50'],
    ['1249500', '1.249.500'],
    ['124950', '₹1,24,950.00'],
    ['1299.00', '$1,299'],
    ['49.00', 'Preis 49,- inkl.'],
    ['€100', '100,00 €'],
    ['5 €', '€5'],
    ['12500 руб', '12 500,00 руб.'],
    ['12.50', '12.5 kg'],
    ['1.849', 'Diesel 1,849'],
    ['150.00', 'Chair 2 150,00'],
    ['-12.99', 'Refund −12,99'],
    ['0.50', 'Fee $.50 each'],
    ['$.50', 'Fee $0.50'],
    ['12.50', 'Prix 12€50'],
    ['12€50', '12,50 €'],
    ['1249.50', '1 249€50'],
    ['1249', '合計￥１，２４９'],
    ['１２４９．５０', '$1,249.50'],
    ['1249.00', 'Preis 1249,-'],
    ['1249,-', '1.249,00'],
    ['total 18.40', 'Total: €18,40'],
  ])('finds %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(FOUND);
  });

  it.each([
    ['12.99', '1299'],
    ['12.99', '$1,299.00'],
    ['1299', '12.99'],
    ['12.99', '12, 99'],
    ['123456', '1234.56'],
    ['1234.56', '123456'],
    ['7.00', 'Gate 7'],
    ['7.00', '17.00'],
    ['50.00', '$.50'],
    ['$.50', '$50.00'],
    ['0.50', '₹.50'],
    ['50.00', '12€50'],
    ['2.50', '2€50.00'],
    ['100200', '100，200'],
    ['1249.00', 'Room 1249'],
    ['€5', 'Room 5'],
    ['5 €', 'Room 5'],
    ['2150', 'Chair  2  150.00'],
    ['2150', '2\n150.00'],
  ])('does not find %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(NOT_FOUND);
  });
});

describe('long numbers', () => {
  it.each([
    ['DE00123456780000123456', 'IBAN DE00 1234 5678 0000 1234 56'],
    ['de00 1234 5678 0000 1234 56', 'IBAN DE00123456780000123456'],
    ['de00123456', 'IBAN: DE00 1234 5678 0000 1234 56 BIC'],
    ['GB00ABCD12345612345678', 'GB00 ABCD 1234 5612 3456 78'],
    ['gb00 abcd 1234 5612 3456 78', 'GB00ABCD12345612345678'],
    ['FR0012345678901234567M02606', 'FR00 1234 5678 9012 3456 7M02 606'],
    ['4111111111111111', '4111 1111 1111 1111'],
    ['4111111111111111', '4111-1111-1111-1111'],
    ['4111 1111 1111 1111', '4111111111111111'],
    ['4111-1111-1111-1111', '4111\u00a01111\u00a01111\u00a01111'],
    ['5550100199', 'Call (555) 010-0199'],
    ['5550100199', '+1 (555) 010–0199'],
    ['(555) 010-0199', '5550100199'],
    ['555-010-0199', '555.010.0199'],
    ['+1 555 010 0199', '+15550100199'],
    ['0199001234', '01.99.00.12.34'],
    ['0301234567', 'Tel. 030 / 123 45 67'],
    ['+49301234567', '+49 (0)30 1234567'],
    ['0301234567', '+49 (0)30 1234567'],
    ['DE123456789', 'VAT DE 123 456 789'],
    ['RE-2024-0815', 'RE20240815'],
    ['20240815', 'Invoice RE20240815'],
    ['4111111111111111', '4111  1111  1111  1111'],
    ['DE00123456780000123456', 'DE00  1234  5678  0000  1234  56'],
    ['DE00123456780000123456', 'Pay to DE00 1234 5678\n0000 1234 56'],
    ['IT00X0123456789000000123456', 'IT 00 X 01234 56789 000000123456'],
    ['RR123456785GB', 'RR 123 456 785 GB'],
    ['qq 12 34 56 c', 'QQ123456C'],
    ['555 010 0199 on', 'Call 5550100199 on Monday'],
    ['555 010 0199', '+15550100199'],
    ['0312345678', '電話０３－１２３４－５６７８'],
    ['０３１２３４５６７８', '03-1234-5678'],
    ['05.03.2026', '05/03/2026'],
  ])('finds %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(FOUND);
  });

  it.each([
    ['1020', '10 20 30 40'],
    ['102030', '10  20  30'],
    ['102030', '10\n20\n30'],
    ['12501399', '12.50 13.99'],
    ['20261250', '2026 12.50'],
    ['4111111111111112', '4111 1111 1111 1111'],
    ['1/12/2026', '11/2/2026'],
    ['#', '4111 1111 1111 1111'],
  ])('does not find %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(NOT_FOUND);
  });
});

describe('hyphenation', () => {
  it.each([
    ['reimbursement', 'a full reim-\nbursement of'],
    ['full reimbursement of', 'a full reim- \r\n  bursement of'],
    ['kundigungsfrist', 'Kündi\u00ad\ngungsfrist'],
    ['reimbursement', 'reim\u00ad bursement'],
    ['reimbursement', 'REIM\u2010\nBURSEMENT'],
    ['dampfschifffahrt', 'Dampf-\nschiff-\nfahrt'],
    ['страхование', 'страхо-\nвание'],
    ['employed', 'self-\nemployed'],
    ['self-employed', 'self-\nemployed'],
    ['self-employment', 'self-employ-\nment'],
    ["l'assurance", '(l’assu-\nrance)'],
    ['Reiserücktritts-Versicherung', 'Reise-\nrücktritts-Versicherung'],
    ['reimbursement', 'Within thirty days of it you can ask for a reim\u2010\nbursement'],
  ])('finds %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(FOUND);
  });

  it.each([
    ['seatgate', 'seat\ngate'],
    ['seatgate', 'seat -\ngate'],
    ['e-mail', 'email'],
  ])('does not find %j in %j', async (query, text) => {
    expect(await searchInLibraryAndFind(query, text)).toEqual(NOT_FOUND);
  });
});

it.each([
  ['1249', 'Total $1,249.50 due', ['1,249']],
  ['18,40 €', '€2.00 and €18.40', ['18.40']],
  ['0.50', '$2.00 and $.50', ['$.50']],
  ['41111111', 'Card 4111 1111 2222 3333', ['4111 1111']],
  ['reimburse', 'reim-\nbursement', ['reim-\nburse']],
])('marks %j in %j as it is written there', (query, text, expectedTexts) => {
  const matches = findMatches(text, query);

  expect(matches.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

it.each(['rivera', 'alex rivera', 'LIS', 'AMS', 'NW 482', 'nw482', '14A', 'X7K2QP'])(
  'finds a boarding pass by %j',
  async (query) => {
    const codes = [{ format: 'aztec', value: BOARDING_PASS }];

    expect(await isPageFound(query, { codes })).toBe(true);
  },
);

it('finds a page by its alternate text', async () => {
  expect(await isPageFound('flight', { text: 'ight', alternateText: 'flight' })).toBe(true);
});
