import { locateLines } from '@/lib/features/recognition/locateLines';
import { mergeReadings } from '@/lib/features/recognition/mergeReadings';
import { joinArrangedLines } from '@/lib/features/recognition/readingOrder';

const PROSE = [
  'Please keep this page with your records.',
  'It lists what was agreed and who to contact.',
  'The terms apply for one year from this date.',
];
const SCAN = ['Notice of boiler inspection', 'The chimney will be swept on Thursday morning.'];

function createLine(text, rowIndex, { x = 0, width = text.length * 10, ...fields } = {}) {
  const bounds = { x, y: rowIndex * 26, width, height: 20 };
  return { text, bounds, confidence: 0.95, language: null, ...fields };
}

function createLines(texts, firstRowIndex = 0, options = {}) {
  return texts.map((text, index) => createLine(text, firstRowIndex + index, options));
}

function merge(embeddedLines, ocrLines) {
  const arrangedLines = mergeReadings(embeddedLines, ocrLines);
  return {
    rows: joinArrangedLines(arrangedLines).split(/\n+/),
    alternates: arrangedLines.flatMap(({ line }) => line.alternateText ?? []),
  };
}

/** Merges two readings of the first line of a page of prose. */
function mergeLine(embeddedText, ocrText, ocrFields = {}) {
  const { rows, alternates } = merge(
    [createLine(embeddedText, 0), ...createLines(PROSE, 1)],
    [createLine(ocrText, 0, ocrFields), ...createLines(PROSE, 1)],
  );
  return { text: rows.slice(0, -PROSE.length).join('\n'), alternates };
}

function shiftLetters(text) {
  return text.replace(/\S/g, (letter) => String.fromCharCode(letter.charCodeAt(0) - 29));
}

describe('a line that both readings have', () => {
  it.each([
    ['an umlaut', 'Müller Versicherung', 'Miller Versicherung'],
    ['several umlauts', 'Gültig für Grüße', 'Giiltig fiir GriiBe'],
    ['a short amount', '10.00', 'IO.OO'],
    ['a space', 'terms of the lease', 'terms ofthe lease'],
    ['the spaces of short words', 'Plan A or B is open', 'Plan Aor Bis open'],
    ['a bullet', '• Bring your ticket', 'e Bring your ticket'],
    ['a row of digits', 'Sold 0 0 0 4', 'Sold 0004'],
    ['a row of dots', 'Contents ........ 4', 'Contents ccceee 4'],
    ['dots after a page number', 'Contents 4........', 'Contents ccceee 4'],
    ['a formula', 'C = { f (a, D) = Y }', 'C={f(a,D)=Y}'],
    ['single letters that are no word', 'Seats A B C D', 'Seats A B C D'],
  ])('keeps the embedded text where OCR could misread %s', (_name, embeddedText, ocrText) => {
    expect(mergeLine(embeddedText, ocrText).text).toBe(embeddedText);
  });

  it.each([
    ['letter spacing', 'H A R B O U R B A K E RY', 'HARBOUR BAKERY', 'HARBOUR BAKERY'],
    ['a spaced word of two letters', 'T E R M S O F U S E', 'TERMS OF USE', null],
    ['letter spacing with an accent', 'M Ü L L E R', 'MULLER', 'MÜLLER'],
    ['ligatures read as spaces', 'Certi cate of the o ce', 'Certificate of the office', null],
    ['a dropped ligature', 'Your ight is booked', 'Your flight is booked', null],
    ['a ligature beside an umlaut', 'Müller o ce', 'Miller office', 'Müller office'],
    ['a "ti" ligature', 'More informa on here', 'More information here', null],
    ['glyph ids', shiftLetters('chimney sweeping'), 'chimney sweeping', null],
  ])('repairs %s', (_name, embeddedText, ocrText, expectedText) => {
    expect(mergeLine(embeddedText, ocrText).text).toBe(expectedText ?? ocrText);
  });

  it('keeps the other reading for search', () => {
    expect(mergeLine('Müller GmbH', 'Miller GmbH').alternates).toEqual(['Miller GmbH']);
  });

  it('has no other reading where only punctuation differs', () => {
    expect(mergeLine('The tenant’s “copy”', 'The tenant\'s "copy"').alternates).toEqual([]);
  });

  it('is searchable whole where OCR also read it letter by letter', () => {
    expect(mergeLine('I N V O I C E', 'I N V O I C E').alternates).toEqual(['INVOICE']);
  });

  it('keeps the embedded text of a logo that OCR doubts', () => {
    expect(mergeLine('Harbour Bakery', 'Hwtouv Pukzny', { confidence: 0.4 }).text).toBe(
      'Harbour Bakery',
    );
  });
});

it('takes even short lines from OCR where the whole layer is glyph ids', () => {
  const texts = [...SCAN, 'Bye'];

  const { rows } = merge(createLines(texts.map(shiftLetters)), createLines(texts));

  expect(rows).toEqual(texts);
});

