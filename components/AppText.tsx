import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/lib/theme/palette';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return <Text style={[TEXT_STYLES[variant], { color: palette[color] }, style]} {...textProps} />;
}
