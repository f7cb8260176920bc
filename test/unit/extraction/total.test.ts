import { createMoney, createPositionedPage, extractPageValues } from '@/test/support/extraction';

it.each([
  ['Total 1,234.56', 1234.56, null],
  ['Total 1.234,56 €', 1234.56, 'EUR'],
  ['Total 1 234,56 EUR', 1234.56, 'EUR'],
  ['Total CHF 1’234.55', 1234.55, 'CHF'],
  ['Total ₹1,23,456.00', 123456, 'INR'],
  ['Total (RM): 9.00', 9, 'MYR'],
  ['Summe 49,- €', 49, 'EUR'],
  ['Total 1.250 €', 1250, 'EUR'],
  ['Total JPY 1,200', 1200, 'JPY'],
  ['Total KWD 12.345', 12.345, 'KWD'],
  ['Total.........£0.10', 0.1, 'GBP'],
  ['Total-----12.50', 12.5, null],
  ['Total - 12.50', 12.5, null],
  ['Total amount payable\nUS$ 12.50', 12.5, 'USD'],
  ['Tea €3.00\nTotal 3.00', 3, 'EUR'],
  ['Tea €2.50\nCake €3.50\nTotal €6', 6, 'EUR'],
  ['Drill 150.00\nTOTAL 1 150.00', 150, null],
  ['Total 10,00 €  11,20 CHF', 10, 'EUR'],
])('reads %j', (text, units, currency) => {
  expect(extractPageValues(text).amount).toEqual(createMoney(units, currency));
});

it.each([
  'T0TAL 1O.5O',
  'TOTAL10.50',
  'TOTAI l0.50',
  'TOTAL 10. 50',
  'TOTAL 10.  50',
  'GRANDTOTAL: 10 ,50',
])('reads %s, which has an OCR error', (text) => {
  expect(extractPageValues(text).amount).toEqual(createMoney(10.5));
});

it.each([
  ['a code on the page', 'All prices in CAD', 'US', 'CAD'],
  ['an Australian business number', 'ABN 12 345 678 901', 'US', 'AUD'],
  ['an American address', 'Salem, MA 01970', 'CA', 'USD'],
  ["the phone's region", '', 'NZ', 'NZD'],
  ['English, on a phone in a region without dollars', 'Thank you', 'DE', 'USD'],
  ['nothing on a page with GST', 'Includes GST', 'US', null],
  ['nothing on a Spanish page', 'Gracias por su compra', 'ES', null],
])('resolves $ by %s', (_name, otherText, regionCode, currency) => {
  const { amount } = extractPageValues(`Total $12.50\n${otherText}`, { regionCode });

  expect(amount).toEqual(createMoney(12.5, currency));
});

describe('a bill that an insurer shares', () => {
  it.each([
    'Total charges 425.00\nInsurance payments -290.00\nAdjustments -50.00\nPatient balance 85.00',
    'Total charges 425.00\nInsurance paid 320.00\nPatient payment 20.00\nBalance due 85.00',
    'Total 425.00\nPlan paid 340.00\nAmount you owe 85.00',
    'Rechnungsbetrag 425,00\nKassenanteil 340,00\nEigenanteil 85,00',
    'Total 425,00\nA cargo de la aseguradora 340,00\nTotal a pagar 85,00',
    'Total 425,00\nPart mutuelle 340,00\nReste à charge 85,00',
  ])("has the patient's share in %j", (text) => {
    expect(extractPageValues(text).amount.thousandths).toBe(85_000);
  });

  it('has no amount if the insurer paid all of it', () => {
    const text = 'Total charges 425.00\nInsurance paid 425.00\nBalance due 0.00';

    expect(extractPageValues(text).amount).toBeNull();
  });
});

