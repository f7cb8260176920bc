import { getCodeArea } from '@/lib/features/codes/codeArea';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';

it("keeps a code's area inside the page's crop", () => {
  const page = { sourceWidth: 2000, sourceHeight: 2000, rotation: 0 };
  const corners = getRectangleCorners({ x: 100, y: 200, width: 1000, height: 1000 });

  const area = getCodeArea(
    { ...page, corners },
    { bounds: { x: 0, y: 0.5, width: 0.5, height: 0.5 } },
  );

  expect(area.corners).toEqual(getRectangleCorners({ x: 100, y: 625, width: 575, height: 575 }));
});
