import { appendMissedLines, getUsableEmbeddedText } from '@/lib/features/recognition/embeddedText';

const PROSE = 'The tenant shall pay the rent on the first day. '.repeat(3).trim();

function getText(embeddedText, crop = null) {
  return getUsableEmbeddedText({ embeddedText, crop })?.ocrText ?? null;
}

it.each([
  ['prose', PROSE],
  ['Japanese prose, which has no spaces', '賃借人は毎月末日までに翌月分の賃料を支払う。'.repeat(3)],
  ['a table of contents', `Getting started ${'.'.repeat(60)} 4\n`.repeat(12).trim()],
  [
    'a table of contents with spaced leaders',
    `Getting started ${'. '.repeat(40)}4\n`.repeat(12).trim(),
  ],
])('uses %s', (_description, text) => {
  expect(getText(text)).toBe(text);
});

it.each([
  ['a stamp on a scan', 'Scanned with ScanApp, page 1 of 3'],
  ['private-use characters', `${PROSE} ${'\ue001\ue002 '.repeat(10)}`],
  ['replacement characters', PROSE.replaceAll('e', '\ufffd')],
  ['byte-swapped UTF-16', Buffer.from(PROSE, 'utf16le').swap16().toString('utf16le')],
  ['glyph indexes shown as punctuation', '!"#$ %&AB( )*+,CD '.repeat(20)],
])('leaves a page with %s to OCR', (_description, text) => {
  expect(getText(text)).toBeNull();
});

it('leaves a cropped page to OCR', () => {
  expect(getText(PROSE, { x: 0, y: 0, width: 100, height: 100 })).toBeNull();
});

it('removes carriage returns and stray control characters', () => {
  expect(getText(`${PROSE}\r\nSig\0ned`)).toBe(`${PROSE}\nSigned`);
});

describe('a short embedded text', () => {
  it('adds only the lines that OCR missed', () => {
    const page = { embeddedText: 'ADMIT ONE\nRow K, seat 14', crop: null };

    expect(appendMissedLines('Admit one\nLogo', page)).toBe('Admit one\nLogo\n\nRow K, seat 14');
  });

  it('adds nothing to a cropped page', () => {
    const page = { embeddedText: 'Cut off', crop: { x: 0, y: 0, width: 100, height: 100 } };

    expect(appendMissedLines('Admit one', page)).toBe('Admit one');
  });
});
