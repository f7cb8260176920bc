import { expect, test } from './support/test';
import { openWatch } from './support/watch';

async function sendManual({ app, page, inputFiles }) {
  const watch = await openWatch(page);
  await app.createDocument('Manual', [await inputFiles.createPdf(3)]);
  await app.waitForRecognition();
  await app.tap('Sync to Watch');
  await expect(app.getByRole('checkbox', 'Extracted text')).toBeChecked();
  await app.tap('Send');
  await expect(watch.items).toHaveCount(1);
  return watch;
}

test('The watch keeps its items across a reload', async ({ app, page, inputFiles }) => {
  const watch = await sendManual({ app, page, inputFiles });
  // A watch that does not answer cannot be refilled by the phone.
  await watch.setControl('No answer', true);

  await app.launch();
  await watch.page.reload();

  await expect(watch.items).toContainText('Manual');
});

test("The watch's contents jump to a page", async ({ app, page, inputFiles }) => {
  const watch = await sendManual({ app, page, inputFiles });
  await watch.openItem('Manual');

  await watch.screen.getByRole('button', { name: 'Contents' }).click();
  await watch.screen.getByRole('button', { name: 'Page 3' }).click();

  await expect(watch.pageImage).toHaveAccessibleName('Page 3');
});

test("The watch's text reopens where it was left", async ({ app, page, inputFiles }) => {
  const watch = await sendManual({ app, page, inputFiles });
  await watch.openItem('Manual');
  for (let swipeCount = 0; swipeCount < 3; swipeCount++) await watch.showNextScreen();
  await watch.text.hover();
  await watch.page.mouse.wheel(0, 200);
  await expect(watch.text).toHaveJSProperty('scrollTop', 200);

  await watch.goBack();
  await watch.openItem('Manual');

  await expect(watch.text).toHaveJSProperty('scrollTop', 200);
});

test('A double tap zooms a page on the watch', async ({ app, page, inputFiles }) => {
  const watch = await sendManual({ app, page, inputFiles });
  await watch.openItem('Manual');
  const screenWidth = await watch.screen.evaluate((element) => element.clientWidth);
  await expect(watch.pageImage).toHaveJSProperty('clientWidth', screenWidth);

  await watch.pageImage.dblclick({ position: { x: 100, y: 10 } });

  await expect(watch.pageImage).toHaveJSProperty('clientWidth', 2 * screenWidth);
});
