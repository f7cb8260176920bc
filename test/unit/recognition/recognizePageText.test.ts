import { recognizePageText } from '@/lib/features/recognition/recognizePageText';
import { getBoundingBox, getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

function createLine(text, fields = {}) {
  const bounds = { x: 0, y: 100, width: 300, height: 20 };
  return { text, bounds, confidence: 0.9, language: null, ...fields };
}

/** `getLines` replaces the engine. It receives the transform that produced the engine's image. */
async function recognizePage(pageFields, getLines) {
  const dependencies = await createTestDependencies();
  const { pages } = await seedDocument(dependencies, { pages: [pageFields] });
  const transformImage = jest.spyOn(dependencies.imageProcessor, 'transformImage');
  const transforms = [];
  dependencies.textRecognizer.recognizeLines = async () => {
    const transform = transformImage.mock.lastCall?.[1] ?? { rotation: 0, corners: null };
    transforms.push(transform);
    return getLines(transform);
  };

  return { ...(await recognizePageText(dependencies, pages[0])), transforms };
}

it('reads an upright page once', async () => {
  const { transforms } = await recognizePage({}, () => [createLine('Lease')]);

  expect(transforms).toHaveLength(1);
});

it.each([
  [90, 'nothing', []],
  [180, 'low-confidence text', [createLine('aSe37 lequapisay', { confidence: 0.3 })]],
  [180, 'inverted lines', [createLine('Lease, inverted', { angle: 179 })]],
  [
    270,
    'vertical lines',
    [createLine('Lease, turned', { bounds: { x: 0, y: 0, width: 20, height: 300 } })],
  ],
])(
  'finds text at %i degrees where other rotations give %s',
  async (uprightRotation, _description, otherLines) => {
    const { ocrText } = await recognizePage({}, ({ rotation }) =>
      rotation === uprightRotation ? [createLine('Residential Lease')] : otherLines,
    );

    expect(ocrText).toBe('Residential Lease');
  },
);

it.each([90, 180, 270])(
  'finds text at %i degrees that is misread with confidence 0.7 when upside down',
  async (uprightRotation) => {
    const pageText = await recognizePage({}, ({ rotation }) => {
      if (rotation === uprightRotation) return [createLine('Residential Lease')];
      const isInverted = (rotation - uprightRotation) % 180 === 0;
      return isInverted ? [createLine('aseaT jenuapisay', { confidence: 0.7 })] : [];
    });

    expect(pageText).toMatchObject({ ocrText: 'Residential Lease', uprightRotation });
  },
);

it('reads a low-confidence upright page only twice', async () => {
  const { transforms } = await recognizePage({}, () => [createLine('Lease', { confidence: 0.7 })]);

  expect(transforms.map(({ rotation }) => rotation)).toEqual([0, 180]);
});

it('records no upright rotation for a page without text', async () => {
  expect((await recognizePage({}, () => [])).uprightRotation).toBeNull();
});

it('returns the bounds of a sideways line in fractions of the edited page', async () => {
  const page = { sourceWidth: 1000, sourceHeight: 2000 };
  const line = createLine('Lease', { bounds: { x: 200, y: 100, width: 600, height: 50 } });

  const { lines } = await recognizePage(page, ({ rotation }) => (rotation === 90 ? [line] : []));

  expect(lines).toEqual([{ text: 'Lease', bounds: { x: 0.1, y: 0.6, width: 0.05, height: 0.3 } }]);
});

it('keeps the text of a faint upright page', async () => {
  const { ocrText } = await recognizePage({}, ({ rotation }) => [
    createLine(rotation === 0 ? 'Faint' : 'noise', { confidence: rotation === 0 ? 0.4 : 0.42 }),
  ]);

  expect(ocrText).toBe('Faint');
});

it('reads the same corners in every rotation', async () => {
  const corners = getRectangleCorners({ x: 10, y: 20, width: 300, height: 400 });

  const { transforms } = await recognizePage(
    { sourceWidth: 1000, sourceHeight: 2000, corners },
    () => [],
  );

  expect(transforms).toMatchObject([0, 90, 270, 180].map((rotation) => ({ rotation, corners })));
});

describe('a receipt ten times as long as wide', () => {
  const receipt = { sourceWidth: 1500, sourceHeight: 15_000 };
  const lineTops = Array.from({ length: 300 }, (_, index) => index * 50 - 10).slice(1);

  function getVisibleLines({ corners }) {
    const crop = getBoundingBox(corners);
    return lineTops
      .filter((top) => top >= crop.y && top + 40 <= crop.y + crop.height)
      .map((top) =>
        createLine(`Item ${top}`, { bounds: { x: 0, y: top - crop.y, width: 300, height: 40 } }),
      );
  }

  it('is read at its full width', async () => {
    const { transforms } = await recognizePage(receipt, getVisibleLines);

    expect(transforms.map(({ outputSize }) => outputSize.width)).toEqual(Array(5).fill(1500));
  });

  it('has bounds in fractions of the entire receipt', async () => {
    const { lines } = await recognizePage(receipt, getVisibleLines);

    expect(lines.map(({ bounds }) => bounds.y)).toEqual(
      lineTops.map((top) => expect.closeTo(top / 15_000, 3)),
    );
  });

  it('has each line once and in order', async () => {
    const { ocrText } = await recognizePage(receipt, getVisibleLines);

    expect(ocrText.split('\n')).toEqual(lineTops.map((top) => `Item ${top}`));
  });
});

it.each([
  [['en', 'de', 'de'], 'de'],
  [['und', 'und', 'fr'], 'fr'],
  [[null], null],
])('detects for lines in %j the language %s', async (languages, expectedLanguage) => {
  const { ocrLanguage } = await recognizePage({}, () =>
    languages.map((language) => createLine('Text', { language })),
  );

  expect(ocrLanguage).toBe(expectedLanguage);
});
