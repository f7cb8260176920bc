import { isSameCode } from '@/lib/features/codes/payload';
import {
  findFailedCheckFormat,
  getPrintedValue,
  listTypedCodes,
  parseTypedValue,
} from '@/lib/features/codes/typedValue';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { decodeMatrix } from '@/test/support/zxingReader';

const MATRIX_FORMATS = ['qr', 'aztec', 'pdf417', 'datamatrix'];

function listCodes(value) {
  return listTypedCodes(createFakeClock(), value);
}

it.each([
  [' 4012 3456-7890\u00a012 ', '40123456789012'],
  ['\u202a4012–3456\u202c', '40123456'],
  ['４０１２ ٣٤٥٦', '40123456'],
  ['AB 12-34', 'AB 12-34'],
  ['-', '-'],
])('parses the text %j as %j', (text, expectedValue) => {
  expect(parseTypedValue(text, false).value).toBe(expectedValue);
});

it('keeps the separators of a number on request', () => {
  expect(parseTypedValue('4012-3456', true)).toEqual({ value: '4012-3456', hasSeparators: true });
});

it.each([
  ['4006381333931', ['ean13', 'code128', 'code39', 'codabar', 'code93', ...MATRIX_FORMATS]],
  ['4006381333932', ['code128', 'code39', 'codabar', 'code93', ...MATRIX_FORMATS]],
  ['036000291452', ['upc_a', 'code128', 'itf', 'code39', 'codabar', 'code93', ...MATRIX_FORMATS]],
  ['96385074', ['ean8', 'code128', 'itf', 'code39', 'codabar', 'code93', ...MATRIX_FORMATS]],
  ['04252614', ['upc_e', 'code128', 'itf', 'code39', 'codabar', 'code93', ...MATRIX_FORMATS]],
  ['AB-12', ['code128', 'code39', 'code93', ...MATRIX_FORMATS]],
  ['ab-12', ['code128', 'code93', ...MATRIX_FORMATS]],
  ['https://a.example', [...MATRIX_FORMATS, 'code128', 'code93']],
  ['Zoë 東京', MATRIX_FORMATS],
  ['', []],
  ['x'.repeat(8000), []],
])('offers the formats that can encode value %#', async (value, expectedFormats) => {
  const codes = await listCodes(value);

  expect(codes.map(({ format }) => format)).toEqual(expectedFormats);
});

it.each([
  '0036000291452',
  '036000291452',
  '04252614',
  '40123456789012',
  '*AB 12*',
  'a^b',
  'Zoë 東京',
])('draws %j so that a detector reads the same code in every offered format', async (value) => {
  const codes = await listCodes(value);

  const reads = await Promise.all(codes.map(({ matrix }) => decodeMatrix(matrix)));

  const differentCodes = codes.filter((code, index) => !isSameCode(code, reads[index]));
  expect(differentCodes.map(({ format }) => format)).toEqual([]);
});

it.each([
  ['4006381333932', 'ean13'],
  ['4006381333931', null],
  ['40063813339', null],
])('finds that the check digit of %s fails for %s', (value, expectedFormat) => {
  expect(findFailedCheckFormat(value)).toBe(expectedFormat);
});

it.each([
  ['itf', '40123456789012', '4012 3456 7890 12'],
  ['codabar', 'A212340A', '2123 40'],
  ['ean13', '4006381333931', '4 006381 333931'],
  ['qr', 'Zoë', 'Zoë'],
])('prints the %s value %s as %s', (format, value, expectedText) => {
  expect(getPrintedValue({ format, value, payloadBase64: null })).toBe(expectedText);
});

it('reports the likeliest code before it encodes the other formats', async () => {
  const controller = new AbortController();
  const onCode = jest.fn(() => controller.abort());

  const codes = await listTypedCodes(createFakeClock(), 'https://example.com', {
    signal: controller.signal,
    onCode,
  });

  expect(codes).toMatchObject([{ format: 'qr' }]);
  expect(onCode.mock.calls).toEqual([codes]);
});
