import { scanFromURLAsync } from 'expo-camera';

import { codeDetector as androidCodeDetector } from '@/lib/device/android/codeDetector';
import { createCodeDetector as createIosCodeDetector } from '@/lib/device/ios/codeDetector';
import { CODE_FORMATS } from '@/lib/services/codeDetector';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));

const URI = 'file:///page.png';

describe('iOS', () => {
  function detectCodes(result) {
    const position = {
      topLeft: { x: 10, y: 20 },
      topRight: { x: 110, y: 20 },
      bottomRight: { x: 110, y: 70 },
      bottomLeft: { x: 10, y: 70 },
    };
    const json = JSON.stringify([
      { position, bytesBase64: '', bytesEciHex: '', extra: {}, ...result },
    ]);
    return createIosCodeDetector({ readBarcodes: async () => json }).detectCodes(URI);
  }

  it('keeps a payload with NUL intact', async () => {
    const codes = await detectCodes({
      format: 'Aztec',
      text: 'A\0B',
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
      format: 'QRCode',
      bytesBase64: 'sKI=',
      bytesEciHex: '5D 51 32 5C 30 30 30 30 32 39 B0 A2',
      symbologyIdentifier: ']Q1',
    });

    expect(code.eciMarkers).toEqual([{ offset: 0, eci: 29 }]);
  });

  it('takes the printed digits of a UPC-E symbol from its extra fields', async () => {
    const [code] = await detectCodes({
      format: 'UPCE',
      text: '0012345000065',
      extra: { UPCE: '01234565' },
    });

    expect(code.value).toBe('01234565');
  });
});

describe('Android', () => {
  function detectCodes(barcode) {
    const bounds = { origin: { x: 10, y: 20 }, size: { width: 100, height: 50 } };
    scanFromURLAsync.mockResolvedValue([{ type: 256, data: 'display value', bounds, ...barcode }]);
    return androidCodeDetector.detectCodes(URI);
  }

  it('requests all ten formats', async () => {
    await detectCodes({ raw: 'a' });

    expect(scanFromURLAsync).toHaveBeenLastCalledWith(URI, CODE_FORMATS);
  });

  it.each([
    [1, 'code128'],
    [2, 'code39'],
    [16, 'datamatrix'],
    [32, 'ean13'],
    [64, 'ean8'],
    [256, 'qr'],
    [512, 'upc_a'],
    [1024, 'upc_e'],
    [2048, 'pdf417'],
    [4096, 'aztec'],
  ])('maps the ML Kit format %i to %s', async (type, expectedFormat) => {
    const [code] = await detectCodes({ type, raw: '1' });

    expect(code.format).toBe(expectedFormat);
  });

  it('keeps the raw value untrimmed, with its bytes', async () => {
    const [code] = await detectCodes({ raw: 'A ' });

    expect([code.value, ...code.payloadBytes]).toEqual(['A ', 65, 32]);
  });

  it.each(['Café', 'A\uFFFDB'])('gives no bytes for %s, whose encoding is unknown', async (raw) => {
    const [code] = await detectCodes({ raw });

    expect(code.payloadBytes).toBeNull();
  });

  it('gives no bytes when only the display value is known', async () => {
    expect(await detectCodes({ raw: null })).toMatchObject([
      { value: 'display value', payloadBytes: null },
    ]);
  });

  it.each([
    [1, ']C1', ']C1'],
    [16, '\u001d', ']d2'],
  ])(
    'moves the GS1 marker of format %i to the identifier',
    async (type, prefix, symbologyIdentifier) => {
      const codes = await detectCodes({ type, raw: `${prefix}0109506000134352` });

      expect(codes).toMatchObject([{ value: '0109506000134352', symbologyIdentifier }]);
    },
  );

  it('drops a barcode without any value', async () => {
    expect(await detectCodes({ raw: null, data: null })).toEqual([]);
  });
});
