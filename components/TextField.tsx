import { useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS } from '@/lib/theme/metrics';
import { TEXT_STYLES } from '@/lib/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SectionHeader } from './SectionHeader';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the icon and placeholder explain the field. */
  isLabelHidden?: boolean;
  /** Shown beside the label, for example "5 / 80". */
  counter?: string;
  errorMessage?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  counter,
  errorMessage,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage ?? null);
  const validBorderColor = isFocused ? palette.primaryText : palette.border;
  const borderColor = errorMessage ? palette.danger : validBorderColor;

  return (
    <View>
      {!isLabelHidden && (
        <SectionHeader
          label={label}
          trailing={
            <AppText variant="secondary" color="textSecondary">
              {counter}
            </AppText>
          }
        />
      )}
      <View style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          placeholderTextColor={palette.textSecondary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" color="danger" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 11,
    paddingLeft: 0,
    paddingRight: 12,
    // No lineHeight: with one, iOS sets the text of a single-line input below its center.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // `styles.frame` indicates the focus with its border color.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  error: { marginTop: 6 },
});
