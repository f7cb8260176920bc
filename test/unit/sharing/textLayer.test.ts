import { exportPage } from '@/test/support/sharedExports';
import { createTestDependencies } from '@/test/support/testDependencies';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('the text layer', () => {
  function createLine(text, width, height) {
    return { ocrText: text, lines: [{ text, bounds: { x: 0.5, y: 0.25, width, height } }] };
  }

  it('puts a line over its bounds', async () => {
    const { textItems } = await exportPage(dependencies, createLine('Deposit', 0.1, 0.02));

    const [x, y] = textItems[0].transform.slice(4);
    expect([x, y, textItems[0].width].map(Math.round)).toEqual([298, 618, 60]);
  });

  it.each([
    ['a sideways Latin line upwards', createLine('Deposit', 0.02, 0.1), [0, 1]],
    ['a vertical Japanese line downwards', createLine('領収書', 0.02, 0.1), [0, -1]],
    ['a narrow number upright', createLine('11', 0.01, 0.02), [1, 0]],
    [
      'a page that was rotated clockwise downwards',
      { ...createLine('Deposit', 0.02, 0.1), rotation: 90, uprightRotation: 0 },
      [0, -1],
    ],
    [
      'an upside-down page leftwards',
      { ...createLine('Deposit', 0.1, 0.02), uprightRotation: 180 },
      [-1, 0],
    ],
  ])('orients %s', async (_name, page, expectedDirection) => {
    const { textItems } = await exportPage(dependencies, page);

    expect(textItems[0].transform.slice(0, 2).map((value) => Math.sign(value) || 0)).toEqual(
      expectedDirection,
    );
  });

  it('includes every line of a long text without bounds', async () => {
    const text = Array.from({ length: 200 }, (_, index) => `Γραμμή ${index} 合同`).join('\n');

    expect((await exportPage(dependencies, { text })).text).toBe(text);
  });

  it("includes a PDF's own text before the page is recognized", async () => {
    const page = await exportPage(dependencies, {
      ocrStatus: 'pending',
      embeddedText: 'Monthly rent',
    });

    expect(page.text).toBe('Monthly rent');
  });
});
