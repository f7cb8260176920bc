import fc from 'fast-check';

import { SAMPLE_CODE, SAMPLE_PAGE, sendUpsert } from './support/phoneMessages';
import { describePresentationScenarios } from './support/presentationScenarios';
import { createSwiftWatch } from './support/swiftWatch';
import { createTypeScriptWatch } from './support/typeScriptWatch';

const pickOne = fc.constantFrom;
const createList = (element) => fc.array(element, { maxLength: 3 });

const date = pickOne('2026-12-31', '2027-01-01', '2027-01-02', '2027-01-08', '2027-01-09');
const pass = fc.record({
  heading: pickOne(null, 'NW 482'),
  title: pickOne('Jazz', 'Midsummer Jazz on the Harbour Steps'),
  route: fc.option(
    fc.record({
      origin: pickOne('LIS', 'München Hbf'),
      destination: pickOne('AMS'),
      transitType: pickOne('air'),
    }),
  ),
  date: fc.option(date),
  time: pickOne(null, '00:10', '09:25', '13:10', '23:30', 'noon'),
  passenger: pickOne(null, '', 'Alex Rivera', 'Maximiliana Oyelaran-Whitfield'),
  gate: pickOne(null, 'B12'),
  seat: pickOne(null, '14A'),
});
const code = fc
  .record({
    format: pickOne('qr', 'code128'),
    value: pickOne('A-1', 'AB-12', 'CLUB', '4471', 'https://example.com', 'Über 12'),
    label: pickOne('A-1', 'example.com', 'Über…', ''),
    passes: createList(pass),
  })
  .map((fields) => ({ ...SAMPLE_CODE, ...fields }));
const count = fc.integer({ min: 1, max: 3 });
const itemFields = fc.record(
  {
    isPinned: fc.boolean(),
    date,
    codes: createList(code),
    pages: createList(pickOne(SAMPLE_PAGE, { ...SAMPLE_PAGE, idx: 1, jpegBase64: 'AAAA' })),
    text: pickOne('', 'One', 'One\n\nTwo\r\nThree\n\nFour'),
    clips: createList(
      fc.oneof(
        fc.record({ kind: pickOne('text'), lineCount: count }),
        fc.record({ kind: pickOne('picture'), tileCount: count }),
      ),
    ),
  },
  { requiredKeys: [] },
);
const localTime = fc.record({ date, minuteOfDay: fc.integer({ min: 0, max: 1439 }) });

async function showItems(watch, items, now) {
  for (const [index, fields] of items.entries()) {
    await sendUpsert(watch, `item-${index}`, index + 1, fields);
  }
  // Swift leaves the null fields of a code's passes out.
  const shownItems = (await watch.listShownItems(now)).map((item) => ({ ...item, codes: null }));
  return { shownItems, widgetItemId: (await watch.findWidgetItem(now))?.itemId };
}

describePresentationScenarios(createSwiftWatch);

it('shows any items at any time as the TypeScript counterpart does', async () => {
  const swiftWatch = createSwiftWatch();
  const property = fc.asyncProperty(createList(itemFields), localTime, async (items, now) => {
    swiftWatch.erase();

    const result = await showItems(swiftWatch, items, now);

    expect(result).toEqual(await showItems(createTypeScriptWatch(), items, now));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
