import fc from 'fast-check';

import { encodeCode } from '@/lib/features/codes/encodeCode';
import { BOARDING_PASS } from '@/test/support/boardingPass';
import { decodeMatrix } from '@/test/support/zxingReader';

const MATRIX_FORMATS = ['qr', 'aztec', 'datamatrix', 'pdf417'];
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 15 };
const GS1_VALUE = '01095040000591012112345678p901\x1d101234567p';

function createCode(format, value, bytes = Buffer.from(value), symbologyIdentifier = null) {
  return {
    format,
    value,
    payloadBase64: Buffer.from(bytes).toString('base64'),
    symbologyIdentifier,
  };
}

function createBinaryCode(format, bytes) {
  return createCode(format, '', bytes);
}

async function redrawAndDecode(code) {
  return decodeMatrix(await encodeCode(code));
}

describe.each(MATRIX_FORMATS)('a redrawn %s code', (format) => {
  it.each([
    ['ASCII', 'Seat 14A ^FNC1 ^^', Buffer.from('Seat 14A ^FNC1 ^^')],
    ['UTF-8', 'Zürich → 東京', Buffer.from('Zürich → 東京')],
    ['Latin-1', 'Cafés £12', Buffer.from('Cafés £12', 'latin1')],
    ['Shift JIS', 'モバイル', Buffer.from('8382836f8343838b', 'hex')],
  ])('keeps %s bytes and text without an ECI', async (_characterSet, value, bytes) => {
    const code = createCode(format, value, bytes);

    const decoded = await redrawAndDecode(code);

    expect(decoded).toMatchObject({ value, payloadBase64: code.payloadBase64, hasEci: false });
  });

  it.each([
    ['Latin-1 that is valid UTF-8', 'Ã©', Buffer.from('c3a9', 'hex')],
    [
      'Shift JIS that is valid Latin-1',
      'Room number 12 茗',
      Buffer.from('Room number 12 \xe4\xaa', 'latin1'),
    ],
    ['UTF-16', 'Ωmega', Buffer.from('Ωmega', 'utf16le').swap16()],
  ])('declares %s with an ECI', async (_characterSet, value, bytes) => {
    const code = createCode(format, value, bytes);

    const decoded = await redrawAndDecode(code);

    expect(decoded).toMatchObject({ value, payloadBase64: code.payloadBase64, hasEci: true });
  });

  it.each([
    ['UTF-8 with a redundant ECI', 'Gate', '47617465', [{ offset: 0, eci: 26 }]],
    ['GB 2312', '阿', 'b0a2', [{ offset: 0, eci: 29 }]],
    [
      'Greek, a backslash, a caret and Cyrillic',
      'α\\^б',
      'e15c5ed1',
      [
        { offset: 0, eci: 9 },
        { offset: 3, eci: 7 },
      ],
    ],
  ])('keeps the ECIs of %s', async (_description, value, hex, eciMarkers) => {
    const { symbologyIdentifier: _, ...code } = createCode(format, value, Buffer.from(hex, 'hex'));

    expect(await redrawAndDecode({ ...code, eciMarkers })).toMatchObject({ ...code, eciMarkers });
  });

  it('finds no ECI in a payload that only looks like one', async () => {
    const decoded = await redrawAndDecode(createCode(format, '\\000026'));

    expect(decoded.eciMarkers).toBeUndefined();
  });

  it('keeps binary data with NUL, without an ECI', async () => {
    const bytes = Buffer.from('2355543031000078daff00c3a9', 'hex');
    const code = createCode(format, bytes.toString('latin1'), bytes);

    const decoded = await redrawAndDecode(code);

    expect(decoded).toMatchObject({ payloadBase64: code.payloadBase64, hasEci: false });
  });

  it('decodes to any bytes that it was given', async () => {
    const bytesArbitrary = fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' });

    await fc.assert(
      fc.asyncProperty(bytesArbitrary, async (bytes) => {
        const code = createBinaryCode(format, bytes);
        expect((await redrawAndDecode(code)).payloadBase64).toBe(code.payloadBase64);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['utf8', fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 })],
    ['utf8', fc.stringMatching(/^[ -~\r\n]{1,200}$/, { size: 'medium' })],
    ['latin1', fc.stringMatching(/^[ a-z\xa1-\xff]{1,12}$/)],
  ])('decodes to any %s text that it was given (%#)', async (encoding, textArbitrary) => {
    await fc.assert(
      fc.asyncProperty(textArbitrary, async (value) => {
        const code = createCode(format, value, Buffer.from(value, encoding));
        expect(await redrawAndDecode(code)).toMatchObject({
          value,
          payloadBase64: code.payloadBase64,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a redrawn linear code', () => {
  it.each([
    ['ean13', '4006381333931'],
    ['ean8', '96385074'],
    ['upc_a', '036000291452'],
    ['upc_e', '04252614'],
    ['code128', 'Order 42-a'],
    ['code39', 'GATE-12'],
    ['code39', 'LAB/PC/A17'],
    ['code39', 'A+B$C%D'],
    ['code39', '204819'],
    ['code39', '-12345678'],
    ['itf', '4471002093'],
    ['itf', '15400141288763'],
    ['codabar', 'A21234000567890B'],
    ['codabar', 'C1-$:/.+D'],
    ['code93', 'LIB/P+A$%0047710'],
  ])('decodes to the same %s value %s', async (format, value) => {
    expect(await redrawAndDecode(createCode(format, value))).toMatchObject({ format, value });
  });

  it('decodes to any Code 128 bytes that it was given', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 2, maxLength: 20 }), async (bytes) => {
        const code = createBinaryCode('code128', bytes);
        expect((await redrawAndDecode(code)).payloadBase64).toBe(code.payloadBase64);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['code39', /^[\dA-Z$%/+. -]{2,12}$/],
    ['code93', /^[\x01-\x7f]{2,12}$/],
    ['itf', /^(\d\d){3,20}$/],
    ['codabar', /^[A-D][\d$:/.+-]{2,16}[A-D]$/],
  ])('decodes to any %s data characters that it was given', async (format, pattern) => {
    await fc.assert(
      fc.asyncProperty(fc.stringMatching(pattern), async (value) => {
        const code = createCode(format, value);
        expect((await redrawAndDecode(code)).payloadBase64).toBe(code.payloadBase64);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the shift characters of Full ASCII Code 39', async () => {
    const code = createCode('code39', 'Gates!', Buffer.from('G+A+T+E+S/A'), ']A0');

    expect(await redrawAndDecode(code)).toMatchObject(code);
  });

  it.each([
    ['ean13', '9781234567897', '978123456789751299'],
    ['ean13', '9771234567003', '977123456700307'],
    ['ean8', '96385074', '9638507412'],
    ['upc_a', '036000291452', '003600029145212345'],
    ['upc_e', '04252614', '004210000526412'],
  ])('keeps the add-on of the %s code %s', async (format, value, payload) => {
    const code = createCode(format, value, Buffer.from(payload), ']E3');

    expect(await redrawAndDecode(code)).toMatchObject(code);
  });
});

it.each([
  ['code128', ']C1'],
  ['datamatrix', ']d2'],
  ['datamatrix', ']d8'],
  ['qr', ']Q3'],
  ['aztec', ']z1'],
])('preserves the GS1 mode of a %s code (%s)', async (format, symbologyIdentifier) => {
  const code = createCode(format, GS1_VALUE, Buffer.from(GS1_VALUE), symbologyIdentifier);

  expect(await redrawAndDecode(code)).toMatchObject(code);
});

it('fits the largest QR payload by lowering the error correction', async () => {
  const value = 'lorem ipsum '.repeat(250).slice(0, 2953);

  expect((await redrawAndDecode(createCode('qr', value))).value).toBe(value);
});

it.each([
  [BOARDING_PASS, 3],
  [BOARDING_PASS.repeat(3), 4],
])(
  'draws a PDF417 boarding pass narrow enough for a watch (%#)',
  async (value, dataColumnCount) => {
    const matrix = await encodeCode(createCode('pdf417', value));

    expect(matrix.columnCount).toBe(69 + 17 * dataColumnCount);
  },
);

it.each([
  ['an unknown payload', { ...createCode('aztec', 'lossy\ufffd'), payloadBase64: null }],
  ['text in an unknown character set', createCode('qr', '阿', Buffer.from('b0a2', 'hex'))],
  ['a payload past the capacity', createCode('qr', 'x'.repeat(2954))],
  ['a wrong check digit', createCode('ean13', '4006381333930')],
  ['a missing check digit', createCode('ean13', '400638133393')],
  ['Code 39 whose shift pairs are lost', createCode('code39', '10', Buffer.from('10'), ']A4')],
  ['a percent sign in GS1 QR', createCode('qr', '10a%b', Buffer.from('10a%b'), ']Q3')],
  ['a part of a sequence', createCode('aztec', '3456', Buffer.from('3456'), ']z6')],
  ['an AIM application indicator', createCode('qr', '37AA', Buffer.from('37AA'), ']Q5')],
])('returns null for %s', async (_description, code) => {
  expect(await encodeCode(code)).toBeNull();
});
