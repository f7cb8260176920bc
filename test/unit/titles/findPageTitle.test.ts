import { findPageTitle } from '@/lib/features/titles/findPageTitle';

const ITEM_ROWS = ['Bread 2.40', 'Milk 1.10', 'TOTAL 3.50'];

/** Each of `rows` is a text, or `[text, scale]` with a scale relative to the default line height. */
function createPage(rows) {
  let y = 0;
  const lines = rows.map((row) => {
    const [text, scale] = Array.isArray(row) ? row : [row, 1];
    const bounds = { x: 0.1, y, width: 0.8, height: scale * 0.02 };
    y += bounds.height + 0.005;
    return { text, bounds };
  });
  return { ocrText: lines.map(({ text }) => text).join('\n'), ocrLanguage: null, lines };
}

function findReceiptTitle(headerRows, footerRows = []) {
  return findPageTitle(createPage([...headerRows, ...ITEM_ROWS, ...footerRows]));
}

describe('a receipt or an invoice', () => {
  it.each([
    [['HARBOR HARDWARE', '120 Main St', 'Portland, OR 97205'], 'Harbor Hardware'],
    [['GREENLEAF', 'Save more. Eat better.', '(503) 555-0142', '12 Oak Ave'], 'Greenleaf'],
    [['Welcome to', "MCALLISTER'S", 'Store #0412', '9 Elm Road'], "McAllister's"],
    [['Welcome to Ridge Fuel #2231', '4410 Route 9'], 'Ridge Fuel'],
    [['*** CUSTOMER COPY ***', 'BIRCH & PINE, INC.', 'Austin TX 78701'], 'Birch & Pine'],
    [["Joe's Diner 123 Main St", 'Table 4'], "Joe's Diner"],
    [['5th Avenue Deli', '700 5th Ave', 'New York, NY 10019'], '5th Avenue Deli'],
    [['RXM', '88 Lake Dr', 'Madison, WI 53703'], 'RXM'],
    [['7-TWELVE', '88 Lake Dr'], '7-Twelve'],
    [['INVOICE', 'Bill to:', 'Acme Holdings LLC', '1 Pine St', 'Lark Design LLC'], 'Lark Design'],
    [['Invoice No. 2041', 'From: Lark Design LLC', '1 Pine St'], 'Lark Design'],
    [['Lark Design INVOICE', '1 Pine St'], 'Lark Design'],
  ])('finds the shop name in the American header %j', (rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each([
    [['FENWICK & DAUGHTERS LTD', '14 High Street', 'York YO1 8AB'], 'Fenwick & Daughters'],
    [['VAT RECEIPT', 'The Copper Kettle', 'High Street', 'Bath'], 'The Copper Kettle'],
    [['MARLOWS', 'Kensington', 'Tel 020 7946 0018', 'VAT No 123 4567 89'], 'Marlows'],
    [['RED LION PUB', 'Oakwell Taverns Limited', '2 Mill Lane'], 'Red Lion Pub (Oakwell Taverns)'],
    [['HOLT POWER TOOLS', 'TRADING', '2 Mill Lane'], 'Holt Power Tools Trading'],
    [['HOLT MOTORS (NORTH', 'YORKS) LTD', '2 Mill Lane'], 'Holt Motors'],
    [['B&W', '3 Station Road', 'Leeds LS1 4DY'], 'B&W'],
  ])('finds the shop name in the British header %j', (rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each([
    [['BÄCKEREI MÜLLER', 'Hauptstr. 5', '10115 Berlin'], 'Bäckerei Müller'],
    [['Rechnung', 'Elektro Brandt GmbH & Co. KG', 'Am Markt 5', '28195 Bremen'], 'Elektro Brandt'],
    [['Lindner GmbH · Ringweg 2 · 50667 Köln', 'Frau', 'Eva Roth', 'Rechnung Nr. 7'], 'Lindner'],
    [['Herzlich willkommen bei Kornblume', 'Am Markt 5', '28195 Bremen'], 'Kornblume'],
    [['Sonnenhof', 'Am Markt 5', '28195 Bremen'], 'Sonnenhof'],
    [['Nordbahn AG', 'Kassenbon'], 'Nordbahn'],
  ])('finds the shop name in the German header %j', (rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each([
    [['BOULANGERIE DU PORT', '12 rue de la Paix', '75002 PARIS'], 'Boulangerie du Port'],
    [['TICKET DE CAISSE', "L'ATELIER DES FLEURS", 'SIRET 123 456 789'], "L'Atelier des Fleurs"],
    [['FACTURE N° 2026-14', 'SARL Dupont Frères', '3 avenue Foch'], 'Dupont Frères'],
    [['Bienvenue chez Marcel', '8 quai Vauban'], 'Marcel'],
  ])('finds the shop name in the French header %j', (rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each([
    [['FERRETERÍA EL SOL, S.L.', 'CIF B12345678', 'C/ Mayor 4'], 'Ferretería el Sol'],
    [['FACTURA SIMPLIFICADA', 'LA BODEGA DE ANA', 'Calle Luna, 8'], 'La Bodega de Ana'],
    [['Bienvenido a Casa Pepe', 'Avda. del Mar 21', '29001 Málaga'], 'Casa Pepe'],
    [['OLIVARES S.A. A-46103834', 'Plaza Nueva 2'], 'Olivares'],
  ])('finds the shop name in the Spanish header %j', (rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each([
    [['vd', 3]],
    [['7»', 3]],
    [['Wil Ae', 2]],
    [['eEe ~~ aRt', 2]],
    [['SSS', 3]],
    ['i . Fad'],
  ])('skips a logo that is read as %j', (logoRow) => {
    expect(findReceiptTitle([logoRow, 'Harbor Lights', '120 Main St'])).toBe('Harbor Lights');
  });

  it.each([
    ['has initials with full stops', ['MR. A.B.C. LTD', '2 Mill Lane'], 'Mr. A.B.C.'],
    ['ends on a second line', ['NORTH STAR', 'BAKERY LTD'], 'North Star Bakery'],
    ['has its trade on a second line', ['THREE OAKS', 'BISTRO & CAFE'], 'Three Oaks Bistro & Cafe'],
    ['has its region on a second line', ['HOLT MOTORS', '(YORK) LTD'], 'Holt Motors'],
    ['has a note below it', ['FERNHILL', '(GARDEN SHOP (95874))'], 'Fernhill'],
    ['has a stray quotation mark', ['OAK COFFEE"'], 'Oak Coffee'],
    ['has a stamp above it', ['POSTED', 'FERNHILL'], 'Fernhill'],
    ['has a price above it', ['4.00', 'FERNHILL'], 'Fernhill'],
    [
      'has a large number above it',
      [
        ['3-1708032', 2],
        ['FERNHILL', 2],
      ],
      'Fernhill',
    ],
    ['has its owner below it', ['OAK CAFE', 'OPERATED BY HOLT LTD'], 'Oak Cafe (Holt)'],
    [
      'follows a card slip’s bank',
      ['CARTE BANCAIRE', 'BANQUE NORD', 'A0000000421010', 'PHARMACIE ROUX'],
      'Pharmacie Roux',
    ],
  ])('finds a name that %s', (_name, rows, expectedTitle) => {
    expect(findReceiptTitle(rows)).toBe(expectedTitle);
  });

  it.each(['GOODS ARE NOT RETURNABLE', 'REDEEM VOUCHERS BEFORE POINTS EXPIRE'])(
    'does not classify the repeated notice %j as a brand',
    (notice) => {
      expect(findReceiptTitle([notice, 'HOLT LTD'], [notice])).toBe('Holt');
    },
  );

  it.each(['Thank you for visiting us', 'Danke für Ihren Einkauf bei uns'])(
    'takes no name from %j',
    (greeting) => {
      expect(findReceiptTitle(['12 Oak Ave'], [greeting])).toBeNull();
    },
  );

  it('removes OCR noise around the name', () => {
    expect(findReceiptTitle(['| © CORNER MARKET ¢7. ae'])).toBe('Corner Market');
  });

  it('prefers a large line to an earlier small one', () => {
    expect(findReceiptTitle(['Quality Since Always', ['Fernhill', 2.2]])).toBe('Fernhill');
  });

  it('joins a large name that wraps', () => {
    const rows = [['COPPER', 2], ['KETTLE', 2], '14 High Street'];

    expect(findReceiptTitle(rows)).toBe('Copper Kettle');
  });

  it('takes the name from the footer if the header has none', () => {
    const footerRows = ['Thank you for shopping at Greenleaf!'];

    expect(findReceiptTitle(['@)', '12 Oak Ave'], footerRows)).toBe('Greenleaf');
  });

  it('takes a short lowercase name that the web address confirms', () => {
    expect(findReceiptTitle(['kw', 'Hauptstr. 5'], ['www.kw.example'])).toBe('kw');
  });

  it.each([
    [['7»', 'NO. 63, JALAN BESAR', 'SELANGOR DARUL EHSAN © ¢7.', 'TAX INVOICE']],
    [['120 Main St', 'Portland, OR 97205', 'Cashier Maria']],
    [['Portland, OR 97205']],
    [['120 Main St', 'Description Amount', 'Coffee Beans']],
    [['RECEIPT', '03/04/2026 12:41']],
    [[]],
  ])('suggests nothing for the header %j', (rows) => {
    expect(findReceiptTitle(rows)).toBeNull();
  });

  it('reads a page without line bounds', () => {
    const ocrText = ['TAX INVOICE', 'RIDGE FUEL LTD', ...ITEM_ROWS].join('\n');

    expect(findPageTitle({ ocrText, ocrLanguage: null, lines: [] })).toBe('Ridge Fuel');
  });
});

describe('any other page', () => {
  it.each([
    [['~ a', '10/01/2027 09:41', 'Corner Market'], 'Corner Market'],
    [['Page 1 of 3', 'www.example.com', 'Invoice'], 'Invoice'],
    [['*** CORNER   MARKET ***'], 'Corner Market'],
    [['領収書', '合計 1,200'], '領収書'],
    [['ΑΠΟΔΕΙΞΗ'], 'Αποδειξη'],
    [['Residential Lease', 'Oak Homes Ltd', 'The rent is 1,200.00 a month.'], 'Residential Lease'],
    [['Two-Year Limited Warranty'], 'Two-Year Limited Warranty'],
    [['NORTHWIND INSURANCE LTD', '3 Station Road'], 'Northwind Insurance'],
    [['Form W-2'], 'Form W-2'],
    [['Admit one', ['Jazz in', 2], ['the Park', 2], 'Row C', 'Seat 4'], 'Jazz in the Park'],
    [[`${'_'.repeat(20_000)} Lease`], 'Lease'],
  ])('returns the heading of case %#', (rows, expectedTitle) => {
    expect(findPageTitle(createPage(rows))).toBe(expectedTitle);
  });

  it.each([
    [[]],
    [['and the tenant shall pay', 'The rent is due on the first day of each month to us']],
    [['7»', '63 Mill Lane', 'WEST YORKSHIRE']],
    [['Wil Ae', '% ¢7. ~~', 'eEe aRt']],
  ])('returns no title for %j', (rows) => {
    expect(findPageTitle(createPage(rows))).toBeNull();
  });
});
