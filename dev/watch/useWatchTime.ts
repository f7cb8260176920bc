import { useSyncExternalStore } from 'react';

import { getLocalDate } from '@/lib/foundation/values/calendarDate';

import type { LocalTime } from './core/itemEvents';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 1000;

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

export function formatClockTime({ minuteOfDay }: LocalTime): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}
