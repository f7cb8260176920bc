import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { getTint } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: 'primaryText', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} as const;

interface InlineAlertProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string;
  icon?: IconName;
  /** A compact `Button` or an `IconButton`. */
  trailing?: ReactNode;
}

export function InlineAlert({ tone, title, message, icon, trailing }: InlineAlertProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { color, icon: toneIcon } = TONES[tone];
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);

  return (
    <View
      role="alert"
      style={[
        styles.alert,
        {
          backgroundColor: getTint(palette[color], 0.09),
          borderColor: getTint(palette[color], 0.3),
        },
      ]}
    >
      {!isLargeText && <Icon name={icon ?? toneIcon} size={20} color={color} />}
      <View style={[styles.text, isLargeText && styles.largeText]}>
        <AppText variant="secondaryStrong" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  // Below `minWidth`, a labelled button wraps to a line of its own.
  text: { flex: 1, minWidth: 140, paddingVertical: 8 },
  largeText: { minWidth: '75%' },
});
