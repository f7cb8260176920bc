import { damageDatabase } from '../support/damageDatabase';
import { TITLES } from './support/profile';
import { expect, test } from './support/test';

const FAULT_STATES = [
  { fault: 'stall', suffix: 'loading', text: 'Loading' },
  { fault: 'fail', suffix: 'load-failed', text: 'This couldn’t be loaded' },
] as const;

for (const { fault, suffix, text } of FAULT_STATES) {
  test(`reads that ${fault}`, async ({ app, inspect, simulator }) => {
    await app.getDocumentCard(TITLES.boardingPass).click();
    await app.tap('Sync to Watch');
    await app.getByText('How it will look').waitFor();
    await simulator.breakReads(fault);
    await inspect(`sync-${suffix}`, text);
    await app.tap('Close');
    await inspect(`detail-${suffix}`, text);
    await app.tap('Back');
    await inspect(`library-${suffix}`, text);
    await app.openFromDrawer('Watch Items');
    await inspect(`watch-items-${suffix}`, text);
    await app.openFromDrawer('Categories');
    await inspect(`categories-${suffix}`, text);
  });
}

test('links to nothing', async ({ app, inspect }) => {
  await app.launch('/no-such-screen');
  await inspect('shell-not-found', 'Nothing to show here');
  await app.launch('/documents/missing');
  await inspect('detail-not-found', 'Document not found');
  await app.launch('/documents/missing/sync');
  await inspect('sync-not-found', 'Document not found');
  await app.launch('/documents/missing/codes/missing');
  await inspect('code-not-found', 'Code not found');
  await app.launch('/review?draftId=missing');
  await inspect('review-not-found', 'Nothing to review');
});

test('app lock', async ({ app, device, inspect, page }) => {
  await page.evaluate(() => window.preview.runtime.appLock.setEnabled(true));
  await device.setState({ authenticationResult: 'failed' });
  await device.setLifecycleState('background');
  await inspect('shell-locked', 'Wristfolio is locked');
  await app.tap('Unlock');
  await inspect('shell-unlock-failed', 'That didn’t match.');
});

test('launch failures', async ({ inspect, page, simulator }) => {
  await simulator.runSql('DROP TABLE preferences');
  await page.reload();
  await inspect('shell-launch-failed', 'Your library can’t be opened');
});

test('damaged database at launch', async ({ inspect, page }) => {
  await damageDatabase(page, { keptFraction: 0.5 });
  await inspect('recovery-at-launch', 'Your library is damaged');
});

test('damaged database in use', async ({ app, inspect, page }) => {
  await damageDatabase(page, { zeroedRootPage: 'documents_by_created' });
  await inspect('recovery-in-use', 'Your library is damaged');
  await app.tap('Close');
  await app.openFromDrawer('Settings');
  await inspect('settings-damaged', 'Your library is damaged');
  await app.tap('Recover');
  await page.evaluate(() => {
    window.preview.runtime.recoverLibrary = () => new Promise(() => {});
  });
  await app.tap('Recover my pages');
  await inspect('recovery-running', 'Recovering your library…');
});

test('newer database', async ({ inspect, page, simulator }) => {
  await simulator.runSql('PRAGMA user_version = 999');
  await page.reload();
  await inspect('shell-newer-database', 'Update Wristfolio');
});

test('crash', async ({ app, inspect, simulator }) => {
  // Detail cannot format this date, so it throws while it renders.
  await simulator.changeDocument(
    TITLES.lease,
    'UPDATE documents SET updated_at = 9000000000000000 WHERE id = ?1',
  );
  await app.getDocumentCard(TITLES.lease).click();
  await app.tap('Info', 'tab');
  await inspect('shell-crash', 'Something went wrong');

  await app.tap('Back to Library');
  await expect(app.getDocumentCard(TITLES.lease)).toBeVisible();
});
