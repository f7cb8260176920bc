import { detectPageCodes } from '@/lib/features/codes/detectPageCodes';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

function createDetection(format, value, [x, y, width, height] = [100, 100, 400, 400]) {
  const bounds = { x, y, width, height };
  return { format, value, payloadBytes: Buffer.from(value), symbologyIdentifier: null, bounds };
}

/** Each entry of `passes` is what the detector returns for one image. */
async function detectCodes(passes) {
  const dependencies = await createTestDependencies();
  const page = { sourceWidth: 2000, sourceHeight: 1000 };
  const { pages } = await seedDocument(dependencies, { pages: [page] });
  dependencies.codeDetector.detectCodes = async () => passes.shift() ?? [];

  const codes = await detectPageCodes(dependencies, pages[0]);
  return { codes, values: codes.map((code) => code.value) };
}

it('lists several codes from top to bottom, and a duplicate once', async () => {
  const { values } = await detectCodes([
    [
      createDetection('qr', 'second', [0, 500, 100, 100]),
      createDetection('qr', 'first', [0, 0, 100, 100]),
      createDetection('qr', 'first', [0, 800, 100, 100]),
    ],
  ]);

  expect(values).toEqual(['first', 'second']);
});

it('drops a linear code inside a two-dimensional one, and keeps one beside it', async () => {
  const { values } = await detectCodes([
    [
      createDetection('qr', 'dense'),
      createDetection('upc_e', '04252614', [150, 300, 200, 2]),
      createDetection('code128', 'beside', [600, 300, 200, 80]),
    ],
  ]);

  expect(values).toEqual(['dense', 'beside']);
});

it('retries at another scale, and stores bounds as fractions of the page', async () => {
  const { codes } = await detectCodes([
    [],
    [createDetection('qr', 'blurred', [100, 100, 200, 200])],
  ]);

  expect(codes[0].bounds).toEqual({
    x: 0.1,
    y: 0.2,
    width: expect.closeTo(0.2),
    height: expect.closeTo(0.4),
  });
});

it('discards a linear code that a retry read from a few scan lines', async () => {
  const { values } = await detectCodes([[], [createDetection('ean8', '96385074', [0, 0, 200, 4])]]);

  expect(values).toEqual([]);
});

it('adds a code of another scale to one that was already found', async () => {
  const { values } = await detectCodes([
    [createDetection('qr', 'sharp', [0, 0, 200, 200])],
    [
      createDetection('qr', 'sharp', [0, 0, 100, 100]),
      createDetection('code128', 'blurred', [500, 300, 200, 60]),
    ],
  ]);

  expect(values).toEqual(['sharp', 'blurred']);
});

it('ignores another value that a retry reads from the same linear code', async () => {
  const { values } = await detectCodes([
    [createDetection('ean8', '96385074', [0, 200, 400, 20])],
    [createDetection('ean8', '55123457', [0, 120, 200, 60])],
  ]);

  expect(values).toEqual(['96385074']);
});

it('lists stacked linear codes of one scale separately', async () => {
  const { values } = await detectCodes([
    [
      createDetection('code128', 'SN123', [0, 0, 400, 40]),
      createDetection('code128', 'SN1234', [0, 60, 400, 40]),
    ],
  ]);

  expect(values).toEqual(['SN123', 'SN1234']);
});

it('lists a retail code once, with the add-on that only some scan lines cross', async () => {
  const payloadBytes = Buffer.from('978123456789751299');
  const { codes } = await detectCodes([
    [
      createDetection('ean13', '9781234567897', [90, 60, 285, 30]),
      { ...createDetection('ean13', '9781234567897', [90, 92, 450, 100]), payloadBytes },
    ],
  ]);

  expect(codes).toMatchObject([{ payloadBase64: payloadBytes.toString('base64') }]);
});

it('replaces a partial ITF read with the complete read of a retry', async () => {
  const { values } = await detectCodes([
    [createDetection('itf', '447100', [0, 0, 240, 40])],
    [createDetection('itf', '4471002093', [0, 0, 200, 60])],
  ]);

  expect(values).toEqual(['4471002093']);
});

it.each([
  ['HTTPS://EXAMPLE.COM/A', true],
  ['tel:+15550100', false],
])('marks %s with isUrl %s', async (value, expectedIsUrl) => {
  const { codes } = await detectCodes([[createDetection('qr', value)]]);

  expect(codes[0].isUrl).toBe(expectedIsUrl);
});
