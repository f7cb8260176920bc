import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { commonStrings } from '@/lib/i18n/strings';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Additional buttons, between the confirm and the cancel button. */
  children?: ReactNode;
}

/**
 * Confirms a destructive action. Neither `onConfirm` nor `onCancel` is called by the second tap of
 * a double tap that opened the sheet.
 */
export function ConfirmationSheet({
  title,
  message,
  icon = 'trash-can-outline',
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactNode {
  const isLargeText = useIsLargeText();
  const buttons = (
    <>
      <Button label={confirmLabel} variant="danger" isPending={isPending} onPress={onConfirm} />
      {children}
      <Button
        label={cancelLabel}
        variant="outlined"
        isDisabled={isPending}
        waitsForSheet
        onPress={onCancel}
      />
    </>
  );

  return (
    <Sheet title={title} isTitleHidden footer={buttons} onClose={onCancel}>
      <View style={styles.summary}>
        {!isLargeText && <IconTile icon={icon} color="danger" size={56} />}
        <AppText role="heading" variant="header" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingVertical: 6 },
  text: { textAlign: 'center', maxWidth: '100%' },
});