it.each([
  ['after a discount', 'Total 60.00\nCoupon 10.00\nTotal 50.00\nCash 100.00\nChange 50.00', 50],
  ['after rounding', 'Grand total 87.08\nRounding 0.02\nTotal 87.10', 87.1],
  ['with a tip', 'Amount 40.00\nTip 8.00\nTotal 48.00', 48],
  ['with a tip that only the payment includes', 'Total 40.00\nTip 8.00\nVisa 48.00', 48],
  ['paid in two parts', 'Total 50.00\nGift card 20.00\nBalance due 30.00\nVisa 30.00', 50],
  ['of a paid invoice', 'Total 120.00\nAmount paid 120.00\nBalance due 0.00', 120],
  ['of an invoice with a deposit', 'Total 500.00\nDeposit 100.00\nBalance due 400.00', 500],
  ['before its tax', 'Total 11.00\nTotal includes GST of 1.00', 11],
  ['before its included tax', 'Total 11.00\nTotal incl. VAT: 1.83', 11],
  ['of a bill', 'Previous balance 80.00\nPayment received -80.00\nAmount due 95.00', 95],
  ['that only the cash and the change give', 'Tea 2.00\n7.50\nCash 10.00\nChange 2.50', 7.5],
  ['that is labelled as a subtotal', 'Tea 7.50\nSubtotal 7.50\nCard 7.50', 7.5],
  ['after a net total', 'Net total 100.00\nVAT 20.00\nGross 120.00', 120],
  ['that is labelled as paid', 'Subtotal 40.00\nTax 5.00\nTotal paid 45.00', 45],
  ['that includes a tax', 'Summe netto 10,00\nSumme inkl. gesetzl. 19,00 % MwSt. 11,90', 11.9],
  ['before suggested tips', 'Total 50.00\n18% 9.00 Total 59.00\nTip 20% 10.00 Total 60.00', 50],
  [
    'before tips that are suggested in words',
    'Total 50.00\n18% is 9.00 (total 59.00)\n20% is 10.00 (total 60.00)',
    50,
  ],
  [
    'before suggested tips with their totals on rows of their own',
    'Total 50.00\nTip 18% 9.00\nTotal 59.00\nTip 20% 10.00\nTotal 60.00',
    50,
  ],
  ['before a suggested tip whose rate is misread', 'Total 50.00\n20 (Tip 10.00 Total 60.00)', 50],
  ['with one tip that has a rate', 'Total 50.00\nTip 18% 9.00\nTotal 59.00', 59],
  [
    'whose rounded value is labelled as the rounding',
    'Total 19.98\nRounding adj 0.02\nRounding 20.00\nCash 50.00\nChange 30.00',
    20,
  ],
  ['whose label has a count of items', 'Subtotal (Qty 4) 41.45\nCash 50.00\nChange 8.55', 41.45],
  [
    'after the paid total of the previous bill',
    'Amount due on previous statement 168.40\nPayment received -168.40\nAmount due 142.18',
    142.18,
  ],
  ['before the price of paying late', 'Amount due 142.18\nAmount due after 10/27 149.29', 142.18],
  [
    'of a payslip, after income tax',
    'Net à payer avant impôt 1 979,42\nNet payé 1 902,11',
    1902.11,
  ],
  ['of a card statement', 'Account statement\nTotal fees 80.00\nAmount due 95.00', 95],
  ['after items named like labels', 'Birthday card 2.50\nColgate Total 4.00\nTotal 6.50', 6.5],
  ['beside a tax without a leading zero', 'Milk 4.99\n**** TAX .00 BAL 4.99', 4.99],
  [
    'that its items add up to, despite a misread payment',
    'A 4.10\nB 2.00\nTotal 6.10\nVisa 8.10',
    6.1,
  ],
  ['whose label is misread', 'Subtotal 68.87\nTax 4.13\nTO 73.00', 73],
  ['before an early payment offer', 'Gesamt 119,00\n2% Skonto: Zahlbetrag 116,62', 119],
  ['of a fuel sale', 'FUEL SALE 41.27\nCREDIT 41.27', 41.27],
  ['of a card slip', 'VISA DEBIT\nAMOUNT 23.40\nAPPROVED', 23.4],
])('reads a total %s', (_name, text, units) => {
  expect(extractPageValues(text).amount).toEqual(createMoney(units));
});

it.each([
  'Total -£25.00',
  'Total £-25.00',
  'Total £25.00-',
  'Total (£25.00)',
  'Total refund £25.00',
  'CREDIT NOTE\nTotal £25.00',
])('reads the refund %j as negative', (text) => {
  expect(extractPageValues(text).amount).toEqual(createMoney(-25, 'GBP'));
});

it('extracts no currency from a misread letter', () => {
  expect(extractPageValues('No 33, $5, High Street\nTotal 11.60').amount).toEqual(
    createMoney(11.6),
  );
});

