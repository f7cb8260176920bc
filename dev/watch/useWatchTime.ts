import { useSyncExternalStore } from 'react';

import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import type { LocalTime } from './core/itemEvents';
import { watchLocale } from './core/watchStrings';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 1000;

const timeFormat = new Intl.DateTimeFormat(watchLocale, { timeStyle: 'short', timeZone: 'UTC' });

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the browser's local time, and renders again each minute. */
export function useWatchTime(): LocalTime {
  const time = new Date(useSyncExternalStore(subscribeToClock, getMinuteStart));
  return {
    date: getLocalDate(time.getTime()),
    minuteOfDay: time.getHours() * 60 + time.getMinutes(),
  };
}

/** Formats `minuteOfDay` in the watch's locale. Like the watch's clock, it omits AM and PM. */
export function formatClockTime({ minuteOfDay }: LocalTime): string {
  return timeFormat
    .formatToParts(minuteOfDay * MINUTE_MS)
    .filter(({ type }) => type !== 'dayPeriod')
    .map(({ value }) => value)
    .join('')
    .trim();
}
