import { listDarkRectangles, type CodeLayout, type DrawableCode } from './codeLayout';

/** Returns the SVG path data of the dark modules of `code` at `layout`, in the watch's pixels. */
export function getCodePathData(code: DrawableCode, layout: CodeLayout): string {
  return listDarkRectangles(code, layout)
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
}
