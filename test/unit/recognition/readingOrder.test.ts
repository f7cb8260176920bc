import { arrangeLines, joinArrangedLines } from '@/lib/features/recognition/readingOrder';

const LINE_HEIGHT = 20;
const ROW_PITCH = 26;
const ITEMS = ['Whole milk, two litres', 'Bread', 'Free range eggs', 'Salted butter', 'TOTAL'];
const RECEIPT_ROWS = ITEMS.map((item, index) => `${item}  ${index + 1}.99`);

function arrangeText(lines) {
  return joinArrangedLines(arrangeLines(lines));
}

function createLine(text, x, rowIndex, width = text.length * 10) {
  return { text, bounds: { x, y: rowIndex * ROW_PITCH, width, height: LINE_HEIGHT } };
}

function createReceipt() {
  return [
    ...ITEMS.map((_item, index) => createLine(`${index + 1}.99`, 500, index)),
    ...ITEMS.map((item, index) => createLine(item, 0, index)),
  ];
}

function createColumn(name, x, firstRowIndex) {
  return [0, 1, 2, 3].map((index) =>
    createLine(`${name} column of prose, line ${index}`, x, firstRowIndex + index, 300),
  );
}

function rotateLine({ text, bounds: { x, y, width, height } }, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const size = {
    width: width * cosine + height * Math.abs(sine),
    height: height * cosine + width * Math.abs(sine),
  };
  const origin = {
    x: centerX * cosine - centerY * sine - size.width / 2,
    y: centerX * sine + centerY * cosine - size.height / 2,
  };
  return { text, bounds: { ...origin, ...size } };
}

function listRows(lines) {
  return arrangeText(lines).split('\n').filter(Boolean);
}

function listTexts(lines) {
  return lines.map((line) => line.text);
}

it.each([0, 1, -2, 4])('puts each label beside its amount at a skew of %i degrees', (degrees) => {
  const lines = createReceipt().map((line) => rotateLine(line, degrees));

  expect(listRows(lines)).toEqual(RECEIPT_ROWS);
});

it("uses the engine's angle on a steeply skewed photo", () => {
  const lines = createReceipt().map((line) => ({ ...rotateLine(line, 12), angle: 12 }));

  expect(listRows(lines)).toEqual(RECEIPT_ROWS);
});

it.each([0, 2, -3])('reads prose columns sequentially at a skew of %i degrees', (degrees) => {
  const lines = [
    createLine('A heading that spans all of the columns', 100, 0, 800),
    ...createColumn('First', 0, 1),
    ...createColumn('Second', 340, 1),
    ...createColumn('Third', 680, 1),
    createLine('A footnote that spans all of the columns', 0, 5, 980),
  ];

  const rows = listRows(lines.map((line) => rotateLine(line, degrees)).reverse());

  expect(rows).toEqual(listTexts(lines));
});

it('keeps the rows of a table below two columns of prose', () => {
  const columns = [...createColumn('First', 0, -9), ...createColumn('Second', 340, -9)];

  expect(listRows([...createReceipt(), ...columns])).toEqual([
    ...listTexts(columns),
    ...RECEIPT_ROWS,
  ]);
});

it('reads two lists sequentially when their lines do not align', () => {
  const lines = [
    ...ITEMS.map((item, index) => createLine(item, 0, index)),
    ...ITEMS.map((item, index) => createLine(`Or ${item}`, 400, index * 1.3 + 0.4)),
  ];

  expect(listRows(lines)).toEqual(listTexts(lines));
});

it("keeps a form's text values beside their labels", () => {
  const lines = ITEMS.flatMap((item, index) => [
    createLine(item, 0, index),
    createLine('In stock', 400, index),
  ]);

  expect(listRows(lines)).toEqual(ITEMS.map((item) => `${item}  In stock`));
});

it('reads a row of right-to-left text from the right', () => {
  expect(arrangeText([createLine('12.99', 0, 0), createLine('סך הכול', 400, 0)])).toBe(
    'סך הכול  12.99',
  );
});

it('separates paragraphs with an empty line', () => {
  const lines = [createLine('One', 0, 0), createLine('Two', 0, 1), createLine('Three', 0, 4)];

  expect(arrangeText(lines)).toBe('One\nTwo\n\nThree');
});

it('puts a sideways margin note last', () => {
  const note = { text: 'Form 12-B', bounds: { x: 600, y: 0, width: 20, height: 120 } };

  expect(listRows([note, ...createReceipt()])).toEqual([...RECEIPT_ROWS, 'Form 12-B']);
});

it('returns no text for no lines', () => {
  expect(arrangeText([])).toBe('');
});
