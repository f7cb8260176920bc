import mitt from 'mitt';

import type { AppLifecycle, LifecycleState } from '@/lib/services/appLifecycle';

const events = mitt<{ change: LifecycleState }>();

export function setLifecycleState(state: LifecycleState): void {
  events.emit('change', state);
}

document.addEventListener('visibilitychange', () =>
  setLifecycleState(document.hidden ? 'background' : 'active'),
);

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    events.on('change', listener);
    return () => events.off('change', listener);
  },
};
