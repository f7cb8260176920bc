import { extractPageValues } from '@/test/support/extraction';

it.each([
  'Valid until 3 February 2027',
  'valid until 3 February',
  'Expires: Feb 3, 2027',
  'Expiry date  03/02/2027',
  'This voucher can be used in any of our shops and is valid until\n3 February 2027.',
  'Your membership expires on Wednesday, 3 February 2027.',
  'Valid from 04/02/2026 to 03/02/2027',
  'Policy period: 4 Feb 2026 - 3 Feb 2027',
  'Best before 03.02.27',
  'Gültig bis 03.02.',
  'Gültig vom 04.02.2026 bis 03.02.2027',
  'Ihr Vertrag läuft am 03.02.2027 ab.',
  'Mindestens haltbar bis: 03.02.2027',
  'Válido hasta el 3 de febrero',
  'Validez: del 04/02/2026 al 03/02/2027',
  'Fecha de caducidad: 03/02/2027',
  'Fecha de vencimiento: 03/02/2027',
  'Valable jusqu’au 3 février 2027',
  'Valable du 04/02/2026 au 03/02/2027',
  "Date d'expiration : 03/02/2027",
])('reads the expiry in %j', (text) => {
  expect(extractPageValues(text).expiry?.date).toBe('2027-02-03');
});

it.each([
  'VALID THRU 02/28',
  'MEMBER SINCE  GOOD THRU\n05/19  02/28',
  'VALID FROM 03/24  EXPIRES END 02/28',
  'EXP 02/2028',
  'Best before end February 2028',
  'Gültig bis 02/28',
])('reads %j as the last day of its month', (text) => {
  expect(extractPageValues(text).expiry?.date).toBe('2028-02-29');
});

it("reads a warranty's last month on a receipt", () => {
  expect(extractPageValues('Total 5.00\nWarranty until 02/2028').expiry?.date).toBe('2028-02-29');
});

it('reads 03/28 on an American coupon as a day', () => {
  const { expiry } = extractPageValues('$5 off your order\nExpires 03/28', { regionCode: 'US' });

  expect(expiry?.date).toBe('2027-03-28');
});

it("resolves an expiry without a year to after the document's date", () => {
  expect(extractPageValues('Date: 20/12/2024\nValid until 3 February').expiry?.date).toBe(
    '2025-02-03',
  );
});

it('keeps an expiry without a year in the past if it has just passed', () => {
  expect(extractPageValues('Valid until 31 December').expiry?.date).toBe('2026-12-31');
});

it.each([
  ['Warranty 24 months', '2028-03-21'],
  ['2-year limited warranty', '2028-03-21'],
  ['Warranty period:  twenty-four (24) months', '2028-03-21'],
  ['Warranty\n24 months', '2028-03-21'],
  ['5 year parts and labour guarantee', '2031-03-21'],
  ['Guaranteed for one year', '2027-03-21'],
  ['This quote is valid for 30 days.', '2026-04-20'],
  ['2 Jahre Herstellergarantie', '2028-03-21'],
  ['Garantía: 6 meses', '2026-09-21'],
  ['Garantie légale de 2 ans', '2028-03-21'],
  ['Returns within 30 days\nWarranty 24 months', '2028-03-21'],
])("counts %j from the document's date", (text, expectedDate) => {
  expect(extractPageValues(`Date: 21/03/2026\n${text}`).expiry?.date).toBe(expectedDate);
});

it('counts a period from the purchase, not from the issue of its certificate', () => {
  const text = 'Issued 30/04/2026\nPurchased 21/03/2026\nWarranty 24 months';

  expect(extractPageValues(text).expiry?.date).toBe('2028-03-21');
});

it('counts a period from its own receipt, in a document of several', () => {
  const pages = [
    'Date: 12/12/2026\nTotal 9.00\nCash 9.00',
    'Date: 21/03/2026\nTotal 349.00\nCard 349.00\nWarranty 24 months',
  ];

  expect(extractPageValues(pages).expiry?.date).toBe('2028-03-21');
});

it('counts a period from a manual date', () => {
  const { expiry } = extractPageValues('Purchased 21/03/2026\nWarranty 24 months', {
    manualDate: '2026-05-01',
  });

  expect(expiry?.date).toBe('2028-05-01');
});

it.each([
  ['Thank you. Warranty 24 months on tools', 'Warranty 24 months'],
  ['Gutschein gültig bis  3. Februar 2027', 'gültig bis 3. Februar 2027'],
  ['Date of expiry\n03 FEB 2027', 'Date of expiry 03 FEB 2027'],
])('stores the wording of %j', (text, wording) => {
  expect(extractPageValues(`Date: 21/03/2026\n${text}`).expiry?.wording).toBe(wording);
});

it.each([
  ['a due date', 'Payable until 03/02/2027'],
  ['a start', 'Not valid until 03/02/2027'],
  ['a period for returns', 'Returns are valid for 30 days'],
  ['a money-back guarantee', '30 day money back guarantee'],
  ['an offer of a warranty', 'Extend to a 5 year warranty today'],
  ['a deadline for claims', 'Warranty claims must be made within 30 days'],
  ['loyalty points', 'Your points expire on 03/02/2027'],
  ['the card that paid', 'Total 5.00\nVISA 5.00\nExpiry 02/28'],
  ['the card that paid, with its full year', 'Total 5.00\nVISA 5.00\nExpiry 02/2028'],
  ['a coupon on a receipt', 'Total 5.00\n$2 off shampoo\nExpires 03/02/2027'],
  ['an offer on a receipt', 'Total 5.00\nOffer expires 03/02/2027'],
  ["a member's card on a receipt", 'Card expiry: 03/02/2027\nTotal 5.00'],
  ['points on a receipt', 'Total 5.00\nAll points earned\nthis year expire on\n03/02/2027'],
  ['the card on a slip without a total', 'Exp 08/29\nApproval code 4471\nTea 5.00'],
  ['a deadline for returns', 'Returns with receipt thru 03/02/2027'],
  ['two different periods', 'Drill: warranty 24 months\nBattery: warranty 6 months'],
  ['a day before the document', 'Expires 03/02/2021'],
])('reads no expiry from %s', (_name, text) => {
  expect(extractPageValues(`Date: 21/03/2026\n${text}`).expiry).toBeNull();
});
