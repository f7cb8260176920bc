import { LONG_CATEGORY_NAME, TITLES } from './support/profile';
import { test } from './support/test';

test('categories', async ({ app, inspect }) => {
  await app.openFromDrawer('Categories');
  await inspect('categories', 'Rename Travel');
  await app.tap('Add category');
  await inspect('categories-add-sheet', 'New category');
  await app.tap('Cancel');
  await app.tap('Rename Home');
  await app.getByRole('textbox', 'Name').fill('travel');
  await app.tap('Save');
  await inspect('categories-name-taken', 'is already there');
  await app.tap('Cancel');
  await inspect('categories-discard-sheet', 'Discard your changes?');
  await app.tap('Discard');
  await app.tap(`Delete ${LONG_CATEGORY_NAME}`);
  await inspect('categories-delete-sheet', 'moves to Uncategorized');
});

test('200 categories', async ({ app, inspect, simulator }) => {
  await simulator.runSql(
    `WITH RECURSIVE series (number) AS (SELECT 1 UNION SELECT number + 1 FROM series WHERE number < 195)
     INSERT INTO categories (id, name, name_key, created_at)
     SELECT 'client-' || number, 'Client ' || number, 'client ' || number, 0 FROM series`,
  );
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.lease)}`);
  await app.tap('Info', 'tab');
  await app.tap('All 200 categories…');
  await inspect('categories-choose-sheet', 'Choose a category');
  await app.getByRole('textbox', 'Find a category').fill('zeppelin');
  await inspect('categories-choose-no-matches', 'No category has that name.');
});

test('settings', async ({ app, device, inspect, page, simulator }) => {
  await app.openFromDrawer('Settings');
  await inspect('settings', /\d MB/);
  await app.tap('Appearance, System');
  await inspect('settings-appearance-sheet', 'Light');
  await app.tap('System', 'radio');
  await app.tap('Licenses');
  await inspect('settings-licenses', 'open-source software');
  await app.tap('Back');
  await device.setState({ authenticationResult: 'unavailable' });
  await app.tap('App lock', 'switch');
  await app.getByRole('button', 'Licenses').scrollIntoViewIfNeeded();
  await inspect('settings-no-passcode', 'Set a passcode first');
  await app.tap('Delete All Data');
  await inspect('settings-delete-all-sheet', 'Delete all data?');
  await simulator.holdToasts();
  await app.tapInSheet('Delete All Data');
  await inspect('settings-deleted-toast', 'All data deleted');
});
