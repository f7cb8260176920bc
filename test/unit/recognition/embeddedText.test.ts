import { listReadableLines } from '@/lib/features/recognition/embeddedText';

const PROSE = 'The tenant shall pay the rent on the first day. '.repeat(3).trim();

function readText(embeddedText) {
  return listReadableLines({ embeddedText })
    .map((line) => line.text)
    .join('\n');
}

it.each([
  ['prose', PROSE],
  ['a few words', 'Row K, seat 14'],
  ['Japanese prose, which has no spaces', '賃借人は毎月末日までに翌月分の賃料を支払う。'.repeat(3)],
  ['a table of contents', `Getting started ${'.'.repeat(60)} 4\n`.repeat(12).trim()],
  [
    'a table of contents with spaced leaders',
    `Getting started ${'. '.repeat(40)}4\n`.repeat(12).trim(),
  ],
])('uses %s', (_description, text) => {
  expect(readText(text)).toBe(text);
});

it.each([
  ['private-use characters', `${PROSE} ${'\ue001\ue002 '.repeat(10)}`],
  ['replacement characters', PROSE.replaceAll('e', '\ufffd')],
  ['byte-swapped UTF-16', Buffer.from(PROSE, 'utf16le').swap16().toString('utf16le')],
  ['glyph indexes shown as punctuation', '!"#$ %&AB( )*+,CD '.repeat(20)],
])('returns no text for a page with %s', (_description, text) => {
  expect(readText(text)).toBe('');
});

it('drops only the line whose font has no Unicode map', () => {
  expect(readText(`\ue001\ue002\ue003\ue004\n${PROSE}`)).toBe(PROSE);
});

it('removes carriage returns and other control characters', () => {
  expect(readText(`${PROSE}\r\nSig\0ned`)).toBe(`${PROSE}\nSigned`);
});

it.each([
  ['Pr¨ufung', 'Prüfung'],
  ['Geb¨ uhren', 'Gebühren'],
  ['Gebu¨hren', 'Gebühren'],
  ['Pru\u0308fung', 'Prüfung'],
  ['¨Ubung', 'Übung'],
  ['d´ej`a pr´ef´er´e', 'déjà préféré'],
  ['Voil`a, `a Paris', 'Voilà, à Paris'],
  ['fran¸cais', 'français'],
  ['Garc´ıa Mu˜noz', 'García Muñoz'],
  ['o\ufb03ce', 'office'],
])('reads %s as %s', (text, expectedText) => {
  expect(readText(text)).toBe(expectedText);
});

it.each(['It´s Peter´s', 'Run `add` first', 'L´été à l´eau'])('leaves %s unchanged', (text) => {
  expect(readText(text)).toBe(text);
});
