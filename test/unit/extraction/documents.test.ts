import { isReceipt } from '@/lib/features/extraction/extractValues';
import { createMoney, createTextPage, extractPageValues } from '@/test/support/extraction';

const RECEIPTS = [
  {
    name: 'an American supermarket receipt',
    text: `
      GREENFIELD MARKET
      410 Alder Street
      Portland, OR 97205
      (503) 555-0142
      BANANAS 2.10 lb @ 0.69  1.45 F
      WHOLE MILK  4.29 F
      PAPER TOWELS  12.99 T
      SUBTOTAL  18.73
      TAX 8.25%  1.07
      **** BALANCE  19.80
      CASH  $40.00
      CHANGE  $20.20
      TOTAL NUMBER OF ITEMS SOLD  3
      TOTAL SAVINGS  3.50
      03/04/26 05:12pm 118 4 2231
      Rewards points expire 06/30/2026`,
    date: '2026-03-04',
    amount: createMoney(19.8, 'USD'),
  },
  {
    name: 'an American restaurant slip with a tip',
    text: `
      The Copper Kettle
      Austin, TX 78701
      Table 12  Seat 2  Server: Dana
      Date: 11/06/2026  8:41 PM
      Subtotal  $52.00
      Sales Tax  $4.29
      Total  $56.29
      VISA xxxx4417  $56.29
      Exp 09/28
      Tip  $11.00
      Total  $67.29
      Suggested tip 18%  $9.36  Total $65.65
      Suggested tip 25%  $13.00  Total $69.29`,
    date: '2026-11-06',
    amount: createMoney(67.29, 'USD'),
  },
  {
    name: 'a British receipt',
    text: `
      HOLLIS & DAUGHTERS
      8 Market Row, Leeds LS1 6DT
      VAT No 123 4567 89
      Cheddar 400g  £3.75
      Tea bags  £2.40
      Kettle  £24.00
      Loyalty savings  -£1.20
      3 BALANCE DUE  £28.95
      Contactless  £28.95
      CHANGE  £0.00
      Points balance  412
      05/02/2026  14:07  0231 004`,
    date: '2026-02-05',
    amount: createMoney(28.95, 'GBP'),
  },
  {
    name: 'a German receipt',
    text: `
      Frischmarkt Lindner GmbH
      Hauptstraße 5, 50667 Köln
      EUR
      Vollmilch 3,5%  1,19 B
      Kaffee  7,49 B
      Pfand  0,25 A
      SUMME  EUR  8,93
      Geg. BAR  EUR  20,00
      Rückgeld BAR  EUR  11,07
      Steuer %  Netto  Steuer  Brutto
      A= 19,0%  0,21  0,04  0,25
      B= 7,0%  8,11  0,57  8,68
      Gesamtbetrag  8,32  0,61  8,93
      TSE-Start: 2026-04-03T09:14:02
      03.04.2026  09:14  Bon-Nr.: 4471`,
    date: '2026-04-03',
    amount: createMoney(8.93, 'EUR'),
  },
  {
    name: 'a French receipt',
    text: `
      BOULANGERIE DU PONT
      12 rue des Lilas 69003 Lyon
      Tél. 04.11.12.13.14
      Ticket n° 0042 du 07/06/2026 à 08h12
      2 Croissant  2,60 €
      1 Tarte aux pommes  14,50 €
      TOTAL HT  16,21 €
      TVA 5,5 %  0,89 €
      TOTAL TTC  17,10 €
      Espèces  20,00 €
      Rendu  2,90 €
      Merci de votre visite`,
    date: '2026-06-07',
    amount: createMoney(17.1, 'EUR'),
  },
  {
    name: 'a Spanish receipt',
    text: `
      SUPERMERCADOS LA VEGA, S.A.
      C/ Mayor 21, 28013 Madrid
      09/10/2026 19:32  OP: 118204
      FACTURA SIMPLIFICADA: 2231-014-550912
      Descripción  P. Unit  Importe
      2 LECHE ENTERA  0,95  1,90
      1 ACEITE DE OLIVA  8,75
      TOTAL (€)  10,65
      ENTREGA EFECTIVO  20,00
      DEVOLUCIÓN  9,35
      IVA  BASE IMPONIBLE (€)  CUOTA (€)
      4%  10,24  0,41
      TOTAL  10,24  0,41`,
    date: '2026-10-09',
    amount: createMoney(10.65, 'EUR'),
  },
  {
    name: 'an American invoice',
    text: `
      Brightline Design LLC  INVOICE
      77 Pine Avenue, Denver, CO 80202
      Invoice #  Invoice date  Due date
      1042  02/03/2026  03/05/2026
      Description  Hours  Rate  Total
      Logo design  12  $95.00  $1,140.00
      Brand guide  8  $95.00  $760.00
      Subtotal  $1,900.00
      Tax (0%)  $0.00
      Total  $1,900.00
      Late payments incur a fee of $25.00 for each month.`,
    date: '2026-02-03',
    amount: createMoney(1900, 'USD'),
  },
  {
    name: 'a British invoice',
    text: `
      Thornbury Plumbing Ltd
      Payment due: 2 April 2026
      Invoice date: 3rd March 2026
      Boiler service  1  £1,120.00
      Total excl. VAT  £1,120.00
      Total VAT 20%  £224.00
      Total inc. VAT  £1,344.00
      Sort code 20-11-26  Account 55512345`,
    date: '2026-03-03',
    amount: createMoney(1344, 'GBP'),
  },
  {
    name: 'a German invoice',
    text: `
      Elektro Sommer GmbH
      Rechnung Nr. 2026-0117
      Lieferdatum: 02.03.2026
      Rechnungsdatum: 05.03.2026
      Pos.  Bezeichnung  Menge  Einzelpreis  Gesamtpreis
      1  Wallbox  1  1.050,00 €  1.050,00 €
      2  Montage  4  62,50 €  250,00 €
      Summe netto  1.300,00 €
      zzgl. 19 % USt.  247,00 €
      Rechnungsbetrag  1.547,00 €
      Zahlbar bis 19.03.2026 ohne Abzug.`,
    date: '2026-03-05',
    amount: createMoney(1547, 'EUR'),
  },
  {
    name: 'a French invoice',
    text: `
      Atelier Morel SARL
      FACTURE N° F-2026-031
      Date d’échéance : 1er mars 2026
      Date de facturation : 1er février 2026
      Désignation  Qté  PU HT  Total HT
      Table en chêne  1  1\u202f000,00 €  1\u202f000,00 €
      Total HT  1\u202f000,00 €
      TVA 20 %  200,00 €
      Net à payer  1\u202f200,00 €
      SARL au capital de 10 000 €`,
    date: '2026-02-01',
    amount: createMoney(1200, 'EUR'),
  },
  {
    name: 'a Spanish invoice',
    text: `
      Reformas Ortega S.L.
      Factura n.º 88
      Fecha de vencimiento: 12 de abril de 2026
      Fecha: 12 de marzo de 2026
      Pintura del salón  2.000,00
      Base imponible  % IVA  Cuota IVA  Total factura
      2.000,00  21  420,00  2.420,00 €`,
    date: '2026-03-12',
    amount: createMoney(2420, 'EUR'),
  },
];

