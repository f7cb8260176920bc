import { createCodeDetector } from '@/lib/device/codeDetector';

const URI = 'file:///page.png';

function detectCodes(result) {
  const position = {
    topLeft: { x: 10, y: 20 },
    topRight: { x: 110, y: 20 },
    bottomRight: { x: 110, y: 70 },
    bottomLeft: { x: 10, y: 70 },
  };
  const defaults = { position, text: '1', bytesBase64: '', bytesEciBase64: '', extra: '' };
  const json = JSON.stringify([{ ...defaults, ...result }]);
  return createCodeDetector({ readBarcodes: async () => json }).detectCodes(URI);
}

it.each([
  ['complete, as on iOS', 'A\0B'],
  ['truncated, as on Android', 'A'],
])('keeps a payload with NUL intact when its text is %s', async (_description, text) => {
  const codes = await detectCodes({
    format: 'Aztec',
    text,
    bytesBase64: 'QQBC',
    symbologyIdentifier: ']z0',
  });

  expect(codes).toEqual([
    {
      format: 'aztec',
      value: 'A\0B',
      payloadBytes: Uint8Array.of(65, 0, 66),
      symbologyIdentifier: ']z0',
      bounds: { x: 10, y: 20, width: 100, height: 50 },
    },
  ]);
});

it('reads the ECIs of a symbol', async () => {
  const [code] = await detectCodes({
    format: 'QR Code',
    bytesBase64: btoa('\xb0\xa2'),
    bytesEciBase64: btoa(']Q2\\000029\xb0\xa2'),
    symbologyIdentifier: ']Q1',
  });

  expect(code.eciMarkers).toEqual([{ offset: 0, eci: 29 }]);
});

it('takes the printed digits of a UPC-E symbol from its extra fields', async () => {
  const extra = JSON.stringify({ UPCE: '01234565' });

  const [code] = await detectCodes({ format: 'UPC_E', text: '0012345000065', extra });

  expect(code.value).toBe('01234565');
});

describe.each([
  ['QR Code', 'QR_CODE', 'qr'],
  ['Aztec Code', 'AZTEC_CODE', 'aztec'],
  ['Data Matrix', 'DATA_MATRIX', 'datamatrix'],
  ['PDF417', 'PDF_417', 'pdf417'],
  ['EAN-13', 'EAN_13', 'ean13'],
  ['EAN-8', 'EAN_8', 'ean8'],
  ['UPC-A', 'UPC_A', 'upc_a'],
  ['Code 128', 'CODE_128', 'code128'],
  ['Code 39 Standard', 'CODE_39_STD', 'code39'],
  ['Code 93', 'CODE_93', 'code93'],
  ['ITF-14', 'ITF_14', 'itf'],
  ['Codabar', 'CODABAR', 'codabar'],
])('the format %s', (iosName, androidName, format) => {
  it.each([iosName, androidName])(`is parsed from %s as ${format}`, async (name) => {
    expect(await detectCodes({ format: name })).toMatchObject([{ format }]);
  });
});

it('drops a format that the app cannot redraw', async () => {
  expect(await detectCodes({ format: 'MICRO_QR_CODE' })).toEqual([]);
});

it('rejects when the module fails, so that the page is not stored as having no codes', async () => {
  const readBarcodes = () => Promise.reject(new Error('The file at uri cannot be decoded'));

  await expect(createCodeDetector({ readBarcodes }).detectCodes(URI)).rejects.toThrow('decoded');
});