it('takes a short line from OCR where one font of the page is glyph ids', () => {
  const address = ['Alice Pemberton', 'Leeds'];

  const { rows } = merge(
    createLines([...PROSE, ...address.map(shiftLetters)]),
    createLines([...PROSE, ...address]),
  );

  expect(rows).toEqual([...PROSE, ...address]);
});

it('reads a scan with a typed footer from the top', () => {
  const footer = createLine('Copy of the records office', 30);

  const { rows } = merge([footer], [footer, ...createLines(SCAN)]);

  expect(rows).toEqual([...SCAN, footer.text]);
});

it('reads a scan under a typed watermark', () => {
  const watermark = { text: 'DRAFT', bounds: { x: 0, y: 0, width: 600, height: 400 } };

  expect(merge([watermark], createLines(SCAN)).rows).toEqual([...SCAN, 'DRAFT']);
});

it('puts the text of a picture where it is in a typed page', () => {
  const typedLines = [...createLines(PROSE), createLine('Thank you', 9)];
  const picture = [createLine('Taxi fare', 5), createLine('18.40', 5, { x: 300 })];

  const { rows } = merge(typedLines, [...picture, ...typedLines]);

  expect(rows).toEqual([...PROSE, 'Taxi fare  18.40', 'Thank you']);
});

it('adds nothing for a picture that OCR reads as noise', () => {
  const noise = createLine('[=] sae Ee', 6, { confidence: 0.3 });

  expect(merge(createLines(PROSE), [...createLines(PROSE), noise]).rows).toEqual(PROSE);
});

describe('an ornament that OCR is certain of', () => {
  it.each(['e', 'oO', '~ Y ~', 'ee Se a', 'W'])('does not add the line %j', (text) => {
    const ocrLines = [...createLines(PROSE), createLine(text, 8)];

    expect(merge(createLines(PROSE), ocrLines).rows).toEqual(PROSE);
  });

  it('adds nothing to the line that it is beside', () => {
    expect(mergeLine('Wedding menu', 'ee Wedding menu @s').text).toBe('Wedding menu');
  });

  it('does not make a page with little text a scan', () => {
    const title = createLine('Menu', 0);

    expect(merge([title], [title, ...createLines(['ee Se a', 'oO ae'], 4)]).rows).toEqual(['Menu']);
  });
});

describe('a filled form', () => {
  it.each(['M', 'CA', 'No', 'N/A', 'x', '2'])('has the short value %j', (value) => {
    const typedLines = createLines(['Answer', ...PROSE]);

    const { rows } = merge(typedLines, [...typedLines, createLine(value, 0, { x: 300 })]);

    expect(rows).toEqual([`Answer  ${value}`, ...PROSE]);
  });

  it('has a value that is a line of its own beside its label', () => {
    const typedLines = createLines(['Company', ...PROSE]);

    const { rows } = merge(typedLines, [...typedLines, createLine('Marigold', 0, { x: 300 })]);

    expect(rows).toEqual(['Company  Marigold', ...PROSE]);
  });

  it('has a value that OCR read in one line with its label', () => {
    expect(mergeLine('Gültig', 'Giiltig 31.03.2027').text).toBe('Gültig 31.03.2027');
  });

  it('has a value of one digit', () => {
    expect(mergeLine('Children', 'Children 2').text).toBe('Children 2');
  });

  it('keeps two labels in their row when a value is added between them', () => {
    const labels = [createLine('First name', 0), createLine('Last name', 0, { x: 300 })];
    const ocrLine = createLine('First name |Alice Last name', 0, { width: 390 });

    expect(merge(labels, [ocrLine]).rows).toEqual(['First name Alice  Last name']);
  });

  it('has a value without the dots that it is written on', () => {
    const { text } = mergeLine('Street ..........', 'Street ...14 Birchwood.....');

    expect(text).toBe('Street .......... 14 Birchwood');
  });

  it('has the values that are written over its rules', () => {
    const { text } = mergeLine('Name: ______ Policy: ______', 'Name: Marigold Policy: 58213');

    expect(text).toBe('Name: ______ Marigold Policy: ______ 58213');
  });
});

describe.each([
  [
    'Greek',
    ['Ο ενοικιαστής πληρώνει', 'την πρώτη ημέρα'],
    ['O evoikiaotng mAnpwvel', 'TNV mpwtn nuépa'],
  ],
  ['Chinese', ['承租人应于每月第一天支付', '租金共计 1200 元'], ['AKBA MT BA Ses', 'MSH 1200 TT']],
])('%s text that the engine cannot read', (_name, texts, gibberish) => {
  const embeddedLines = createLines(texts, 0, { width: 300 });

  it.each([0.82, null])('gets no gibberish of confidence %s', (confidence) => {
    const ocrLines = createLines([...gibberish, 'TAnpwvel Eva'], 0, { confidence });

    expect(merge(embeddedLines, ocrLines)).toEqual({ rows: texts, alternates: [] });
  });

  it('gets no gibberish where it was stored without bounds', () => {
    const ocrLines = createLines(gibberish, 0, { confidence: 0.7 });

    expect(merge(locateLines(texts, ocrLines), ocrLines).rows).toEqual(texts);
  });
});

