import {
  isTooDenseForWatch,
  LARGEST_WATCH_SCREEN,
  SMALLEST_WATCH_SCREEN,
} from '@/lib/features/watch/codeLayout';

import { createBinaryPayload, createLetters, createWatchCode } from './support/sampleCodes';
import { scanScreen } from './support/scanScreen';
import { createSwiftWatch } from './support/swiftWatch';

// An IATA boarding pass of one leg, with its conditional fields and a signature.
const SIGNED_BOARDING_PASS =
  'M1RIVERA/ALEX         EX7K2QP LISAMSNW 0482 010Y014A0025 147>5180  7009BNW              ' +
  '2A07421234567890 NW NW 1234567890      20K ^120GIWVC5EH7JNT684FVNJ91W2QA4DVN5J8';

const TYPICAL_CODES = [
  ['a PDF417 boarding pass', 'pdf417', SIGNED_BOARDING_PASS],
  ['an Aztec boarding pass', 'aztec', SIGNED_BOARDING_PASS],
  ['a QR boarding pass', 'qr', SIGNED_BOARDING_PASS],
  ['a 500-byte Aztec code', 'aztec', createBinaryPayload(500)],
  ['a Data Matrix', 'datamatrix', SIGNED_BOARDING_PASS],
  ['an EAN-13', 'ean13', '4006381333931'],
  ['an EAN-8', 'ean8', '96385074'],
  ['a UPC-A', 'upc_a', '036000291452'],
  ['a UPC-E', 'upc_e', '04252614'],
  ['a Code 128', 'code128', 'HH2048114600931'],
  ['a Code 39', 'code39', 'MEMBER-42'],
  ['an ITF', 'itf', '15400141288763'],
  ['a Codabar', 'codabar', 'A21234000567890B'],
  ['the longest ITF without a warning', 'itf', '573153554233443203267810'],
  ['the longest Codabar without a warning', 'codabar', 'A5731535542334432B'],
  ['a Code 93', 'code93', 'LIB0047710'],
];

/** Returns what a scanner reads from the Swift Core's layout of `code` on `screen`. */
async function scanWatch(watch, code, screen, hasSecondLine = true) {
  return scanScreen(await watch.listDarkRectangles(code, screen, hasSecondLine), screen);
}

describe.each(TYPICAL_CODES)('%s', (_name, format, payload) => {
  it.each([
    { screen: SMALLEST_WATCH_SCREEN, lineCount: 1 },
    { screen: SMALLEST_WATCH_SCREEN, lineCount: 2 },
    { screen: LARGEST_WATCH_SCREEN, lineCount: 2 },
  ])(
    'scans from a screen $screen.width wide with $lineCount lines of text',
    async ({ screen, lineCount }) => {
      const code = await createWatchCode(format, payload);

      const result = await scanWatch(createSwiftWatch(), code, screen, lineCount === 2);

      const content =
        typeof payload === 'string'
          ? { value: payload }
          : { payloadBase64: payload.toString('base64') };
      expect(result).toMatchObject({ format, ...content });
    },
  );

  it('gets no density warning', async () => {
    expect(isTooDenseForWatch({ ...(await createWatchCode(format, payload)), format })).toBe(false);
  });
});

// The lengths are in capital letters.
describe.each([
  { format: 'qr', acceptedLength: 1600, warnedLength: 1700, unscannableLength: 2000 },
  { format: 'aztec', acceptedLength: 950, warnedLength: 1000, unscannableLength: 1750 },
  { format: 'datamatrix', acceptedLength: 1500, warnedLength: 1600, unscannableLength: 1700 },
  { format: 'pdf417', acceptedLength: 540, warnedLength: 560, unscannableLength: 780 },
  { format: 'code128', acceptedLength: 12, warnedLength: 13, unscannableLength: 16 },
  { format: 'code39', acceptedLength: 12, warnedLength: 13, unscannableLength: 14 },
])(
  'the density limit of $format',
  ({ format, acceptedLength, warnedLength, unscannableLength }) => {
    const createCode = (length, seed = 0) => createWatchCode(format, createLetters(length, seed));

    it(`is not exceeded by ${acceptedLength} letters`, async () => {
      expect(isTooDenseForWatch(await createCode(acceptedLength))).toBe(false);
    });

    it(`is exceeded by ${warnedLength} letters`, async () => {
      expect(isTooDenseForWatch(await createCode(warnedLength))).toBe(true);
    });

    it.each([1, 2, 3])('leaves the densest accepted code scannable, with seed %i', async (seed) => {
      const code = await createCode(acceptedLength, seed);

      const result = await scanWatch(createSwiftWatch(), code, SMALLEST_WATCH_SCREEN);

      expect(result?.value).toBe(code.value);
    });

    it(`is needed, since ${unscannableLength} letters do not scan`, async () => {
      const code = await createCode(unscannableLength);

      const result = await scanWatch(createSwiftWatch(), code, SMALLEST_WATCH_SCREEN);

      expect(result?.value).not.toBe(code.value);
    });
  },
);
