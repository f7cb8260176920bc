import { createExpiringFilter, getExpiryStatus } from '@/lib/features/library/expiry';
import { listLibraryItems } from '@/lib/features/library/libraryItems';
import { listDocumentIds } from '@/lib/features/library/libraryView';
import { seedDocumentWithDetails } from '@/test/support/seedDocumentWithDetails';
import { createTestDependencies } from '@/test/support/testDependencies';

const TODAY = '2027-01-10';
const EXPIRING_VIEW = { filter: createExpiringFilter(TODAY), sort: 'newest', query: '' };

it.each([
  ['2027-01-09', null, { kind: 'expired' }],
  ['2027-01-10', null, { kind: 'expiring', remainingDayCount: 0 }],
  ['2027-02-09', 'Warranty 24 months', { kind: 'expiring', remainingDayCount: 30 }],
  ['2027-02-10', 'Valid until', null],
  ['2027-02-10', null, null],
  ['2028-03-21', 'Warranty 24 months', { kind: 'warranty', endDate: '2028-03-21' }],
  ['2028-03-21', '2 Jahre Gewährleistung', { kind: 'warranty', endDate: '2028-03-21' }],
  ['2028-03-21', 'Garantía 2 años', { kind: 'warranty', endDate: '2028-03-21' }],
])('gives an expiry on %s with the wording %j the status %j', (date, wording, expectedStatus) => {
  expect(getExpiryStatus({ date, wording }, TODAY)).toEqual(expectedStatus);
});

it('lists and counts the documents that expire from today to 30 days ahead', async () => {
  const dependencies = await createTestDependencies();
  for (const date of ['2027-01-09', '2027-01-10', '2027-02-09', '2027-02-10']) {
    await seedDocumentWithDetails(dependencies, { title: date, expiry: { date, wording: null } });
  }

  const page = await listLibraryItems(dependencies.database, EXPIRING_VIEW);

  expect(page).toMatchObject({
    totalCount: 2,
    items: [{ title: '2027-02-09' }, { title: '2027-01-10' }],
  });
});

it('reads only the expiring documents', async () => {
  const { database, sqlDriver } = await createTestDependencies();
  const querySpy = jest.spyOn(sqlDriver, 'query');
  await listDocumentIds(database, EXPIRING_VIEW);
  const [sql, parameters] = querySpy.mock.calls[0];

  const plan = await sqlDriver.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(plan.map(({ detail }) => detail).filter((detail) => detail.includes('documents'))).toEqual(
    [
      expect.stringContaining('INTEGER PRIMARY KEY'),
      expect.stringMatching(/^SEARCH .*documents_by_expiry/),
    ],
  );
});
