import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { usePalette } from '@/hooks/usePalette';
import { BUTTON_HEIGHT, RADIUS } from '@/lib/theme/metrics';
import type { ColorName } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill?: ColorName;
  border?: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'primaryFill', content: 'onFill' },
  tinted: { fill: 'primaryTint', content: 'primaryText' },
  outlined: { border: 'border', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onFill' },
  dangerOutlined: { border: 'border', content: 'danger' },
  dangerPlain: { content: 'danger' },
  plain: { content: 'primaryText' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name, where several buttons share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** See `TouchableProps.waitsForSheet`. Defaults to true for a danger `variant`. */
  waitsForSheet?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  waitsForSheet = variant.startsWith('danger'),
  testID,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { fill, border, content }: ButtonColors = isDisabled
    ? { ...enabledColors, fill: enabledColors.fill && 'surfaceMuted', content: 'textSecondary' }
    : enabledColors;

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isPending}
      waitsForSheet={waitsForSheet}
      testID={testID}
      aria-busy={isPending}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: palette[fill] },
        border && { borderWidth: 1, borderColor: palette[border] },
        !fill && !border && styles.borderless,
        style,
      ]}
    >
      {isPending ? (
        <Spinner color={palette[content]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />
      )}
      <AppText
        variant={isCompact ? 'controlStrong' : 'button'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingVertical: 6,
  },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 16, gap: 8 },
  compact: { paddingHorizontal: 14, gap: 6 },
  borderless: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
