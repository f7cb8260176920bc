import { type CodeCaption, createCodeCaption } from '@/lib/features/watch/codeCaption';
import { type Tiles, unpackItemContent, type WatchClip } from '@/lib/features/watch/itemContent';
import type { UpsertMessage, WatchCode, WatchPass } from '@/lib/features/watch/messages';

import { findMostUrgent, findNextEvent, listPasses, type LocalTime } from './itemEvents';
import { watchStrings } from './watchStrings';

// The Swift counterpart of this file is targets/watch/Core/ItemScreens.swift.

interface CodeContent {
  kind: 'code';
  code: WatchCode;
  pass: WatchPass | undefined;
  caption: CodeCaption;
}

export interface ItemScreen {
  kind: 'clip' | 'code' | 'page' | 'text' | 'notes';
  /** The screen's name in the item's contents. A page keeps its number in the document. */
  name: string;
  /** The navigation title, such as "2 of 4". It can be empty. */
  title: string;
  content: CodeContent | WatchClip;
}

/** Returns undefined if `count` is 1. */
function formatPosition(index: number, count: number): string | undefined {
  return count > 1 ? watchStrings.formatPosition(index + 1, count) : undefined;
}

function createClipScreen(content: WatchClip, index: number): ItemScreen {
  const name = watchStrings.formatClipName(index + 1);
  return { kind: 'clip', name, title: name, content };
}

function listCodeScreens(item: UpsertMessage, now: LocalTime): ItemScreen[] {
  const passes = listPasses(item);
  return (item.codes ?? []).map((code, index, codes) => {
    const pass = findMostUrgent(code.passes ?? [], now) ?? code.passes?.[0];
    const caption = createCodeCaption(code, pass, { title: item.title, passes });
    const title = formatPosition(index, codes.length) ?? '';
    return {
      kind: 'code',
      name: caption.title,
      title,
      content: { kind: 'code', code, pass, caption },
    };
  });
}

function createPageScreen(tiles: Tiles, index: number, pages: Tiles[]): ItemScreen {
  const name = watchStrings.formatPageName((tiles[0]?.idx ?? 0) + 1);
  const title = formatPosition(index, pages.length) ?? name;
  return { kind: 'page', name, title, content: { kind: 'picture', tiles } };
}

function listTextScreens(kind: 'text' | 'notes', title: string, text = ''): ItemScreen[] {
  const name = watchStrings[kind];
  return text === '' ? [] : [{ kind, name, title, content: { kind: 'text', text } }];
}

/** Returns the screens of `item` in swipe order: clips, codes, pages, text and notes. */
export function listItemScreens(item: UpsertMessage, now: LocalTime): ItemScreen[] {
  const { clips, pages, text } = unpackItemContent(item);
  return [
    ...clips.map(createClipScreen),
    ...listCodeScreens(item, now),
    ...pages.map(createPageScreen),
    ...listTextScreens('text', item.title, text),
    ...listTextScreens('notes', watchStrings.notes, item.notes),
  ];
}

function findBestCodeIndex(screens: ItemScreen[], now: LocalTime): number | undefined {
  const codes = screens.flatMap(({ content }, index) =>
    content.kind === 'code' ? { ...content, index } : [],
  );
  const passes = codes.map(({ pass }) => pass);
  const bestPass = findMostUrgent(passes, now) ?? passes.find(Boolean);
  const bestCode = bestPass
    ? codes.find(({ pass }) => pass === bestPass)
    : (codes.find(({ code }) => !/^https?:\/\//i.test(code.value)) ?? codes[0]);
  return bestCode?.index;
}

/**
 * Returns the index of the most useful code, or else `lastIndex`, where the item was left. An item
 * with clips opens on its code only if it is next, or `isFromWidget`.
 */
export function findOpeningIndex(
  item: UpsertMessage,
  now: LocalTime,
  { lastIndex = 0, isFromWidget = false }: { lastIndex?: number; isFromWidget?: boolean },
): number {
  const screens = listItemScreens(item, now);
  const prefersCode = isFromWidget || findNextEvent(item, now) || screens[0]?.kind !== 'clip';
  const codeIndex = prefersCode ? findBestCodeIndex(screens, now) : undefined;
  return codeIndex ?? (screens[lastIndex] ? lastIndex : 0);
}
