import { BOARDING_PASS } from '@/test/support/boardingPass';

import { expect, isolatedTest, test } from './support/test';
import { openWatch } from './support/watch';

async function sendManual({ app, device, page, inputFiles }) {
  await device.stallTextRecognizer();
  const watch = await openWatch(page);
  await app.createDocument('Manual', [await inputFiles.createPdf(3)]);
  await app.waitForText();
  await app.tap('Sync to Watch');
  await expect(app.getByRole('checkbox', 'Extracted text')).toBeChecked();
  await app.tap('Send');
  await expect(watch.items).toHaveCount(1);
  return watch;
}

/** Sends `BOARDING_PASS` on the morning of its flight, and shows the watch face. */
async function sendTodaysPass({ app, device, page, inputFiles }) {
  await page.clock.setSystemTime('2027-03-14T08:00');
  await app.launch();
  await device.stubTextRecognizer();
  const watch = await openWatch(page);
  const image = await inputFiles.createCodeImage(BOARDING_PASS, { bcid: 'azteccode' });
  await app.createDocument('Flight', [image]);
  await app.tap('Sync to Watch');
  await app.tap('Send');
  await watch.showFace();
  await expect(watch.widget).toContainText('Today · NW 482');
  return watch;
}

isolatedTest("The widget opens today's pass", async ({ app, device, page, inputFiles }) => {
  const watch = await sendTodaysPass({ app, device, page, inputFiles });

  await watch.widget.click();

  await expect(watch.code).toHaveAccessibleName('Alex Rivera · 14A');
});

isolatedTest(
  'The widget removes a pass at midnight, without the phone',
  async ({ app, device, page, inputFiles }) => {
    const watch = await sendTodaysPass({ app, device, page, inputFiles });
    await watch.setControl('No answer', true);

    await watch.page.clock.setSystemTime('2027-03-15T00:00');

    await expect(watch.widget).toContainText('Nothing up next');
  },
);

test('The watch keeps its items across a reload', async ({ app, device, page, inputFiles }) => {
  const watch = await sendManual({ app, device, page, inputFiles });
  // The phone would otherwise resend the item after the reload.
  await watch.setControl('No answer', true);

  await app.launch();
  await watch.page.reload();

  await expect(watch.items).toContainText('Manual');
});

test("The watch's contents jump to a page", async ({ app, device, page, inputFiles }) => {
  const watch = await sendManual({ app, device, page, inputFiles });
  await watch.openItem('Manual');

  await watch.screen.getByRole('button', { name: 'Contents' }).click();
  await watch.screen.getByRole('button', { name: 'Page 3' }).click();

  await expect(watch.pageImage).toHaveAccessibleName('Page 3');
});

test("The watch's text reopens at its last scroll offset", async ({
  app,
  device,
  page,
  inputFiles,
}) => {
  const watch = await sendManual({ app, device, page, inputFiles });
  await watch.openItem('Manual');
  for (let swipeCount = 0; swipeCount < 3; swipeCount++) await watch.showNextScreen();
  await watch.text.hover();
  await watch.page.mouse.wheel(0, 200);
  await expect(watch.text).toHaveJSProperty('scrollTop', 200);

  await watch.goBack();
  await watch.openItem('Manual');

  await expect(watch.text).toHaveJSProperty('scrollTop', 200);
});

test('A double tap zooms a page on the watch', async ({ app, device, page, inputFiles }) => {
  const watch = await sendManual({ app, device, page, inputFiles });
  await watch.openItem('Manual');
  const screenWidth = await watch.screen.evaluate((element) => element.clientWidth);
  await expect(watch.pageImage).toHaveJSProperty('clientWidth', screenWidth);

  await watch.pageImage.dblclick({ position: { x: 100, y: 10 } });

  await expect(watch.pageImage).toHaveJSProperty('clientWidth', 2 * screenWidth);
});
