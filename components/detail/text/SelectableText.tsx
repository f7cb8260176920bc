import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { usePalette } from '@/hooks/usePalette';
import { commonStrings, detailStrings } from '@/lib/i18n/strings';
import { TEXT_STYLES } from '@/lib/theme/typography';

interface SelectableTextProps {
  testID: string;
  /** `children` as plain text. */
  text: string;
  children: ReactNode;
}

/**
 * Shows `children` as selectable text. On iOS, a selectable `Text` has no range selection and a
 * `TextInput` has no pressable links, so a long press opens `text` in a read-only input.
 */
export function SelectableText({ testID, text, children }: SelectableTextProps): ReactNode {
  const palette = usePalette();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  if (Platform.OS !== 'ios') {
    return (
      <AppText testID={testID} selectable>
        {children}
      </AppText>
    );
  }
  return (
    <>
      <AppText
        testID={testID}
        // Without a role, React Native announces a pressable text as a link.
        accessibilityRole="text"
        suppressHighlighting
        onLongPress={() => setIsSheetOpen(true)}
      >
        {children}
      </AppText>
      {isSheetOpen && (
        <Sheet title={detailStrings.selectText} onClose={closeSheet}>
          <TextInput
            aria-label={detailStrings.textTab}
            value={text}
            readOnly
            multiline
            scrollEnabled={false}
            style={[styles.input, { color: palette.text }]}
          />
          <Button label={commonStrings.done} variant="outlined" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ input: { ...TEXT_STYLES.body, paddingTop: 0 } });
