import {
  captureStrings,
  codeCardStrings,
  commonStrings,
  detailStrings,
  lockStrings,
  recoveryStrings,
  shellStrings,
  watchStrings,
} from '@/lib/i18n/strings';

import { damageDatabase } from '../support/damageDatabase';
import { TITLES } from './support/profile';
import { expect, test } from './support/test';

const FAULT_STATES = [
  { fault: 'stall', suffix: 'loading', text: commonStrings.loading },
  { fault: 'fail', suffix: 'load-failed', text: commonStrings.loadFailedTitle },
] as const;

for (const { fault, suffix, text } of FAULT_STATES) {
  test(`reads that ${fault}`, async ({ app, inspect, simulator }) => {
    await app.getDocumentCard(TITLES.boardingPass).click();
    await app.tap(commonStrings.syncToWatch);
    await app.getByText(watchStrings.previewTitle).waitFor();
    await simulator.breakReads(fault);
    await inspect(`sync-${suffix}`, text);
    await app.tap(commonStrings.close);
    await inspect(`detail-${suffix}`, text);
    await app.tap(commonStrings.back);
    await inspect(`library-${suffix}`, text);
    await app.openFromDrawer(commonStrings.watchItems);
    await inspect(`watch-items-${suffix}`, text);
    await app.openFromDrawer(commonStrings.categories);
    await inspect(`categories-${suffix}`, text);
  });
}

test('links to nothing', async ({ app, inspect }) => {
  await app.launch('/no-such-screen');
  await inspect('shell-not-found', shellStrings.notFoundTitle);
  await app.launch('/documents/missing');
  await inspect('detail-not-found', detailStrings.notFoundTitle);
  await app.launch('/documents/missing/sync');
  await inspect('sync-not-found', detailStrings.notFoundTitle);
  await app.launch('/documents/missing/codes/missing');
  await inspect('code-not-found', codeCardStrings.notFoundTitle);
  await app.launch('/review?draftId=missing');
  await inspect('review-not-found', captureStrings.missingDraftTitle);
});

test('app lock', async ({ app, device, inspect, page }) => {
  await page.evaluate(() => window.preview.runtime.appLock.setEnabled(true));
  await device.setState({ authenticationResult: 'failed' });
  await device.setLifecycleState('background');
  await inspect('shell-locked', lockStrings.lockedTitle);
  await app.tap(lockStrings.unlock);
  await inspect('shell-unlock-failed', lockStrings.failed);
});

test('launch failures', async ({ inspect, page, simulator }) => {
  await simulator.runSql('DROP TABLE preferences');
  await page.reload();
  await inspect('shell-launch-failed', shellStrings.openFailedTitle);
});

test('damaged database at launch', async ({ inspect, page }) => {
  await damageDatabase(page, { keptFraction: 0.5 });
  await inspect('recovery-at-launch', recoveryStrings.damagedTitle);
});

test('damaged database in use', async ({ app, inspect, page }) => {
  await damageDatabase(page, { zeroedRootPage: 'documents_by_created' });
  await inspect('recovery-in-use', recoveryStrings.damagedTitle);
  await app.tap(commonStrings.close);
  await app.openFromDrawer(commonStrings.settings);
  await inspect('settings-damaged', recoveryStrings.damagedTitle);
  await app.tap(recoveryStrings.open);
  await page.evaluate(() => {
    window.preview.runtime.recoverLibrary = () => new Promise(() => {});
  });
  await app.tap(recoveryStrings.recover);
  await inspect('recovery-running', recoveryStrings.recovering);
});

test('database upgrade', async ({ inspect, simulator }) => {
  await simulator.stallUpgrade();
  await inspect('shell-upgrade', shellStrings.upgradeTitle);
});

test('newer database', async ({ inspect, page, simulator }) => {
  await simulator.runSql('PRAGMA user_version = 999');
  await page.reload();
  await inspect('shell-newer-database', shellStrings.newerDatabaseTitle);
});

test('crash', async ({ app, inspect, simulator }) => {
  // Detail cannot format this date, so it throws while it renders.
  await simulator.changeDocument(
    TITLES.lease,
    'UPDATE documents SET updated_at = 9000000000000000 WHERE id = ?1',
  );
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap(detailStrings.infoTab, 'tab');
  await inspect('shell-crash', shellStrings.crashTitle);

  await app.tap(shellStrings.backToLibrary);
  await expect(app.getDocumentCard(TITLES.lease)).toBeVisible();
});
