import type { UpsertMessage, WatchPass } from '@/lib/features/watch/messages';
import { getTextWidth } from '@/lib/features/watch/textRows';
import { countDays } from '@/lib/foundation/values/calendarDate';
import { joinFields } from '@/lib/i18n/format';
import { formatGateAndTime, formatRoute } from '@/lib/i18n/watchCodes';

import { compareEvents, findNextEvent, type ItemEvent, type LocalTime } from './itemEvents';
import { watchLocale, watchStrings } from './watchStrings';

// The Swift counterparts of this file are ItemOrder.swift and WidgetTimeline.swift in
// targets/_shared.

const MAX_ROUTE_WIDTH = 13;

const dayFormat = new Intl.DateTimeFormat(watchLocale, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export interface ItemCard {
  heading: string;
  title: string;
  route?: NonNullable<WatchPass['route']>;
  detail: string;
}

export interface ListedItem {
  item: UpsertMessage;
  /** Is set if the item is next. */
  card?: ItemCard;
}

function formatDay(date: ItemEvent['date'], now: LocalTime): string {
  const dayCount = countDays(now.date, date);
  if (dayCount === 0) return watchStrings.today;
  return dayCount === 1 ? watchStrings.tomorrow : dayFormat.format(new Date(date));
}

function createCard(event: ItemEvent, now: LocalTime): ItemCard {
  const title = formatRoute(event) ?? event.title;
  return {
    heading: joinFields([formatDay(event.date, now), event.heading]),
    title,
    route: event.route && getTextWidth(title) <= MAX_ROUTE_WIDTH ? event.route : undefined,
    detail: formatGateAndTime(event),
  };
}

/**
 * Orders `items`: those that are next at `now`, soonest first, then the pinned ones, then the rest.
 */
export function orderItems(items: UpsertMessage[], now: LocalTime): ListedItem[] {
  const entries = items.map((item) => ({ item, event: findNextEvent(item, now) }));
  const nextItems = entries
    .flatMap(({ item, event }) => (event ? { item, event } : []))
    .sort((first, second) => compareEvents(first.event, second.event, now))
    .map(({ item, event }) => ({ item, card: createCard(event, now) }));
  const otherItems = entries.flatMap(({ item, event }) => (event ? [] : { item }));
  return [
    ...nextItems,
    ...otherItems.filter(({ item }) => item.isPinned),
    ...otherItems.filter(({ item }) => !item.isPinned),
  ];
}

/** Returns the first of the ordered `items`, or null if it is neither next at `now` nor pinned. */
export function findWidgetItem(
  items: UpsertMessage[],
  now: LocalTime,
): { itemId: string; card: ItemCard } | null {
  const [first] = orderItems(items, now);
  if (!first || !(first.card || first.item.isPinned)) return null;
  const { itemId, title } = first.item;
  return { itemId, card: first.card ?? { heading: watchStrings.pinned, title, detail: '' } };
}
