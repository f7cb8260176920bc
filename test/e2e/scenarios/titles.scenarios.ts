import { TITLES } from './support/profile';
import { test } from './support/test';

test('suggested titles', async ({ app, inspect, simulator }) => {
  await simulator.runSql('UPDATE documents SET has_default_title = 1');
  await simulator.changeDocument(
    TITLES.longDocument,
    'UPDATE documents SET suggested_title = title WHERE id = ?1',
  );
  await inspect('library-suggested-titles', /\d+ suggested titles/);
  await app.tap('Review suggested titles');
  await app.tap('Residential Lease', 'checkbox');
  await inspect('titles-review', /Use \d+ titles/);
  await app.tap('Edit “Harbor Hardware”');
  await inspect('titles-edit', 'Edit title');
  await app.tapInSheet('Cancel');
  await simulator.setRecognitionStatus(TITLES.manual, 'pending');
  await app.tap('Select all');
  await app.tap('Select none');
  await inspect('titles-still-reading', 'still being read');
  await app.tap('Close');
  await inspect('library-titles-still-reading', 'Still reading more…');
  await app.tap('Review suggested titles');
  await simulator.holdToasts();
  await app.tap(/^Use \d+ titles$/);
  await inspect('library-titles-used', 'documents renamed');
});

test('no suggested titles', async ({ app, inspect }) => {
  await app.launch('/suggested-titles');
  await inspect('titles-empty', 'No suggested titles');
});
