import { assignOcrBounds } from '@/lib/features/recognition/assignOcrBounds';
import { createLines, mergeLine, mergeToRows, PROSE } from '@/test/support/mergedReadings';

describe.each([
  [
    'Greek',
    ['Ο ενοικιαστής πληρώνει', 'την πρώτη ημέρα'],
    ['O evoikiaotng mAnpwvel', 'TNV mpwtn nuépa'],
  ],
  ['Chinese', ['承租人应于每月第一天支付', '租金共计 1200 元'], ['AKBA MT BA Ses', 'MSH 1200 TT']],
])('%s text that the engine cannot read', (_name, texts, misreadTexts) => {
  const embeddedLines = createLines(texts, 0, { width: 300 });

  it.each([0.82, null])('gets no misread text of confidence %s', (confidence) => {
    const ocrLines = createLines([...misreadTexts, 'TAnpwvel Eva'], 0, { confidence });

    expect(mergeToRows(embeddedLines, ocrLines)).toEqual({ rows: texts, alternateTexts: [] });
  });

  it('gets no misread text where it was stored without bounds', () => {
    const ocrLines = createLines(misreadTexts, 0, { confidence: 0.7 });

    expect(mergeToRows(assignOcrBounds(texts, ocrLines), ocrLines).rows).toEqual(texts);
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

    expect(mergeToRows(createLines(texts.map(mapLetters)), createLines(texts)).rows).toEqual(texts);
  });

  it('is kept if the OCR confidence is low', () => {
    const texts = PROSE.map(mapToCyrillic);

    const { rows } = mergeToRows(createLines(texts), createLines(PROSE, 0, { confidence: 0.7 }));

    expect(rows).toEqual(texts);
  });

  it.each([
    ['МОСКВА РЕСТОРАН КОСМОС', 'MOCKBA PECTOPAH KOCMOC'],
    ['Договор аренды квартиры', 'AoroBop apeHgb KBapTupb'],
    ['Срок оплаты товара', 'Cpok onnatb toBapa'],
    ['ΚΑΤΑΣΤΗΜΑ ΑΘΗΝΩΝ', 'KATAZTHMA AOHNQN'],
    ['την πρώτη ημέρα του μήνα', 'tnv mpwtn nuépa tou unva'],
  ])('is kept if it is the real text %j, which OCR confidently reads as %j', (text, ocrText) => {
    expect(mergeLine(text, ocrText).text).toBe(text);
  });

  it('keeps a real line beside wrongly mapped ones', () => {
    const { rows } = mergeToRows(
      createLines([...PROSE.map(mapToCyrillic), 'Срок оплаты товара']),
      createLines([...PROSE, 'Cpok onnatb toBapa']),
    );

    expect(rows).toEqual([...PROSE, 'Срок оплаты товара']);
  });
});
