import { buildPage } from '@/dev/samples/records';
import { rotateBounds } from '@/lib/features/pages/pageBounds';
import { reflowRows } from '@/lib/features/watch/reflow';
import { listPageRows } from '@/lib/features/watch/textRows';
import { layOutText } from '@/test/support/pageLines';

function reflowPage(fields) {
  return reflowRows(listPageRows(buildPage({ id: 'page', documentId: 'document', ...fields })));
}

describe.each([
  ['with line bounds', (text: string) => reflowPage(layOutText(text))],
  ['of a version 1 page', (text: string) => reflowPage({ ocrText: text })],
])('the text %s', (_name, reflowText) => {
  it.each([
    [
      'a paragraph, also before a capital',
      'E14 The water tank is not seated.\nLift it out, wipe the valve and\npress it down until it clicks.',
      'E14 The water tank is not seated. Lift it out, wipe the valve and press it down until it clicks.',
    ],
    [
      'each list item',
      '2. Beat the butter and\nsugar for 5 minutes\nuntil pale.\n3. Whisk the whites to\nstiff peaks.',
      '2. Beat the butter and sugar for 5 minutes until pale.\n3. Whisk the whites to stiff peaks.',
    ],
    [
      'an item whose bullet is a cell of its own',
      '•  Keep the receipt with the\nproduct at all times\n•  Register online',
      '•  Keep the receipt with the product at all times\n•  Register online',
    ],
    [
      'German before a noun',
      'Bitte überweisen Sie den Betrag auf unser\nKonto bei der Sparkasse.',
      'Bitte überweisen Sie den Betrag auf unser Konto bei der Sparkasse.',
    ],
    [
      'a sentence across an amount',
      'The monthly rent for the flat is 950.00\nand is due on the first day.',
      'The monthly rent for the flat is 950.00 and is due on the first day.',
    ],
    ['a hyphenated word', 'Your insur-\nance ends in May.', 'Your insurance ends in May.'],
    ['a word that OCR broke with ¬', 'Votre assu¬\nrance expire.', 'Votre assurance expire.'],
    ['a compound of three words', 'It is state-of-\nthe-art.', 'It is state-of-the-art.'],
    [
      'a compound that the page has elsewhere',
      'Online check-in opens early and check-\nin closes late.',
      'Online check-in opens early and check-in closes late.',
    ],
    ['a suspended hyphen', 'Am Ein-\nund Ausgang', 'Am Ein- und Ausgang'],
    [
      'Japanese without spaces',
      '水タンクが正しく取り付けられていま\nせん。タンクを外してバルブを拭いて\nください。',
      '水タンクが正しく取り付けられていません。タンクを外してバルブを拭いてください。',
    ],
    [
      'a paragraph, but not its heading',
      'Descaling\nFill the tank with water and one sachet of\ndescaler, then press the button.',
      'Descaling\nFill the tank with water and one sachet of descaler, then press the button.',
    ],
    [
      'a paragraph, but not the next after its short last line',
      'Switch the machine off and wait for one\nminute.\nCall the service if the fault remains.',
      'Switch the machine off and wait for one minute.\nCall the service if the fault remains.',
    ],
  ])('joins %s', (_description, text, expectedText) => {
    expect(reflowText(text)).toBe(expectedText);
  });

  it.each([
    ['a receipt', 'A4 paper, five reams of 500  27.50\ntoner  61.00\nTOTAL  88.50'],
    [
      'a receipt read as whole rows',
      'Flat white with oat milk and sugar 3.50\nalmond croissant 2.90',
    ],
    ['a table', 'Model of the machine  Water tank size\nbarista one  two liters'],
    ['a table of contents', 'Cleaning the brewing unit ........ 12\nappendix'],
    ['an address', 'Northwind Property Management Ltd\n12 High Street\nLondon'],
    ['a form', 'Name: Alexandra de la Rivera y Gonzalez Smith\nBorn: Lisbon'],
    ['ingredients', '200 g plain flour, sifted over the bowl\n3 eggs\n1 lemon\nSalt'],
    ['a shopping list', 'milk\na dozen eggs from the farm\nbread\ntea'],
    ['a Japanese menu', 'ラーメン 800円\n餃子と半チャーハンのセットメニュー 950円\nビール 500円'],
    [
      'two paragraphs',
      'This line is as wide as the page allows it.\n\nThe next paragraph starts here.',
    ],
  ])('keeps the lines of %s', (_description, text) => {
    expect(reflowText(text)).toBe(text);
  });
});

describe('line bounds', () => {
  const FULL_LINES = 'Switch the machine off and wait.\nCall the service if it remains.';

  function moveLines(page, firstIndex: number, offset) {
    const lines = page.lines.map((line, index) => {
      const { x, y } = line.bounds;
      const bounds = { ...line.bounds, x: x + (offset.x ?? 0), y: y + (offset.y ?? 0) };
      return index < firstIndex ? line : { ...line, bounds };
    });
    return { ...page, lines };
  }

  it('ends a paragraph at a gap of less than a line', () => {
    const page = moveLines(layOutText(`${FULL_LINES}\n${FULL_LINES}`), 2, { y: 0.015 });

    expect(reflowPage(page).split('\n')).toEqual(Array(2).fill(FULL_LINES.replace('\n', ' ')));
  });

  it('starts a paragraph at an indent', () => {
    const page = moveLines(layOutText(FULL_LINES), 1, { x: 0.03 });

    expect(reflowPage(page)).toBe(FULL_LINES);
  });

  it('joins a sentence that continues in the next column', () => {
    const text = 'Heading\n\nSwitch the machine off and wait\n\nfor one minute.';
    const page = moveLines(layOutText(text), 2, { x: 0.5, y: -0.1 });

    expect(reflowPage(page)).toBe('Heading\n\nSwitch the machine off and wait for one minute.');
  });

  it('joins the lines of a page that is shown sideways', () => {
    const page = buildPage({ id: 'page', ...layOutText(FULL_LINES), uprightRotation: 0 });

    const text = reflowPage({ ...page, rotation: 90, lines: rotateBounds(page.lines, page, 90) });

    expect(text).toBe(FULL_LINES.replace('\n', ' '));
  });

  it('joins the lines of a PDF page that was rotated before OCR read it', () => {
    const fields = layOutText(FULL_LINES);
    const embeddedBounds = fields.lines.map(({ bounds }) => bounds);
    const page = buildPage({ id: 'page', ...fields, embeddedBounds, uprightRotation: null });

    const text = reflowPage({ ...page, rotation: 90, lines: rotateBounds(page.lines, page, 90) });

    expect(text).toBe(FULL_LINES.replace('\n', ' '));
  });

  it('ends a right-to-left paragraph at its short line', () => {
    const rows = [
      'יש לכבות את המכונה ולהמתין דקה אחת',
      'ואז להפעיל.',
      'אם התקלה נמשכת יש לפנות לשירות שלנו',
    ];
    const { lines, ocrText } = layOutText(rows.join('\n'));
    const mirroredLines = lines.map(({ text, bounds }) => ({
      text,
      bounds: { ...bounds, x: 1 - bounds.x - bounds.width },
    }));

    expect(reflowPage({ ocrText, lines: mirroredLines })).toBe(`${rows[0]} ${rows[1]}\n${rows[2]}`);
  });

  it('keeps a row that has no stored line', () => {
    const page = { ...layOutText('Gate B12'), ocrText: 'Gate B12\nSeat 14A' };

    expect(reflowPage(page)).toBe('Gate B12\nSeat 14A');
  });
});
