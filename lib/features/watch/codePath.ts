import { listDarkRectangles, type CodeLayout, type DrawableCode } from './codeLayout';

/** Returns the SVG path data of the code's dark modules, in pixels of the watch's screen. */
export function getCodePathData(code: DrawableCode, layout: CodeLayout): string {
  return listDarkRectangles(code, layout)
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
}
