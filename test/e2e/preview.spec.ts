import { expect, test } from './support/test';

test('a wide window shows the phone in a frame, beside its controls and the watch', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByText('Scan or import your first document')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Phone controls' })).toBeVisible();
  await expect(page.getByText('Send items from your phone')).toBeVisible();
});
