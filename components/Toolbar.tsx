import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { GUTTER, MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import type { ColorName } from '@/lib/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// More actions than this do not fit a 320-point screen at the `minWidth` of `styles.action`.
const MAX_WIDE_ACTION_COUNT = 5;

export interface ToolbarAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  /** Defined only for an action that selects a mode. */
  isSelected?: boolean;
}

/** Shows `actions` as labelled icon buttons, for the footer of a `ScreenScaffold`. */
export function Toolbar({ actions }: { actions: readonly ToolbarAction[] }): ReactNode {
  const hasNarrowActions = actions.length > MAX_WIDE_ACTION_COUNT;
  const hasSmallLabels = useIsNarrowScreen() && hasNarrowActions;
  const isWrapped = useIsLargeText() && hasNarrowActions;
  return (
    <View style={[styles.toolbar, isWrapped && styles.wrappedToolbar]}>
      {actions.map(({ label, icon, onPress, color, isDisabled, isSelected }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          disabled={isDisabled}
          aria-expanded={isSelected}
          style={[
            styles.action,
            hasNarrowActions && styles.narrowAction,
            // A single word cannot wrap.
            !label.includes(' ') && styles.fixedAction,
            isWrapped && styles.wrappedAction,
            isDisabled && styles.disabled,
          ]}
        >
          <Icon name={icon} size={24} color={isSelected ? 'primaryText' : color} />
          <AppText
            variant="caption"
            color={isSelected ? 'primaryText' : color}
            style={[styles.label, hasSmallLabels && styles.smallLabel]}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: 4 - GUTTER, marginVertical: -4 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    // Holds a one-word label at the largest text size.
    minWidth: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 4,
  },
  narrowAction: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 1 },
  fixedAction: { flexShrink: 0 },
  wrappedToolbar: { flexWrap: 'wrap' },
  wrappedAction: { flexBasis: '30%' },
  disabled: { opacity: 0.35 },
  label: { textAlign: 'center' },
  smallLabel: { fontSize: 11 },
});
