import { THOUSANDTHS_PER_UNIT } from '@/lib/foundation/values/money';

import type { DocumentRecord, PageRecord } from './backupFormat';

// These format `text.txt`, the human-readable entry of a document. A restore ignores it.

function joinSections(sections: readonly (string | null | undefined)[]): string {
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

export function formatInfoText(record: DocumentRecord, categoryName: string | undefined): string {
  const { date, amount, expiry } = record.details;
  return joinSections([
    record.title,
    date && `Date: ${date}`,
    amount &&
      `Amount: ${amount.thousandths / THOUSANDTHS_PER_UNIT} ${amount.currency ?? ''}`.trim(),
    expiry && `Expires: ${expiry.date}`,
    categoryName && `Category: ${categoryName}`,
    record.notes && `Notes: ${record.notes}`,
  ]);
}

export function formatPageText(pageIndex: number, page: PageRecord | null): string {
  const codes = page?.codes ?? [];
  return joinSections([
    `\n--- Page ${pageIndex + 1} ---`,
    page?.ocrText,
    ...codes.map((code) => `Code (${code.format}): ${JSON.stringify(code.value)}`),
  ]);
}
