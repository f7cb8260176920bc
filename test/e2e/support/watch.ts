import type { Page } from '@playwright/test';

type WatchControl = 'Paired' | 'App installed' | 'Reachable' | 'Watch storage full' | 'No answer';

/** Opens the simulated watch in a second tab of `phonePage`'s browser context. */
export async function openWatch(phonePage: Page) {
  const page = await phonePage.context().newPage();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(new URL('/?watch', phonePage.url()).href);
  await page.getByRole('switch', { name: 'Paired' }).waitFor();
  await phonePage.bringToFront();

  const screen = page.getByTestId('watch-screen');
  const items = screen.getByTestId('watch-item');
  const pageImage = screen.getByTestId('watch-page');
  const code = screen.getByTestId('watch-code');
  const text = screen.getByTestId('watch-text');
  const nextButton = page.getByRole('button', { name: 'Next screen' });
  const previousButton = page.getByRole('button', { name: 'Previous screen' });

  const getScreenName = () => screen.getByRole('group').getAttribute('aria-label');

  return {
    page,
    screen,
    items,
    pageImage,
    code,
    text,
    widget: screen.getByTestId('watch-widget'),
    showFace: () => page.getByRole('button', { name: 'Show the watch face' }).click(),
    openItem: (title: string) => items.filter({ hasText: title }).click(),
    showNextScreen: () => nextButton.click(),
    goBack: () => screen.getByRole('button', { name: 'Back' }).click(),

    /** Swipes through the open item and returns its screens' names, such as `['Page 1', 'Text']`. */
    async listScreens() {
      if (await screen.getByText('Nothing to show').isVisible()) return [];
      while (await previousButton.isEnabled()) await previousButton.click();
      const names = [await getScreenName()];
      while (await nextButton.isEnabled()) {
        await nextButton.click();
        names.push(await getScreenName());
      }
      while (await previousButton.isEnabled()) await previousButton.click();
      return names;
    },

    async setControl(name: WatchControl, isOn: boolean) {
      const control = page.getByRole('switch', { name });
      if ((await control.isChecked()) !== isOn) await control.click();
      await page.getByRole('switch', { name, checked: isOn }).waitFor();
    },
  };
}
