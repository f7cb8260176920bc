import { TITLES } from './support/profile';
import { expect, test } from './support/test';

// The expiry is relative to today, so that every lead time can be met.
const SET_READ_DETAILS = `UPDATE documents SET document_date = '2026-03-21',
  amount_thousandths = 114600, amount_currency = 'EUR', expiry_date = date('now', '+1 year'),
  expiry_wording = 'Warranty 24 months' WHERE id = ?1`;

async function openInfo(app, simulator, title: string) {
  await app.launch(`/documents/${await simulator.getDocumentId(title)}?tab=info`);
}

test('details', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.receipt)}`);
  await app.tap('Info', 'tab');
  await inspect('details-read', 'Read from the page');
  await app.tap('Hide pages');
  await app.tap(/^Date,/);
  await inspect('details-date-sheet', 'Document date');
  await app.tap('Clear date');
  await app.tap(/^Amount,/);
  await app.getByRole('textbox', 'Total').fill('twelve');
  await app.tapInSheet('Save');
  await inspect('details-amount-invalid', 'Enter an amount');
  await app.getByRole('textbox', 'Total').fill('CHF 1’249.50');
  await inspect('details-amount-sheet', 'Currency code');
  await app.tapInSheet('Save');
  await inspect('details-manual', 'Set by you');
  await app.tap(/^Date,/);
  await inspect('details-date-sheet-manual', 'Read from the page again');
});

test('details without values', async ({ app, inspect, simulator }) => {
  await openInfo(app, simulator, TITLES.wifiCard);
  await inspect('details-none', 'None found on the page');
  await simulator.setRecognitionStatus(TITLES.wifiCard, 'pending');
  await inspect('details-reading', 'Reading the page…');
});

test('reminder', async ({ app, device, inspect, page, simulator }) => {
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await openInfo(app, simulator, TITLES.receipt);
  await app.tap('Remind me', 'switch');
  await app.tap('Don’t Allow');
  await inspect('reminder-denied', 'Open Settings');
  await app.tap('Open Settings');
  await app.tap('Allow');
  await inspect('reminder-on', '30 days before');
  await app.tap(/^Reminder,/);
  await inspect('reminder-lead-time-sheet', 'When to remind you');
  await app.tap('30 days before', 'radio');
  await app.tap('Back');
  await expect(app.getDocumentCard(TITLES.lease)).toBeVisible();
  await device.deliverNextNotification();
  await inspect('reminder-notification', 'Expires on');
  await page.getByRole('button', { name: /Expires on/ }).click();
  await simulator.changeDocument(
    TITLES.receipt,
    "UPDATE documents SET expiry_date = date('now', '+10 days') WHERE id = ?1",
  );
  await inspect('reminder-passed', 'Was set for');
});

test('refused reminder', async ({ app, device, inspect, simulator }) => {
  await device.setState({ notificationPermission: 'granted' });
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await openInfo(app, simulator, TITLES.receipt);
  await simulator.injectFault('notifier.schedule', 'fail');
  await app.tap('Remind me', 'switch');
  await inspect('reminder-refused', 'Not scheduled yet');
});
