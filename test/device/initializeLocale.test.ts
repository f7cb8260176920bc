jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'it-CH' }, { languageTag: 'fr-CH' }],
}));

it("selects the first of the phone's languages that has a dictionary", () => {
  jest.resetModules();

  jest.requireActual('@/lib/device/initializeLocale');

  expect(jest.requireActual('@/lib/i18n/strings').shellStrings.library).toBe('Bibliothèque');
});
