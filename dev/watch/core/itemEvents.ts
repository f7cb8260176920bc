import type { UpsertMessage, WatchPass } from '@/lib/features/watch/messages';
import { type CalendarDate, countDays } from '@/lib/foundation/values/calendarDate';

// The Swift counterpart of this file is targets/_shared/ItemEvent.swift, which explains the rules.

const LEAD_DAY_COUNT = 7;
const DURATION_IN_MINUTES = 90;
const MINUTES_PER_DAY = 1440;

/** What the watch's clock shows. */
export interface LocalTime {
  date: CalendarDate;
  minuteOfDay: number;
}

export type ItemEvent = WatchPass & { date: CalendarDate };

function isEvent(pass: WatchPass | undefined): pass is ItemEvent {
  return Boolean(pass?.date);
}

export function listPasses({ codes = [] }: UpsertMessage): WatchPass[] {
  return codes.flatMap((code) => code.passes ?? []);
}

function getRank({ date, time }: ItemEvent, now: LocalTime): number[] {
  const dayCount = countDays(now.date, date);
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time ?? '');
  const minute = match ? Number(match[1]) * 60 + Number(match[2]) : MINUTES_PER_DAY;
  const isOver =
    dayCount < 0 || (dayCount === 0 && now.minuteOfDay >= minute + DURATION_IN_MINUTES);
  return [Number(dayCount < 0), Math.abs(dayCount), Number(isOver), isOver ? -minute : minute];
}

/** The result is negative if `first` is needed before `second`. */
export function compareEvents(first: ItemEvent, second: ItemEvent, now: LocalTime): number {
  const secondRank = getRank(second, now);
  const differences = getRank(first, now).map((value, index) => value - (secondRank[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Returns the one of `passes` that is needed first, or undefined if none has a date. */
export function findMostUrgent(
  passes: (WatchPass | undefined)[],
  now: LocalTime,
): ItemEvent | undefined {
  return passes.filter(isEvent).sort((first, second) => compareEvents(first, second, now))[0];
}

export function findNextEvent(item: UpsertMessage, now: LocalTime): ItemEvent | undefined {
  const event =
    findMostUrgent(listPasses(item), now) ??
    findMostUrgent([{ title: item.title, date: item.date }], now);
  const dayCount = event ? countDays(now.date, event.date) : -1;
  return dayCount >= 0 && dayCount <= LEAD_DAY_COUNT ? event : undefined;
}
