import type { Rectangle } from '@/lib/services/geometry';

import { formatNumber, formatPercent } from '../format';

export const clipStrings = {
  title: 'Clip for watch',
  formatHint: (pageNumber: number) => `Page ${pageNumber} · Tap a paragraph or drag a box`,
  formatMoveHint: (pageNumber: number) => `Page ${pageNumber} · Drag to move the page`,
  formatName: (clipNumber: number) => `Clip ${formatNumber(clipNumber)}`,
  showAs: 'Show it as',
  kinds: { text: 'Text', picture: 'Picture' },
  notes: {
    noArea: 'Choose a part of the page.',
    ready: 'Comes first on your watch.',
    wholeLines: 'Text takes whole lines. A picture has only your box.',
    noText: 'No text was found there, so it goes as a picture.',
    recognizing: 'It goes as a picture until the page has been read.',
  },
  send: 'Send to watch',
  add: 'Add clip',

  zoomIn: 'Zoom in',
  zoomOut: 'Show the whole page',
  movePage: 'Drag to move the page',
  selectWithButtons: 'Select with buttons',
  previousParagraph: 'Previous paragraph',
  nextParagraph: 'Next paragraph',
  edgeNames: { top: 'Top edge', right: 'Right edge', bottom: 'Bottom edge', left: 'Left edge' },
  formatEdgeLabel: (edgeName: string) => `${edgeName}, Choose the next edge`,
  formatArea: ({ x, y, width, height }: Rectangle) =>
    `From ${formatPercent(x)} to ${formatPercent(x + width)} across, and from ${formatPercent(y)} to ${formatPercent(y + height)} down`,

  addClip: 'Add a clip',
  formatHeader: (clipCount: number) => `Clips · ${formatNumber(clipCount)}`,
  formatRowLabel: (clipNumber: number, pageNumber: number) =>
    `Clip ${formatNumber(clipNumber)} · Page ${pageNumber}`,
  formatRemoveLabel: (clipNumber: number) => `Remove clip ${formatNumber(clipNumber)}`,
};
