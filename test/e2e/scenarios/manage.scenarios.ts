import {
  categoryStrings,
  commonStrings,
  detailStrings,
  lockStrings,
  settingsStrings,
} from '@/lib/i18n/strings';

import { createCountPattern, createPrefixPattern, createTemplatePattern } from './support/labels';
import { LONG_CATEGORY_NAME, TITLES } from './support/profile';
import { test } from './support/test';

test('categories', async ({ app, inspect }) => {
  await app.openFromDrawer(commonStrings.categories);
  await inspect('categories', categoryStrings.formatRenameLabel('Travel'));
  await app.tap(categoryStrings.add);
  await inspect('categories-add-sheet', categoryStrings.newCategory);
  await app.tap(commonStrings.cancel);
  await app.tap(categoryStrings.formatRenameLabel('Home'));
  await app.getByRole('textbox', categoryStrings.name).fill('travel');
  await app.tap(commonStrings.save);
  await inspect('categories-name-taken', createTemplatePattern(categoryStrings.formatNameTaken));
  await app.tap(commonStrings.cancel);
  await inspect('categories-discard-sheet', commonStrings.discardChangesTitle);
  await app.tap(commonStrings.discard);
  await app.tap(categoryStrings.formatDeleteLabel(LONG_CATEGORY_NAME));
  await inspect('categories-delete-sheet', categoryStrings.formatDeleteMessage(1));
});

test('200 categories', async ({ app, inspect, simulator }) => {
  await simulator.runSql(
    `WITH RECURSIVE series (number) AS (SELECT 1 UNION SELECT number + 1 FROM series WHERE number < 195)
     INSERT INTO categories (id, name, name_key, created_at)
     SELECT 'client-' || number, 'Client ' || number, 'client ' || number, 0 FROM series`,
  );
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.lease)}`);
  await app.tap(detailStrings.infoTab, 'tab');
  await app.tap(categoryStrings.formatShowAll(200));
  await inspect('categories-choose-sheet', categoryStrings.choose);
  await app.getByRole('textbox', categoryStrings.find).fill('zeppelin');
  await inspect('categories-choose-no-matches', categoryStrings.noMatches);
});

test('settings', async ({ app, device, inspect, page, simulator }) => {
  await app.openFromDrawer(commonStrings.settings);
  await inspect('settings', createCountPattern(commonStrings.formatByteCount(5e6)));
  await app.tap(createPrefixPattern(settingsStrings.appearance));
  await inspect('settings-appearance-sheet', settingsStrings.appearanceNames.light);
  await app.tap(settingsStrings.appearanceNames.system, 'radio');
  await app.tap(settingsStrings.licenses);
  await inspect('settings-licenses', settingsStrings.licensesIntroduction);
  await app.tap(commonStrings.back);
  await device.setState({ authenticationResult: 'unavailable' });
  await app.tap(lockStrings.settingLabel, 'switch');
  await app.getByRole('button', settingsStrings.licenses).scrollIntoViewIfNeeded();
  await inspect('settings-no-passcode', lockStrings.unavailableTitle);
  await app.tap(settingsStrings.deleteAllData);
  await inspect('settings-delete-all-sheet', settingsStrings.deleteAllTitle);
  await simulator.holdToasts();
  await app.tapInSheet(settingsStrings.deleteAllData);
  await inspect('settings-deleted-toast', settingsStrings.deleteAllDone);
});
