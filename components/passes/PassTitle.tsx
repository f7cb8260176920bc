import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Pass, PassRoute } from '@/lib/features/passes/pass';
import { formatPassTitle } from '@/lib/i18n/passes';
import { IconSet } from '@/lib/theme/iconSet';
import { getCardColors } from '@/lib/theme/passColors';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

const TRANSIT_ICONS: Record<PassRoute['transitType'], IconName> = {
  air: 'airplane',
  train: 'train',
  bus: 'bus',
  boat: 'ferry',
  generic: 'arrow-right',
};

// The length of an airport or station code. A longer location uses a smaller font.
const MAX_LOCATION_CODE_LENGTH = 3;
// Two longer locations do not fit side by side on a 320-point screen.
const MAX_INLINE_LOCATION_LENGTH = 9;

interface PassTitleProps {
  pass: Pass;
  /** Limits the title to one line, for Up next. */
  isCompact?: boolean;
}

/** Shows the route of `pass`, or its title if it has none. */
export function PassTitle({ pass, isCompact = false }: PassTitleProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { route } = pass;
  const { foreground: color } = getCardColors(pass);
  const maxLineCount = isLargeText ? 4 : 2;
  const numberOfLines = isCompact ? 1 : maxLineCount;
  if (!route) {
    return (
      <AppText
        variant={isCompact ? 'title' : 'figure'}
        numberOfLines={numberOfLines}
        style={{ color }}
      >
        {pass.title}
      </AppText>
    );
  }

  const locationLength = Math.max(route.origin.length, route.destination.length);
  const isLarge = !isCompact && locationLength <= MAX_LOCATION_CODE_LENGTH;
  const isStacked =
    !isCompact && !isLarge && (isLargeText || locationLength > MAX_INLINE_LOCATION_LENGTH);
  const textProps = {
    variant: isLarge ? 'display' : 'title',
    // At the `display` size, two location codes fill a 320-point screen.
    maxFontSizeMultiplier: isLarge ? 1 : MAX_BAR_FONT_SCALE,
    numberOfLines,
  } as const;
  return (
    <View
      accessible
      role="heading"
      aria-label={formatPassTitle(pass)}
      style={isStacked ? undefined : [styles.route, !isCompact && styles.spreadRoute]}
    >
      <AppText {...textProps} style={[styles.location, { color }]}>
        {route.origin}
      </AppText>
      <IconSet
        aria-hidden
        name={TRANSIT_ICONS[route.transitType]}
        size={isLarge ? 26 : 20}
        color={color}
      />
      <AppText
        {...textProps}
        style={[styles.location, !isStacked && styles.destination, { color }]}
      >
        {route.destination}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spreadRoute: { justifyContent: 'space-between' },
  location: { flexShrink: 1 },
  destination: { textAlign: 'right' },
});
