import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listLibraryItems } from '@/lib/features/library/libraryItems';
import { buildListRows } from '@/lib/features/library/listRows';
import { listTotals } from '@/lib/features/library/totals';
import { trashDocuments } from '@/lib/features/trash/trashActions';
import { createMoney, seedDocumentWithDetails } from '@/test/support/seedDocumentWithDetails';
import { createTestDependencies } from '@/test/support/testDependencies';

const DATE_VIEW = { filter: ALL_DOCUMENTS, sort: 'documentDate', query: '' };

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function seedReceipt(title, date, amount = null, fields = {}) {
  return seedDocumentWithDetails(dependencies, { title, date, amount, ...fields });
}

function readPage(view = {}, offset = 0) {
  return listLibraryItems(dependencies.database, { ...DATE_VIEW, ...view }, offset);
}

function summarizeRow(row) {
  return row.kind === 'month' ? row.month : row.items.map(({ title }) => title);
}

describe('month summaries', () => {
  it("covers a month's documents on later pages", async () => {
    for (let day = 1; day <= 31; day++) {
      await seedReceipt('Cafe', `2026-03-${String(day).padStart(2, '0')}`, createMoney(0.1));
    }

    const { items, monthSummaries } = await readPage();

    expect(items).toHaveLength(30);
    expect(monthSummaries).toEqual([
      { month: '2026-03', documentCount: 31, totals: [createMoney(3.1)] },
    ]);
  });

  it('sums each currency separately, the most frequent first and the unknown one last', async () => {
    for (const currency of [null, null, null, 'EUR', 'USD', 'USD']) {
      await seedReceipt('Cafe', '2026-03-01', createMoney(5, currency));
    }

    const { monthSummaries } = await readPage();

    expect(monthSummaries[0].totals).toEqual([
      createMoney(10, 'USD'),
      createMoney(5, 'EUR'),
      createMoney(15, null),
    ]);
  });

  it('summarizes undated documents separately', async () => {
    await seedReceipt('Letter', '2027-01-02');
    await seedReceipt('Faded', null, createMoney(7));

    const { monthSummaries } = await readPage();

    expect(monthSummaries).toEqual([
      { month: '2027-01', documentCount: 1, totals: [] },
      { month: null, documentCount: 1, totals: [createMoney(7)] },
    ]);
  });

  it.each([
    ['the filter', { filter: { kind: 'favorites' } }],
    ['the search', { query: 'harbor' }],
  ])('follows %s', async (_name, view) => {
    await seedReceipt('Harbor', '2026-03-21', createMoney(114.6), { isFavorite: true });
    await seedReceipt('Cafe', '2026-03-02', createMoney(19));

    const page = await readPage(view);

    expect(page).toMatchObject({
      totalCount: 1,
      monthSummaries: [{ documentCount: 1, totals: [createMoney(114.6)] }],
    });
  });

  it('excludes deleted documents', async () => {
    await seedReceipt('Harbor', '2026-03-21', createMoney(114.6));
    await trashDocuments(dependencies, [await seedReceipt('Cafe', '2026-03-02', createMoney(19))]);

    const { monthSummaries } = await readPage();

    expect(monthSummaries).toMatchObject([{ documentCount: 1, totals: [createMoney(114.6)] }]);
  });

  it.each(['all', 'favorites', 'uncategorized'])(
    'reads only the range of the listed months in the index of the %s filter',
    async (kind) => {
      await seedReceipt('Harbor', '2026-03-21', null, { isFavorite: true });
      await seedReceipt('Faded', null, null, { isFavorite: true });
      const querySpy = jest.spyOn(dependencies.sqlDriver, 'query');
      await readPage({ filter: { kind } });
      const calls = querySpy.mock.calls.filter(([sql]) => sql.includes('GROUP BY month'));

      const plans = await Promise.all(
        calls.map(([sql, values]) =>
          dependencies.sqlDriver.query(`EXPLAIN QUERY PLAN ${sql}`, values),
        ),
      );

      const steps = plans.flat().filter(({ detail }) => detail.includes('documents'));
      expect(steps.map(({ detail }) => detail)).toEqual(
        Array(4).fill(expect.stringMatching(/^SEARCH .*_by_date \(.*document_date/)),
      );
    },
  );
});

describe('rows', () => {
  beforeEach(async () => {
    await seedReceipt('Paper', '2026-03-12');
    await seedReceipt('Old manual', null);
    await seedReceipt('Harbor', '2026-03-21');
    await seedReceipt('Cafe', '2026-02-27');
    await seedReceipt('Fuel', '2026-03-03');
    await seedReceipt('New manual', null);
  });

  it('starts a grid row at each month, the latest first and the undated last', async () => {
    const rows = buildListRows([await readPage()], [], 2);

    expect(rows.map(summarizeRow)).toEqual([
      '2026-03',
      ['Harbor', 'Paper'],
      ['Fuel'],
      '2026-02',
      ['Cafe'],
      null,
      ['New manual', 'Old manual'],
    ]);
  });

  it('lists a document and a month once if two pages hold them', async () => {
    const firstPage = await readPage();

    const rows = buildListRows([firstPage, await readPage({}, 1)], [], 1);

    expect(rows).toEqual(buildListRows([firstPage], [], 1));
  });
});

describe('the total of a selection', () => {
  it('sums the given documents by currency', async () => {
    const documentIds = [
      await seedReceipt('Harbor', null, createMoney(114.6)),
      await seedReceipt('Refund', null, createMoney(-14.6)),
      await seedReceipt('Diner', null, createMoney(20, 'USD')),
      await seedReceipt('Letter', null),
    ];
    await seedReceipt('Unselected', null, createMoney(1));

    const totals = await listTotals(dependencies.database, documentIds);

    expect(totals).toEqual([createMoney(100), createMoney(20, 'USD')]);
  });

  it('sums 10,000 documents exactly', async () => {
    const rows = await dependencies.database.query(
      `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION SELECT value + 1 FROM numbers LIMIT 10000)
       INSERT INTO documents (id, title, title_sort_key, has_default_title, notes, is_favorite,
         page_count, source_type, is_edited, created_at, updated_at, amount_thousandths, amount_currency)
       SELECT 'id' || value, '', '', 0, '', 0, 1, 'scan', 0, 0, 0, 19990, 'EUR' FROM numbers
       RETURNING id`,
    );

    const totals = await listTotals(
      dependencies.database,
      rows.map(({ id }) => id),
    );

    expect(totals).toEqual([createMoney(199_900)]);
  });
});
