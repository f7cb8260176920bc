import { isReceipt } from '@/lib/features/extraction/extractValues';
import type { PageText } from '@/lib/features/extraction/parsedPage';

import { findHeading } from './findHeading';
import { findShopName } from './findShopName';
import { listTitleLines } from './titleLines';

/** Returns the shop's name for a receipt or an invoice, and the heading for any other `page`. */
export function findPageTitle(page: PageText): string | null {
  const lines = listTitleLines(page);
  return isReceipt(page) ? findShopName(lines) : findHeading(lines);
}
