import type { IconName } from '@/components/Icon';
import type { DisplayStatus } from '@/lib/features/watch/itemStatus';
import type { ColorName } from '@/lib/theme/palette';

export const STATUS_STYLES: Record<DisplayStatus, { color: ColorName; icon: IconName }> = {
  pending: { color: 'warning', icon: 'clock-outline' },
  sent: { color: 'success', icon: 'check' },
  empty: { color: 'warning', icon: 'alert-outline' },
  failed: { color: 'danger', icon: 'alert-circle-outline' },
};
