import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MaxFontScaleContext } from '@/context/MaxFontScaleContext';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

interface SuggestionBannerProps {
  action: Pick<
    ComponentProps<typeof Button>,
    'label' | 'accessibilityLabel' | 'isPending' | 'onPress'
  >;
  dismissLabel: string;
  onDismiss: () => void;
  /** The banner's text. */
  children: ReactNode;
}

export function SuggestionBanner({
  action,
  dismissLabel,
  onDismiss,
  children,
}: SuggestionBannerProps): ReactNode {
  const palette = usePalette();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.banner, { backgroundColor: palette.primaryTint }]}>
        <Icon name="auto-fix" size={20} color="primaryText" />
        <View style={styles.text}>{children}</View>
        <Button {...action} variant="plain" isCompact />
        <IconButton label={dismissLabel} icon="close" color="textSecondary" onPress={onDismiss} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
