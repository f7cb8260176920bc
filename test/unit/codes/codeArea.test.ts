import { getCodeArea } from '@/lib/features/codes/codeArea';

it("keeps a code's area inside the page's crop", () => {
  const page = { sourceWidth: 2000, sourceHeight: 2000, rotation: 0 };
  const crop = { x: 100, y: 200, width: 1000, height: 1000 };

  const area = getCodeArea(
    { ...page, crop },
    { bounds: { x: 0, y: 0.5, width: 0.5, height: 0.5 } },
  );

  expect(area.crop).toEqual({ x: 100, y: 625, width: 575, height: 575 });
});
