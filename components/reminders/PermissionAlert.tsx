import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { reminderStrings as strings } from '@/lib/i18n/strings';

import type { NotificationPermission } from './useNotificationPermission';

/**
 * Warns that reminders cannot be delivered unless `permission.status` is `granted`, with a button
 * that requests the permission or opens the system settings.
 */
export function PermissionAlert({ permission }: { permission: NotificationPermission }): ReactNode {
  const { notificationPermission } = useRuntime();
  const { runAction } = useAction();
  if (permission.status === undefined || permission.status === 'granted') return null;
  const isDenied = permission.status === 'denied';

  return (
    <View style={styles.alert}>
      <InlineAlert
        tone="warning"
        icon="bell-off-outline"
        title={strings.permissionTitle}
        message={isDenied ? strings.deniedMessage : strings.undeterminedMessage}
      />
      <Button
        label={isDenied ? strings.openSettings : strings.allow}
        icon={isDenied ? 'cog-outline' : 'bell-outline'}
        variant="tinted"
        isCompact
        onPress={() =>
          runAction(() =>
            isDenied ? notificationPermission.openSettings() : permission.requestPermission(),
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ alert: { gap: 8 } });
