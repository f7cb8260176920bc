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

it('lists several codes from top to bottom, and a repeat once', async () => {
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

it('distrusts a linear code that a retry read from a few scan lines', async () => {
  const { values } = await detectCodes([[], [createDetection('ean8', '96385074', [0, 0, 200, 4])]]);

  expect(values).toEqual([]);
});

it.each([
  ['HTTPS://EXAMPLE.COM/A', true],
  ['tel:+15550100', false],
])('marks %s with isUrl %s', async (value, expectedIsUrl) => {
  const { codes } = await detectCodes([[createDetection('qr', value)]]);

  expect(codes[0].isUrl).toBe(expectedIsUrl);
});