it.each(['Rm 214', 'Euro Spares', 'Block C, Sek, U3'])('extracts no currency from %j', (text) => {
  expect(extractPageValues(`${text}\nTotal 11.60`).amount).toEqual(createMoney(11.6));
});

it.each([
  ['Salem, MA 01970', 'USD'],
  ['Leeds LS1 6DT', 'GBP'],
  ['Leeds LS1 6DT\nPrices in EUR', 'EUR'],
])('infers the currency of a total without a symbol from %j', (text, currency) => {
  const { amount } = extractPageValues(`${text}\nTotal 11.60`, { regionCode: 'DE' });

  expect(amount).toEqual(createMoney(11.6, currency));
});

it('does not classify a refund policy as a refund', () => {
  expect(extractPageValues('Total £25.00\nNo refund').amount).toEqual(createMoney(25, 'GBP'));
});

it.each([
  ['a subtotal and its tax', 'Subtotal 10.00\nTotal tax 0.80'],
  ['cash alone', 'Tea 2.00\nCash 10.00'],
  ['a count', 'Total 3'],
  ['a total without its decimal point', 'Tea $2.40\nCake $3.15\nTotal $555'],
  ['a total that is cut at its decimal point', 'Tea $2.40\nCake $3.15\nTotal $5 55'],
  ['a clause of a contract', '4. The amount due increases by $75.00 after the fifth day.'],
  ['a price list', 'Price list\nPuncture £12.00\nTotal overhaul £140.00\nPrices include VAT'],
  ['a bank statement', 'Kontoauszug\nMiete -890,00\nGehalt 2.410,00\nSumme Umsätze 1.520,00'],
  ['a figure under an unrelated sentence', 'Your bill\nPlease pay by Friday\nYearly use £1,204.00'],
  ['a rent that equals its deposit', 'Monthly rent: $1,250.00\nDeposit: $1,250.00'],
  ['a credit note that shows a sale', 'CREDIT NOTE\nTotal 5.00\nCash 10.00\nChange 5.00'],
  ['an included tax', 'Cake 25.15\n(Total included GST @ 6%: 1.42)'],
  ['the first item under a heading', 'Invoice\nItem  Total\nTea  2.00\nCake  4.00'],
  ['a total that the cash and the change contradict', 'Total 77.50\nCash 20.00\nChange 2.50'],
  ['a total that the payment differs from in one digit', 'Total 114.80\nVisa 114.60'],
])('reads no amount from %s', (_name, text) => {
  expect(extractPageValues(text).amount).toBeNull();
});

it('pairs labels and amounts that a PDF stores as separate columns', () => {
  const page = createPositionedPage([
    ['Subtotal', 50, 10],
    ['VAT', 50, 11],
    ['Total', 50, 12],
    ['£100.00', 80, 10],
    ['£20.00', 80, 11],
    ['£120.00', 80, 12],
  ]);

  expect(extractPageValues(page).amount).toEqual(createMoney(120, 'GBP'));
});

describe('several pages', () => {
  it.each([
    ['on its last page', ['Item  Total\nDesk  300.00\nCarried forward 300.00', 'Total 420.00']],
    ['before its terms', ['Total 420.00', 'The total liability is limited to 5,000.00 a year.']],
    ['before its details', ['Amount due 420.00', 'Gas\nTotal 300.00', 'Power\nTotal 120.00']],
    ['and on its card slip', ['Total 420.00\nCard 420.00', 'Visa\nAmount 420.00']],
    ['after 199 others', [...Array(199).fill('Desk  2.00'), 'Total 420.00']],
  ])("give an invoice's total %s", (_name, pages) => {
    expect(extractPageValues(pages).amount).toEqual(createMoney(420));
  });

  it('give no amount if they are receipts of different days, one without a payment', () => {
    const pages = ['21/03/2026 14:05\nTotal 12.00\nCash 12.00', '22/03/2026 09:30\nTotal 30.00'];

    expect(extractPageValues(pages).amount).toBeNull();
  });

  it('give no amount if they are different receipts', () => {
    const pages = ['Grand total 12.00\nCash 12.00', 'Total 30.00\nVisa 30.00'];

    expect(extractPageValues(pages).amount).toBeNull();
  });
});

it('reads the total at the end of a 500 KB page', () => {
  const text = `${'Wall plugs  3.20\n'.repeat(30_000)}Total  96,000.00`;

  expect(extractPageValues(text).amount).toEqual(createMoney(96_000));
});