const DOCUMENTS_WITHOUT_VALUES = [
  [
    'a manual',
    `Cordless Drill User Manual
    Rev. 2024-03-01
    Firmware 2.10.14
    Total weight  1.85 kg
    Total length  21.50
    This product complies with the directive of 26 February 2014 on
    electrical equipment. Models that were sold before
    3 March 2020 have another charger. A spare battery costs $49.99.
    Warranty 24 months`,
  ],
  [
    'a German manual',
    `Bedienungsanleitung
    Stand: 01.03.2024
    Seit dem 24.03.2006 dürfen Altgeräte nicht in den Hausmüll.
    Gesamtgewicht  12,50`,
  ],
  ['a price list', 'Café Menu\nEspresso  €2.40\nCappuccino  €3.60\nLunch special  €12.90'],
  ['a timesheet', 'Name  Hours\nMonday  7.50\nTuesday  8.00\nTotal  15.50'],
  ['a nutrition label', 'Nutrition Facts\nTotal Fat 12.50g\nTotal Sugars 3.25 g'],
  ['a patient form', 'Patient form\nName: Alex Rivera\nDate of birth: 05/04/1988'],
  ['a form whose birth date is apart from its label', 'Born\nAlex Rivera\nLeeds\nUK\n05/04/1988'],
  ['a schedule', 'Bin collection\n05/01/2026  Paper\n19/01/2026  Glass\n02/02/2026  Paper'],
  [
    'a bank statement without its own date',
    `Date  Description  Amount  Balance
    14/03/2026  Card payment  -12.00  988.00
    15/03/2026  Salary  2,000.00  2,988.00
    18/03/2026  Rent  -900.00  2,088.00
    Total deposits  2,000.00
    Closing balance  2,088.00`,
  ],
  ['a page without text', ''],
];

const LETTERS = [
  [
    'English',
    `12 March 2026
    Dear Ms Hollis,
    Further to your letter dated 2 February 2026, we confirm that the
    total amount of £1,250.00 will be returned to you by 30 April 2026.`,
  ],
  [
    'German',
    `Köln, den 12. März 2026
    Sehr geehrte Frau Lindner, geb. 12.08.1983,
    wir erstatten Ihnen einen Gesamtbetrag von 1.250,00 €.`,
  ],
  [
    'French',
    `Lyon, le 12 mars 2026
    Madame,
    Le montant total de 1 250,00 € vous sera versé avant le 30 avril 2026.`,
  ],
  [
    'Spanish',
    `Madrid, a 12 de marzo de 2026
    Estimada señora:
    Le informamos de que el importe total es de 1.250,00 €.`,
  ],
];

describe.each(['US', 'DE'])('on a phone in the region %s', (regionCode) => {
  it.each(RECEIPTS)('reads the date and the total of $name', ({ text, date, amount }) => {
    expect(extractPageValues(text, { regionCode })).toEqual({ date, amount, expiry: null });
  });
});

it.each(LETTERS)('reads only the dateline of a letter in %s', (_language, text) => {
  expect(extractPageValues(text)).toEqual({ date: '2026-03-12', amount: null, expiry: null });
});

it.each(DOCUMENTS_WITHOUT_VALUES)('reads no value from %s', (_name, text) => {
  expect(extractPageValues(text)).toEqual({ date: null, amount: null, expiry: null });
});

describe('isReceipt', () => {
  it.each(RECEIPTS)('is true for $name', ({ text }) => {
    expect(isReceipt(createTextPage(text))).toBe(true);
  });

  it.each([...LETTERS, ['a ticket', 'Jazz Night\nRow F  Seat 12\nTotal  £24.00']])(
    'is false for a letter or a ticket: %s',
    (_name, text) => {
      expect(isReceipt(createTextPage(text))).toBe(false);
    },
  );
});
