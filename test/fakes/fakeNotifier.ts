import { createBufferedEmitter } from '@/lib/services/bufferedEmitter';
import type { Clock } from '@/lib/services/clock';
import type { LocalNotification } from '@/lib/services/notifier';

/** A notification counts as delivered once `clock` has reached its time. */
export function createFakeNotifier(clock: Clock) {
  const taps = createBufferedEmitter<string>();
  let notifications: LocalNotification[] = [];

  const isPending = ({ time }: LocalNotification) => time > clock.getTime();

  return {
    schedule: jest.fn(async (notification: LocalNotification) => {
      if (!isPending(notification)) throw new RangeError('notification.time is not in the future');
      const isReplaced = (other) => other.id === notification.id && isPending(other);
      notifications = [...notifications.filter((other) => !isReplaced(other)), notification];
    }),
    list: async () => notifications,
    async remove(id: string) {
      notifications = notifications.filter((notification) => notification.id !== id);
    },
    subscribeToTaps: taps.subscribe,

    listPending: () => notifications.filter(isPending),
    listDelivered: () => notifications.filter((notification) => !isPending(notification)),
    tap: taps.emit,
  };
}
