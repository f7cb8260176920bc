import { THOUSANDTHS_PER_UNIT } from '@/lib/foundation/values/money';
import { backupStrings, commonStrings } from '@/lib/i18n/strings';

import type { DocumentRecord, PageRecord } from './backupFormat';

// These format `text.txt`, the human-readable entry of a document. A restore ignores it.

const { textFile } = backupStrings;

function joinSections(sections: readonly (string | null | undefined)[]): string {
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

export function formatInfoText(record: DocumentRecord, categoryName: string | undefined): string {
  const { date, amount, expiry } = record.details;
  return joinSections([
    record.title,
    date && textFile.formatDate(date),
    amount &&
      textFile.formatAmount(
        `${amount.thousandths / THOUSANDTHS_PER_UNIT} ${amount.currency ?? ''}`.trim(),
      ),
    expiry && textFile.formatExpiry(expiry.date),
    categoryName && textFile.formatCategory(categoryName),
    record.notes && textFile.formatNotes(record.notes),
  ]);
}

export function formatPageText(pageIndex: number, page: PageRecord | null): string {
  const codes = page?.codes ?? [];
  return joinSections([
    `\n--- ${commonStrings.formatPageNumber(pageIndex + 1)} ---`,
    page?.ocrText,
    ...codes.map((code) => textFile.formatCode(code.format, JSON.stringify(code.value))),
  ]);
}
