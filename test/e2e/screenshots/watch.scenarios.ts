import { TITLES } from '../scenarios/support/profile';
import { test } from '../scenarios/support/test';
import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { openWatch } from '../support/watch';
import { getScreenshotPath } from './outputPaths';

// The simulated watch is a stand-in with one size and one theme, so it bypasses `inspect`.
test('simulated watch', async ({ app, simulator }) => {
  const watch = await openWatch(app.page);
  await watch.page.bringToFront();
  const captureWatch = async (stateName: string, expectedText: string | RegExp) => {
    await watch.screen.getByText(expectedText).first().waitFor();
    await waitUntilSettled(watch.page);
    await watch.screen.screenshot({ path: getScreenshotPath('watch', stateName) });
  };

  await captureWatch('list', TITLES.lease);
  await watch.showFace();
  await captureWatch('widget', 'LIS');
  await watch.widget.click();
  await captureWatch('code', 'Alex Rivera');
  await watch.goBack();
  await watch.openItem(TITLES.lease);
  await captureWatch('page', '1 of 3');
  await watch.screen.getByRole('button', { name: 'Contents' }).click();
  await captureWatch('contents', 'Contents');
  await watch.screen.getByRole('button', { name: 'Text' }).click();
  await captureWatch('text', TITLES.lease);
  await watch.showNextScreen();
  await captureWatch('notes', 'Renew before the end of August.');

  await app.page.evaluate(() => window.preview.runtime.deleteAllData());
  await captureWatch('empty', 'Send items from your phone');
  await watch.showFace();
  await captureWatch('widget-empty', 'Nothing up next');
  await simulator.setWatchControls({ isAppInstalled: false });
  await captureWatch('not-installed', 'Wristfolio is not installed');
  await simulator.setWatchControls({ isPaired: false });
  await captureWatch('not-paired', 'Not paired');
});
