import { getDetails } from '@/lib/features/details/detailRows';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { seedDetails } from '@/test/support/details';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const AMOUNT = { thousandths: 114_600, currency: 'EUR' };

async function createBackup(details) {
  const phone = await createTestDependencies();
  const { document } = await seedDocument(phone);
  await seedDetails(phone, document.id, details);
  return { phone, id: document.id, bytes: await exportBackupBytes(phone) };
}

async function listConflictCalls({ phone, bytes }) {
  const resolveConflicts = jest.fn().mockResolvedValue('keepMine');
  await restoreBackupBytes(phone, bytes, { resolveConflicts });
  return resolveConflicts.mock.calls;
}

it('restores extracted, manual and cleared values, and the reminder', async () => {
  const details = {
    date: null,
    isDateManual: true,
    amount: AMOUNT,
    isAmountManual: true,
    expiry: { date: '2028-03-21', wording: 'Warranty 24 months' },
    isExpiryManual: false,
    reminderDayCount: 30,
  };
  const { id, bytes } = await createBackup(details);
  const newPhone = await createTestDependencies();

  await restoreBackupBytes(newPhone, bytes);

  expect(await getDetails(newPhone.database, id)).toEqual(details);
});

it.each([
  { date: '2026-03-21', isDateManual: true },
  { amount: AMOUNT, isAmountManual: true },
  { expiry: { date: '2028-03-21', wording: null }, isExpiryManual: true },
])('reports a conflict if the library lacks a manual value of the backup: %j', async (details) => {
  const backup = await createBackup(details);
  await seedDetails(backup.phone, backup.id, {});

  expect(await listConflictCalls(backup)).toHaveLength(1);
});

it('reports no conflict if only an extracted value of the backup differs', async () => {
  const backup = await createBackup({ amount: AMOUNT });
  await seedDetails(backup.phone, backup.id, { amount: null, isAmountManual: true });

  expect(await listConflictCalls(backup)).toHaveLength(0);
});
