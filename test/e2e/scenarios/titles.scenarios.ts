import { commonStrings, titleStrings } from '@/lib/i18n/strings';

import { createCountPattern } from './support/labels';
import { TITLES } from './support/profile';
import { test } from './support/test';

const USE_TITLES_NAME = createCountPattern(titleStrings.formatUseTitles(2));

test('suggested titles', async ({ app, inspect, simulator }) => {
  await simulator.runSql('UPDATE documents SET has_default_title = 1');
  await simulator.changeDocument(
    TITLES.longDocument,
    'UPDATE documents SET suggested_title = title WHERE id = ?1',
  );
  await inspect('library-suggested-titles', createCountPattern(titleStrings.formatBanner(2)));
  await app.tap(titleStrings.reviewLabel);
  await app.tap('Residential Lease', 'checkbox');
  await inspect('titles-review', USE_TITLES_NAME);
  await app.tap(titleStrings.formatEditLabel(TITLES.receipt));
  await inspect('titles-edit', titleStrings.editTitle);
  await app.tapInSheet(commonStrings.cancel);
  await simulator.setRecognitionStatus(TITLES.manual, 'pending');
  await app.tap(commonStrings.selectAll);
  await app.tap(commonStrings.selectNone);
  await inspect('titles-still-reading', titleStrings.stillReadingMessage);
  await app.tap(commonStrings.close);
  await inspect('library-titles-still-reading', titleStrings.stillReading);
  await app.tap(titleStrings.reviewLabel);
  await simulator.holdToasts();
  await app.tap(USE_TITLES_NAME);
  await inspect('library-titles-used', createCountPattern(titleStrings.formatRenamed(2)));
});

test('no suggested titles', async ({ app, inspect }) => {
  await app.launch('/suggested-titles');
  await inspect('titles-empty', titleStrings.emptyTitle);
});
