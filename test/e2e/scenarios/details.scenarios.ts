import {
  commonStrings,
  detailStrings,
  documentDetailsStrings,
  reminderStrings,
} from '@/lib/i18n/strings';
import { formatCalendarDate } from '@/lib/i18n/values';

import { createPrefixPattern } from './support/labels';
import { TITLES } from './support/profile';
import { expect, test } from './support/test';

// The expiry is relative to today, so that every lead time can be met.
const SET_READ_DETAILS = `UPDATE documents SET document_date = '2026-03-21',
  amount_thousandths = 114600, amount_currency = 'EUR', expiry_date = date('now', '+1 year'),
  expiry_wording = 'Warranty 24 months' WHERE id = ?1`;

const NOTIFICATION_BODY = removeDate(reminderStrings.formatNotificationBody);
const PASSED_REMINDER = removeDate(reminderStrings.formatPassed);

/** Returns the text that `formatText` writes before its date. */
function removeDate(formatText: (date: string) => string) {
  return formatText('2000-01-01').split(formatCalendarDate('2000-01-01'))[0];
}

function getRowName(label: string) {
  return createPrefixPattern(`${label},`);
}

async function openInfo(app, simulator, title: string) {
  await app.launch(`/documents/${await simulator.getDocumentId(title)}?tab=info`);
}

test('details', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.receipt)}`);
  await app.tap(detailStrings.infoTab, 'tab');
  await inspect('details-read', documentDetailsStrings.statuses.read);
  await app.tap(detailStrings.hidePages);
  await app.tap(getRowName(documentDetailsStrings.names.date));
  await inspect('details-date-sheet', documentDetailsStrings.sheetTitles.date);
  await app.tap(documentDetailsStrings.clearLabels.date);
  await app.tap(getRowName(documentDetailsStrings.names.amount));
  await app.getByRole('textbox', documentDetailsStrings.total).fill('twelve');
  await app.tapInSheet(commonStrings.save);
  await inspect('details-amount-invalid', documentDetailsStrings.amountInvalid);
  await app.getByRole('textbox', documentDetailsStrings.total).fill('CHF 1’249.50');
  await inspect('details-amount-sheet', documentDetailsStrings.currencyCode);
  await app.tapInSheet(commonStrings.save);
  await inspect('details-manual', documentDetailsStrings.setManually);
  await app.tap(getRowName(documentDetailsStrings.names.date));
  await inspect('details-date-sheet-manual', documentDetailsStrings.readAgain);
});

test('details without values', async ({ app, inspect, simulator }) => {
  await openInfo(app, simulator, TITLES.wifiCard);
  await inspect('details-none', documentDetailsStrings.statuses.notFound);
  await simulator.setRecognitionStatus(TITLES.wifiCard, 'pending');
  await inspect('details-reading', documentDetailsStrings.statuses.reading);
});

test('reminder', async ({ app, device, inspect, page, simulator }) => {
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await openInfo(app, simulator, TITLES.receipt);
  await app.tap(reminderStrings.remindMe, 'switch');
  await app.tap('Don’t Allow');
  await inspect('reminder-denied', reminderStrings.openSettings);
  await app.tap(reminderStrings.openSettings);
  await app.tap('Allow');
  await inspect('reminder-on', reminderStrings.formatLeadTime(30));
  await app.tap(getRowName(reminderStrings.reminderDate));
  await inspect('reminder-lead-time-sheet', reminderStrings.chooseLeadTime);
  await app.tap(reminderStrings.formatLeadTime(30), 'radio');
  await app.tap(commonStrings.back);
  await expect(app.getDocumentCard(TITLES.lease)).toBeVisible();
  await device.deliverNextNotification();
  await inspect('reminder-notification', NOTIFICATION_BODY);
  await page.getByRole('button', { name: NOTIFICATION_BODY }).click();
  await simulator.changeDocument(
    TITLES.receipt,
    "UPDATE documents SET expiry_date = date('now', '+10 days') WHERE id = ?1",
  );
  await inspect('reminder-passed', PASSED_REMINDER);
  await app.tap(reminderStrings.remindMe, 'switch');
  await simulator.changeDocument(
    TITLES.receipt,
    "UPDATE documents SET expiry_date = date('now', '-10 days') WHERE id = ?1",
  );
  await inspect('reminder-too-late', reminderStrings.tooLate);
});

test('a reminder that the system rejects', async ({ app, device, inspect, simulator }) => {
  await device.setState({ notificationPermission: 'granted' });
  await simulator.changeDocument(TITLES.receipt, SET_READ_DETAILS);
  await openInfo(app, simulator, TITLES.receipt);
  await simulator.injectFault('notifier.schedule', 'fail');
  await app.tap(reminderStrings.remindMe, 'switch');
  await inspect('reminder-rejected', reminderStrings.notScheduled);
});
