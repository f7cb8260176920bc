import type { SqlReader } from '@/lib/database/database';
import type { SqlFragment } from '@/lib/database/sqlFragment';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import type { Money } from '@/lib/foundation/values/money';

/** `YYYY-MM`, or null for the documents without a date. */
export type Month = string | null;

export interface MonthSummary {
  month: Month;
  documentCount: number;
  /** One sum for each currency. */
  totals: Money[];
}

interface MonthTotalRow extends Money {
  month: Month;
}

const MONTH_COLUMN = 'substr(document_date, 1, 7) AS month';
// Unlike sum(), total() cannot overflow. It is exact for every safe integer.
const TOTAL_COLUMNS = 'total(amount_thousandths) AS thousandths, amount_currency AS currency';
// The most frequent currency is first, and the unknown one last.
const TOTAL_ORDER = 'currency IS NULL, count(*) DESC, currency';

export function getMonth(date: CalendarDate | null): Month {
  return date?.slice(0, 7) ?? null;
}

/**
 * Sums the amounts of `documentIds` by currency. Amounts with a null currency have a sum of their
 * own.
 */
export async function listTotals(
  reader: SqlReader,
  documentIds: readonly string[],
): Promise<Money[]> {
  if (documentIds.length === 0) return [];
  return reader.query<Money>(
    `SELECT ${TOTAL_COLUMNS} FROM documents
     WHERE id IN (SELECT value FROM json_each(?)) AND amount_thousandths IS NOT NULL
     GROUP BY currency ORDER BY ${TOTAL_ORDER}`,
    [JSON.stringify(documentIds)],
  );
}

async function queryMonthSummaries(
  reader: SqlReader,
  { sql, parameters }: SqlFragment,
): Promise<MonthSummary[]> {
  const countRows = await reader.query<Omit<MonthSummary, 'totals'>>(
    `SELECT ${MONTH_COLUMN}, sum(dayCount) AS documentCount
     FROM (SELECT document_date, count(*) AS dayCount FROM documents WHERE ${sql}
       GROUP BY document_date)
     GROUP BY month`,
    parameters,
  );
  const totalRows = await reader.query<MonthTotalRow>(
    `SELECT ${MONTH_COLUMN}, ${TOTAL_COLUMNS} FROM documents
     WHERE ${sql} AND amount_thousandths IS NOT NULL
     GROUP BY month, currency ORDER BY ${TOTAL_ORDER}`,
    parameters,
  );
  return countRows.map(({ month, documentCount }) => ({
    month,
    documentCount,
    totals: totalRows
      .filter((row) => row.month === month)
      .map(({ thousandths, currency }) => ({ thousandths, currency })),
  }));
}

/**
 * Summarizes the documents that meet `condition`, for each calendar month that `dates` span. It reads
 * only those months' index entries, so its cost does not depend on the size of the library.
 */
export async function listMonthSummaries(
  reader: SqlReader,
  condition: SqlFragment,
  dates: readonly (CalendarDate | null)[],
): Promise<MonthSummary[]> {
  const months = dates.flatMap((date) => getMonth(date) ?? []).sort();
  const summaries: MonthSummary[] = [];
  if (months.length > 0) {
    const datedCondition = {
      sql: `${condition.sql} AND document_date BETWEEN ? AND ?`,
      parameters: [...condition.parameters, `${months[0]}-01`, `${months[months.length - 1]}-31`],
    };
    summaries.push(...(await queryMonthSummaries(reader, datedCondition)));
  }
  if (dates.includes(null)) {
    const undatedCondition = { ...condition, sql: `${condition.sql} AND document_date IS NULL` };
    summaries.push(...(await queryMonthSummaries(reader, undatedCondition)));
  }
  return summaries;
}
