import type { UpsertMessage, WatchCode, WatchPage } from '@/lib/features/watch/messages';
import { formatCount } from '@/lib/i18n/format';

// The Swift twin of this file is targets/watch/Core/ItemPresentation.swift.

export type ItemScreen =
  | { kind: 'code'; code: WatchCode }
  | { kind: 'page'; page: WatchPage; position: number; pageCount: number }
  | { kind: 'text' | 'notes'; text: string };

/** Returns the screens in swipe order. An item opens on the first, so codes come first. */
export function listItemScreens({ codes = [], pages, text, notes }: UpsertMessage): ItemScreen[] {
  return [
    ...codes.map((code) => ({ kind: 'code' as const, code })),
    ...pages.map((page, index) => ({
      kind: 'page' as const,
      page,
      position: index + 1,
      pageCount: pages.length,
    })),
    ...(text ? [{ kind: 'text' as const, text }] : []),
    ...(notes ? [{ kind: 'notes' as const, text: notes }] : []),
  ];
}

/** Returns the screen's name in the item's contents. A page keeps its number in the document. */
export function getScreenName(screen: ItemScreen): string {
  if (screen.kind === 'code') return screen.code.label;
  if (screen.kind === 'page') return `Page ${screen.page.idx + 1}`;
  return screen.kind === 'text' ? 'Text' : 'Notes';
}

/** Returns the list row's second line, such as "1 code, 2 pages, text". */
export function getItemSummary({ codes = [], pages, text, notes }: UpsertMessage): string {
  const parts = [
    codes.length > 0 && formatCount(codes.length, 'code', 'codes'),
    pages.length > 0 && formatCount(pages.length, 'page', 'pages'),
    text && 'text',
    notes && 'notes',
  ];
  const summary = parts.filter(Boolean).join(', ') || 'nothing to show';
  return summary.charAt(0).toUpperCase() + summary.slice(1);
}
