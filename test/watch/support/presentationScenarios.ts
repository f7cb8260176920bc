import { packItemContent } from '@/lib/features/watch/itemContent';

import { describeCodeScreenScenarios } from './codeScreenScenarios';
import { MONDAY_MORNING, SAMPLE_CODE, SAMPLE_PAGE, sendRemove, sendUpsert } from './phoneMessages';
import { createCode, getTime, LINK_CODE, OUTWARD_PASS, RETURN_PASS } from './samplePasses';

const TEXT_CLIP = packItemContent({ clips: [{ kind: 'text', text: 'E14' }], pages: [], text: '' });

const createTile = (idx: number, jpegBase64: string) => ({ ...SAMPLE_PAGE, idx, jpegBase64 });

/**
 * Declares the presentation tests for the watch that `createWatch` returns, Swift or TypeScript.
 */
export function describePresentationScenarios(createWatch) {
  let watch;
  beforeEach(() => {
    watch = createWatch();
  });

  /** Sends each of `fieldsByItemId`, with ascending revisions. */
  async function sendItems(fieldsByItemId) {
    for (const [index, [itemId, fields]] of Object.entries(fieldsByItemId).entries()) {
      await sendUpsert(watch, itemId, index + 1, fields);
    }
  }

  async function showItem(fields, now = MONDAY_MORNING) {
    await sendUpsert(watch, 'item', 1, { title: 'Trip', ...fields });
    const [item] = await watch.listShownItems(now);
    return item;
  }

  const listItemIds = async (now?) => (await watch.listShownItems(now)).map(({ itemId }) => itemId);

  describe('order', () => {
    it('has what is next, soonest first, then pinned items, then the rest', async () => {
      await sendItems({
        flight: { codes: [createCode(OUTWARD_PASS)] },
        concert: { date: '2027-01-15' },
        card: { isPinned: true },
        manual: {},
      });

      expect(await listItemIds()).toEqual(['flight', 'concert', 'card', 'manual']);
    });

    it.each([
      ['2027-01-10', 'card'],
      ['2027-01-11', 'ticket'],
      ['2027-01-18', 'ticket'],
      ['2027-01-19', 'card'],
    ])('with a ticket for %s starts with the %s', async (date, expectedItemId) => {
      await sendItems({ ticket: { date }, card: { isPinned: true } });

      expect((await listItemIds())[0]).toBe(expectedItemId);
    });

    it("puts the evening's ticket before a flight that has left", async () => {
      const concertPass = { title: 'Jazz', date: '2027-01-11', time: '20:00' };
      await sendItems({
        concert: { codes: [createCode(concertPass)] },
        flight: { codes: [createCode(OUTWARD_PASS)] },
      });

      expect(await listItemIds(getTime('2027-01-11', 11))).toEqual(['concert', 'flight']);
    });
  });

  describe('card', () => {
    it('has the day, flight, route, gate and time', async () => {
      const { card } = await showItem({ codes: [createCode(OUTWARD_PASS)] });

      expect(card).toEqual({
        heading: 'Today · NW 482',
        title: 'LIS → AMS',
        route: OUTWARD_PASS.route,
        detail: 'Gate B12 · 09:25',
      });
    });

    it.each([
      ['München Hbf', 'Wien'],
      ['名古屋駅前', '中部空港'],
    ])(
      'has the wide route from %s to %s as a title, which can wrap',
      async (origin, destination) => {
        const route = { origin, destination, transitType: 'train' };

        const { card } = await showItem({ codes: [createCode({ ...OUTWARD_PASS, route })] });

        expect([card.title, card.route]).toEqual([`${origin} → ${destination}`, undefined]);
      },
    );

    it.each([
      ['2027-01-12', 'Tomorrow'],
      ['2027-01-14', 'Thu, Jan 14'],
    ])('of a ticket for %s shows %s', async (date, heading) => {
      expect((await showItem({ date })).card).toEqual({ heading, title: 'Trip', detail: '' });
    });
  });

  describe('opening screen', () => {
    const returnTrip = { codes: [createCode(OUTWARD_PASS), createCode(RETURN_PASS)] };

    it('is a pass before a link and before another code', async () => {
      const codes = [LINK_CODE, SAMPLE_CODE, createCode({ title: 'Club' })];

      expect((await showItem({ codes })).openingIndex).toBe(2);
    });

    it('is any other code before a link', async () => {
      expect((await showItem({ codes: [LINK_CODE, SAMPLE_CODE] })).openingIndex).toBe(1);
    });

    it.each([
      ['the outward leg until the end of its day', '2027-01-11', 0],
      ['the return leg from the next day', '2027-01-12', 1],
      ['the last leg after the trip', '2027-01-18', 1],
    ])('is %s', async (_name, date, expectedIndex) => {
      expect((await showItem(returnTrip, getTime(date, 23))).openingIndex).toBe(expectedIndex);
    });

    it('is the connection once the first flight has left', async () => {
      const codes = [OUTWARD_PASS, { ...OUTWARD_PASS, time: '13:10' }].map((pass) =>
        createCode(pass),
      );

      expect((await showItem({ codes }, getTime('2027-01-11', 11))).openingIndex).toBe(1);
    });

    it('is the code, wherever the item was left', async () => {
      expect((await showItem({ codes: [SAMPLE_CODE], text: 'Terms' })).reopeningIndex).toBe(0);
    });

    it('is where an item without codes was left', async () => {
      expect((await showItem({ pages: [SAMPLE_PAGE], text: 'Terms' })).reopeningIndex).toBe(1);
    });

    it('is a clip before a code that is not next', async () => {
      expect((await showItem({ ...TEXT_CLIP, codes: [SAMPLE_CODE] })).openingIndex).toBe(0);
    });

    it("is today's pass before a clip", async () => {
      expect((await showItem({ ...TEXT_CLIP, ...returnTrip })).openingIndex).toBe(1);
    });

    it('is the code when the widget opens an item with clips', async () => {
      expect((await showItem({ ...TEXT_CLIP, codes: [SAMPLE_CODE] })).widgetOpeningIndex).toBe(1);
    });
  });

  describe('code screen', () => describeCodeScreenScenarios(showItem));

  describe('clips and tiles', () => {
    it('come in the order clips, codes, pages and text', async () => {
      const content = packItemContent({
        clips: [
          { kind: 'text', text: 'E14\r\nSeat the tank.' },
          { kind: 'picture', tiles: [createTile(2, 'AAAA')] },
        ],
        pages: [[createTile(2, 'BBBB'), createTile(2, 'CCCC')], [createTile(4, 'DDDD')]],
        text: 'Descale monthly.',
      });

      const { screens } = await showItem({ ...content, codes: [SAMPLE_CODE] });

      expect(screens).toMatchObject([
        { title: 'Clip 1', text: 'E14\r\nSeat the tank.' },
        { title: 'Clip 2', tilesBase64: ['AAAA'] },
        { title: '', caption: { title: 'Seat 14A' } },
        { title: '1 of 2', tilesBase64: ['BBBB', 'CCCC'] },
        { title: '2 of 2', tilesBase64: ['DDDD'] },
        { title: 'Trip', text: 'Descale monthly.' },
      ]);
    });
  });

  describe('widget', () => {
    it('shows what is next before a pinned item', async () => {
      await sendItems({ concert: { date: '2027-01-15' }, card: { isPinned: true } });

      expect(await watch.findWidgetItem()).toMatchObject({ itemId: 'concert' });
    });

    it('shows a pinned item if nothing is next', async () => {
      await sendItems({ card: { title: 'Club', isPinned: true }, manual: {} });

      const { card } = await watch.findWidgetItem();

      expect(card).toEqual({ heading: 'Pinned', title: 'Club', detail: '' });
    });

    it('is empty once its item is removed', async () => {
      await sendItems({ card: { isPinned: true }, manual: {} });

      await sendRemove(watch, 'card', 9);

      expect(await watch.findWidgetItem()).toBeNull();
    });
  });
}
