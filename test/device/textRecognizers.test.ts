import mlKit from '@react-native-ml-kit/text-recognition';
import { getLocales } from 'expo-localization';

import { textRecognizer as androidTextRecognizer } from '@/lib/device/android/textRecognizer';
import { createTextRecognizer as createIosTextRecognizer } from '@/lib/device/ios/textRecognizer';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const URI = 'file:///page.jpg';
const IMAGE_SIZE = { width: 1000, height: 2000 };

describe('iOS', () => {
  async function recognizeLine(overrides, language = 'en') {
    const line = {
      text: 'Total',
      confidence: 0.5,
      boundingBox: { x: 0.25, y: 0.75, width: 0.5, height: 0.125 },
      bottomLeft: { x: 0.25, y: 0.75 },
      bottomRight: { x: 0.75, y: 0.75 },
      ...overrides,
    };
    const recognizer = createIosTextRecognizer({
      recognizeText: async () => ({ lines: [line], language }),
    });
    return (await recognizer.recognizeLines(URI, IMAGE_SIZE))[0];
  }

  it('converts a normalized box to pixels from the top left corner', async () => {
    expect((await recognizeLine()).bounds).toEqual({ x: 250, y: 250, width: 500, height: 250 });
  });

  it('measures the clockwise angle in pixels, not in fractions', async () => {
    const line = await recognizeLine({ bottomRight: { x: 0.75, y: 0.5 } });

    expect(line.angle).toBeCloseTo(45);
  });

  it('returns no language when it is undetermined', async () => {
    expect((await recognizeLine({}, 'und')).language).toBeNull();
  });
});

describe('Android', () => {
  function recognizeLines(lines, languageCode = 'en') {
    getLocales.mockReturnValue([{ languageCode }]);
    const blocks = lines.map((line) => ({ lines: [{ recognizedLanguages: [], ...line }] }));
    jest.spyOn(mlKit, 'recognize').mockResolvedValue({ text: '', blocks });
    return androidTextRecognizer.recognizeLines(URI, IMAGE_SIZE);
  }

  it('maps a line to its bounds and language', async () => {
    const frame = { left: 1, top: 2, width: 3, height: 4 };

    const lines = await recognizeLines([
      { text: 'Summe', frame, recognizedLanguages: [{ languageCode: 'de' }] },
    ]);

    expect(lines).toEqual([
      {
        text: 'Summe',
        bounds: { x: 1, y: 2, width: 3, height: 4 },
        confidence: null,
        language: 'de',
      },
    ]);
  });

  it('keeps the text of a line without a frame', async () => {
    expect(await recognizeLines([{ text: '12.99' }])).toMatchObject([{ text: '12.99' }]);
  });

  it('returns 90 degrees for a line that reads downwards', async () => {
    const cornerPoints = [
      { x: 50, y: 0 },
      { x: 50, y: 200 },
      { x: 30, y: 200 },
      { x: 30, y: 0 },
    ];

    expect(await recognizeLines([{ text: 'Total', cornerPoints }])).toMatchObject([{ angle: 90 }]);
  });

  it.each([
    ['ja', 'Japanese'],
    ['hi', 'Devanagari'],
    ['fr', 'Latin'],
    [null, 'Latin'],
  ])('reads with the script of the device language %s', async (languageCode, expectedScript) => {
    await recognizeLines([], languageCode);

    expect(mlKit.recognize).toHaveBeenLastCalledWith(URI, expectedScript);
  });
});
