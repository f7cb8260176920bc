import type { IconName } from '@/components/Icon';
import type { WatchItemStatus } from '@/lib/features/watch/watchItem';
import type { ColorName } from '@/lib/theme/palette';

export const STATUS_STYLES: Record<WatchItemStatus, { color: ColorName; icon: IconName }> = {
  pending: { color: 'warning', icon: 'clock-outline' },
  sent: { color: 'success', icon: 'check' },
  failed: { color: 'danger', icon: 'alert-circle-outline' },
};
