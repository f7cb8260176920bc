import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/usePalette';
import { IconSet } from '@/lib/theme/iconSet';
import type { ColorName } from '@/lib/theme/palette';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Draws the glyph `name`, hidden from screen readers: the enclosing control has the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const palette = usePalette();
  return <IconSet aria-hidden name={name} size={size} color={palette[color]} />;
}
