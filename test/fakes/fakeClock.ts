const START_TIME = Date.UTC(2027, 0, 10, 9, 41);

/** A `Clock` that only `advance` changes. A callback without a delay runs on the next macrotask. */
export function createFakeClock() {
  let time = START_TIME;
  const timers = new Set<{ dueTime: number; callback: () => void }>();

  function runDueTimers() {
    for (const timer of [...timers].sort((first, second) => first.dueTime - second.dueTime)) {
      if (timer.dueTime <= time && timers.delete(timer)) timer.callback();
    }
  }

  return {
    getTime: () => time,
    schedule(callback: () => void, delayMs: number) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      if (delayMs === 0) setTimeout(runDueTimers, 0);
      return () => void timers.delete(timer);
    },
    advance(durationMs: number) {
      time += durationMs;
      runDueTimers();
    },
  };
}
