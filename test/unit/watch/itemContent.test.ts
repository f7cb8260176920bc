import { packItemContent, unpackItemContent } from '@/lib/features/watch/itemContent';

const createTile = (idx: number, h = 8) => ({ idx, jpegBase64: 'AAAA', w: 6, h });

const CONTENT = {
  clips: [
    { kind: 'text' as const, text: 'E14\n\nSeat the tank.' },
    { kind: 'picture' as const, tiles: [createTile(2, 3), createTile(2, 4)] },
    { kind: 'text' as const, text: 'Call 555 0100' },
  ],
  pages: [[createTile(2), createTile(2)], [createTile(5)]],
  text: 'Page 3\nDescale monthly.',
};

describe('item content', () => {
  it.each([
    ['clips, pages and text', CONTENT],
    ['only clips', { ...CONTENT, pages: [], text: '' }],
    ['no clips', { ...CONTENT, clips: [] }],
    ['nothing', { clips: [], pages: [], text: '' }],
  ])('unpacks %s as packed', (_, content) => {
    expect(unpackItemContent(packItemContent(content))).toEqual(content);
  });

  it('puts clips first in the fields that a watch app without clips shows', () => {
    const { pages, text } = packItemContent({ ...CONTENT, pages: [[createTile(5)]] });

    expect({ pages, text }).toEqual({
      pages: [createTile(2, 3), createTile(2, 4), createTile(5)],
      text: 'E14\n\nSeat the tank.\n\nCall 555 0100\n\nPage 3\nDescale monthly.',
    });
  });

  it('leaves out a clip whose content is missing', () => {
    const { clips } = packItemContent(CONTENT);

    expect(unpackItemContent({ clips, pages: [] }).clips).toEqual([]);
  });
});
