import { useEffect, useState } from 'react';

import {
  addDays,
  getLocalDate,
  getLocalTime,
  type CalendarDate,
} from '@/lib/foundation/values/calendarDate';

import { useRuntime } from './useRuntime';

/** Returns the local date, and renders again when it changes. Each call schedules its own timer. */
export function useToday(): CalendarDate {
  const { appLifecycle, clock } = useRuntime();
  const [today, setToday] = useState(() => getLocalDate(clock.getTime()));

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function updateToday(): void {
      const time = clock.getTime();
      const date = getLocalDate(time);
      setToday(date);
      cancelTimer?.();
      cancelTimer = clock.schedule(updateToday, getLocalTime(addDays(date, 1)) - time);
    }

    updateToday();
    // Timers are suspended in the background, where the time zone can change too.
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state === 'active') updateToday();
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [appLifecycle, clock]);

  return today;
}
