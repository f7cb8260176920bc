import {
  createLine,
  createLines,
  mergeLine,
  mergeToRows,
  PROSE,
  SCAN,
  shiftLetters,
} from '@/test/support/mergedReadings';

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
    expect(mergeLine('Müller GmbH', 'Miller GmbH').alternateTexts).toEqual(['Miller GmbH']);
  });

  it('has no other reading where only punctuation differs', () => {
    expect(mergeLine('The tenant’s “copy”', 'The tenant\'s "copy"').alternateTexts).toEqual([]);
  });

  it('is searchable as one word where OCR also read it letter by letter', () => {
    expect(mergeLine('I N V O I C E', 'I N V O I C E').alternateTexts).toEqual(['INVOICE']);
  });

  it('keeps the embedded text of a logo with low OCR confidence', () => {
    expect(mergeLine('Harbour Bakery', 'Hwtouv Pukzny', { confidence: 0.4 }).text).toBe(
      'Harbour Bakery',
    );
  });
});

it('takes even short lines from OCR where the entire layer is glyph ids', () => {
  const texts = [...SCAN, 'Bye'];

  const { rows } = mergeToRows(createLines(texts.map(shiftLetters)), createLines(texts));

  expect(rows).toEqual(texts);
});

it('takes a short line from OCR where one font of the page is glyph ids', () => {
  const address = ['Alice Pemberton', 'Leeds'];

  const { rows } = mergeToRows(
    createLines([...PROSE, ...address.map(shiftLetters)]),
    createLines([...PROSE, ...address]),
  );

  expect(rows).toEqual([...PROSE, ...address]);
});

it('reads a scan with a typed footer from the top', () => {
  const footer = createLine('Copy of the records office', 30);

  const { rows } = mergeToRows([footer], [footer, ...createLines(SCAN)]);

  expect(rows).toEqual([...SCAN, footer.text]);
});

it('reads a scan under a typed watermark', () => {
  const watermark = { text: 'DRAFT', bounds: { x: 0, y: 0, width: 600, height: 400 } };

  expect(mergeToRows([watermark], createLines(SCAN)).rows).toEqual([...SCAN, 'DRAFT']);
});

it('puts the text of a picture where it is in a typed page', () => {
  const typedLines = [...createLines(PROSE), createLine('Thank you', 9)];
  const picture = [createLine('Taxi fare', 5), createLine('18.40', 5, { x: 300 })];

  const { rows } = mergeToRows(typedLines, [...picture, ...typedLines]);

  expect(rows).toEqual([...PROSE, 'Taxi fare  18.40', 'Thank you']);
});

it('adds nothing for a picture that OCR reads as noise', () => {
  const noise = createLine('[=] sae Ee', 6, { confidence: 0.3 });

  expect(mergeToRows(createLines(PROSE), [...createLines(PROSE), noise]).rows).toEqual(PROSE);
});

describe('an ornament with high OCR confidence', () => {
  it.each(['e', 'oO', '~ Y ~', 'ee Se a', 'W'])('does not add the line %j', (text) => {
    const ocrLines = [...createLines(PROSE), createLine(text, 8)];

    expect(mergeToRows(createLines(PROSE), ocrLines).rows).toEqual(PROSE);
  });

  it('adds nothing to the line that it is beside', () => {
    expect(mergeLine('Wedding menu', 'ee Wedding menu @s').text).toBe('Wedding menu');
  });

  it('does not make a page with little text a scan', () => {
    const title = createLine('Menu', 0);

    expect(mergeToRows([title], [title, ...createLines(['ee Se a', 'oO ae'], 4)]).rows).toEqual([
      'Menu',
    ]);
  });
});

describe('a filled form', () => {
  it.each(['M', 'CA', 'No', 'N/A', 'x', '2'])('has the short value %j', (value) => {
    const typedLines = createLines(['Answer', ...PROSE]);

    const { rows } = mergeToRows(typedLines, [...typedLines, createLine(value, 0, { x: 300 })]);

    expect(rows).toEqual([`Answer  ${value}`, ...PROSE]);
  });

  it('has a value that is a line of its own beside its label', () => {
    const typedLines = createLines(['Company', ...PROSE]);

    const { rows } = mergeToRows(typedLines, [
      ...typedLines,
      createLine('Marigold', 0, { x: 300 }),
    ]);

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

    expect(mergeToRows(labels, [ocrLine]).rows).toEqual(['First name Alice  Last name']);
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

it.each([0, 0.4, 1, 10])(
  'does not duplicate an invisible layer that is offset by %d rows',
  (offset) => {
    const { rows } = mergeToRows(createLines(PROSE, offset), createLines(PROSE));

    expect(rows).toEqual(PROSE);
  },
);

it('keeps all three copies of a line that is typed twice and is also in a picture', () => {
  const typedLines = createLines([...PROSE, 'Total 12.00', 'Total 12.00']);

  const { rows } = mergeToRows(typedLines, [...typedLines, createLine('Total 12.00', 8)]);

  expect(rows).toEqual([...PROSE, ...Array(3).fill('Total 12.00')]);
});

it('keeps the order of two columns that OCR read across', () => {
  const columns = [...createLines(PROSE), ...createLines(SCAN, 0, { x: 500 })];
  const ocrLines = PROSE.map((text, index) =>
    createLine(`${text} ${SCAN[index] ?? ''}`.trim(), index),
  );

  expect(mergeToRows(columns, ocrLines).rows).toEqual([...PROSE, ...SCAN]);
});
