import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/lib/theme/palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around the icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