describe('a layer in Greek or Cyrillic letters', () => {
  const SYMBOL_FONT_LETTERS = 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ';
  const mapToCyrillic = (text) =>
    text.replace(/[a-z]/gi, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0x3cf));
  const mapToGreek = (text) =>
    text.replace(/[a-z]/g, (letter) => SYMBOL_FONT_LETTERS[letter.charCodeAt(0) - 0x61]);

  it.each([
    ['Cyrillic', mapToCyrillic],
    ['Greek', mapToGreek],
  ])('is replaced if it is Latin text that was mapped to %s', (_name, mapLetters) => {
    const texts = [...PROSE, 'Total 12.00'];

    expect(merge(createLines(texts.map(mapLetters)), createLines(texts)).rows).toEqual(texts);
  });

  it('stays if OCR is not certain', () => {
    const texts = PROSE.map(mapToCyrillic);

    const { rows } = merge(createLines(texts), createLines(PROSE, 0, { confidence: 0.7 }));

    expect(rows).toEqual(texts);
  });

  it.each([
    ['МОСКВА РЕСТОРАН КОСМОС', 'MOCKBA PECTOPAH KOCMOC'],
    ['Договор аренды квартиры', 'AoroBop apeHgb KBapTupb'],
    ['Срок оплаты товара', 'Cpok onnatb toBapa'],
    ['ΚΑΤΑΣΤΗΜΑ ΑΘΗΝΩΝ', 'KATAZTHMA AOHNQN'],
    ['την πρώτη ημέρα του μήνα', 'tnv mpwtn nuépa tou unva'],
  ])('stays if it is the real text %j, which OCR is certain to be %j', (text, ocrText) => {
    expect(mergeLine(text, ocrText).text).toBe(text);
  });

  it('keeps a real line beside wrongly mapped ones', () => {
    const { rows } = merge(
      createLines([...PROSE.map(mapToCyrillic), 'Срок оплаты товара']),
      createLines([...PROSE, 'Cpok onnatb toBapa']),
    );

    expect(rows).toEqual([...PROSE, 'Срок оплаты товара']);
  });
});

it.each([0, 0.4, 1, 10])('shows an invisible layer once that is %d rows off', (offset) => {
  const { rows } = merge(createLines(PROSE, offset), createLines(PROSE));

  expect(rows).toEqual(PROSE);
});

it('keeps a line that is typed twice and also in a picture three times', () => {
  const typedLines = createLines([...PROSE, 'Total 12.00', 'Total 12.00']);

  const { rows } = merge(typedLines, [...typedLines, createLine('Total 12.00', 8)]);

  expect(rows).toEqual([...PROSE, ...Array(3).fill('Total 12.00')]);
});

it('keeps the order of two columns that OCR read across', () => {
  const columns = [...createLines(PROSE), ...createLines(SCAN, 0, { x: 500 })];
  const ocrLines = PROSE.map((text, index) =>
    createLine(`${text} ${SCAN[index] ?? ''}`.trim(), index),
  );

  expect(merge(columns, ocrLines).rows).toEqual([...PROSE, ...SCAN]);
});

describe('embedded text that was stored without bounds', () => {
  it('takes the bounds of its lines from OCR, in any order', () => {
    const ocrLines = createLines(['Miller Versicherung', ...PROSE]);

    const lines = locateLines([PROSE[1], 'Müller Versicherung'], ocrLines);

    expect(lines.map((line) => line.bounds)).toEqual([ocrLines[2].bounds, ocrLines[0].bounds]);
  });

  it('gives each of its repeated lines other bounds', () => {
    const texts = Array(20).fill('Total 12.00');
    const ocrLines = createLines(texts);

    const lines = locateLines(texts, ocrLines);

    expect(lines.map((line) => line.bounds)).toEqual(ocrLines.map((line) => line.bounds));
  });

  it('is replaced if it is glyph ids', () => {
    const ocrLines = createLines(SCAN);

    expect(merge(locateLines(SCAN.map(shiftLetters), ocrLines), ocrLines).rows).toEqual(SCAN);
  });

  it('has a row once that OCR read as two cells', () => {
    const ocrLines = [createLine('Free range eggs', 0), createLine('3.99', 0, { x: 400 })];

    const { rows } = merge(locateLines(['Free range eggs 3.99'], ocrLines), ocrLines);

    expect(rows).toEqual(['Free range eggs 3.99']);
  });
});
