import { STRINGS_BY_LANGUAGE_CODE } from '@/dev/watch/core/watchStrings';
import { DICTIONARIES } from '@/lib/i18n/dictionaries';

import { createSwiftWatch } from './support/swiftWatch';

/** Returns the text of `strings` by key. Functions get the same arguments as in StoreDriver. */
function describeStrings(strings: object) {
  const entries = Object.entries(strings).map(([key, value]) => [
    key,
    typeof value === 'function' ? value(2, 4) : value,
  ]);
  return Object.fromEntries(entries);
}

it('has the same languages as the simulated watch', async () => {
  const swiftStrings = await createSwiftWatch().getStrings();

  expect(Object.keys(swiftStrings).sort()).toEqual(Object.keys(STRINGS_BY_LANGUAGE_CODE).sort());
});

it.each(Object.entries(STRINGS_BY_LANGUAGE_CODE))(
  'has the same %s strings as the simulated watch',
  async (languageCode, strings) => {
    const swiftStrings = await createSwiftWatch().getStrings();

    expect(swiftStrings[languageCode]).toMatchObject(describeStrings(strings));
  },
);

// The watch recognizes the phone's page headings by their text, and the phone previews its captions.
it.each(Object.entries(DICTIONARIES))(
  'names a page and a gate in %s as the phone does',
  async (languageCode, { commonStrings, passStrings }) => {
    const swiftStrings = await createSwiftWatch().getStrings();

    expect(swiftStrings[languageCode]).toMatchObject({
      formatPageName: commonStrings.formatPageNumber(2),
      formatGate: passStrings.formatGate('2'),
    });
  },
);
