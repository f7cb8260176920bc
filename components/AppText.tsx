import { useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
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
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
