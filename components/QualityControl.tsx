import type { ReactNode } from 'react';

import type { SyncQuality } from '@/lib/features/settings/settings';
import { settingsStrings } from '@/lib/i18n/strings';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = (['standard', 'compact'] as const).map((value) => ({
  value,
  label: settingsStrings.qualityNames[value],
}));

interface QualityControlProps {
  value: SyncQuality;
  onChange: (quality: SyncQuality) => void;
}

export function QualityControl({ value, onChange }: QualityControlProps): ReactNode {
  return (
    <SegmentedControl
      label={settingsStrings.syncQuality}
      role="radio"
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
