import type { ReactNode } from 'react';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface RowButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** Replaces `label` on a narrow screen, where the row's text needs the width. */
  icon: IconName;
  onPress: () => void;
}

export function RowButton({ icon, ...buttonProps }: RowButtonProps): ReactNode {
  const { label, accessibilityLabel = label, onPress } = buttonProps;
  return useIsNarrowScreen() ? (
    <IconButton label={accessibilityLabel} icon={icon} color="primaryText" onPress={onPress} />
  ) : (
    <Button {...buttonProps} variant="tinted" isCompact />
  );
}
