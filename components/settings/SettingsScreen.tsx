import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AppLockRow } from '@/components/lock/AppLockRow';
import { QualityControl } from '@/components/QualityControl';
import { DamageAlert } from '@/components/recovery/DamageAlert';
import { ActionRow, Row, ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { ScrollingContent } from '@/components/ScrollingContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useShowToast } from '@/hooks/useShowToast';
import { updateSettings, type Settings } from '@/lib/features/settings/settings';
import { backupStrings, commonStrings, settingsStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';

import { AppearanceRow } from './AppearanceRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { SummaryTiles } from './SummaryTiles';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const runtime = useRuntime();
  const settings = useSettings();
  const { runAction } = useAction();
  const deletion = useAction();
  const showToast = useShowToast();
  const changeSettings = (changes: Partial<Settings>): Promise<void> =>
    runAction(() => updateSettings(runtime, changes));

  async function deleteAllData(): Promise<void> {
    await runtime.deleteAllData();
    runtime.haptics.play('warning');
    showToast({ message: settingsStrings.deleteAllDone });
  }

  return (
    <ScreenScaffold title={commonStrings.settings} leading="menu">
      <ScrollingContent>
        <DamageAlert />
        <SummaryTiles />
        <View>
          <SectionHeader label={settingsStrings.watchSection} />
          <Card>
            <Row
              label={settingsStrings.syncQuality}
              description={settingsStrings.syncQualityDescription}
              icon="image-size-select-large"
              color="primaryText"
            />
            <View style={styles.qualityControl}>
              <QualityControl
                value={settings.syncQuality}
                onChange={(syncQuality) => changeSettings({ syncQuality })}
              />
            </View>
          </Card>
        </View>
        <View>
          <SectionHeader label={settingsStrings.generalSection} />
          <RowGroup>
            <AppearanceRow
              value={settings.appearance}
              onChange={(appearance) => changeSettings({ appearance })}
            />
            <ActionRow
              label={backupStrings.title}
              description={settingsStrings.formatLastBackup(settings.lastBackupTime)}
              icon="backup-restore"
              color="pink"
              hasChevron
              onPress={() => router.navigate(routes.backup)}
            />
          </RowGroup>
        </View>
        <View>
          <SectionHeader label={settingsStrings.privacySection} />
          <RowGroup>
            <AppLockRow />
            <ToggleRow
              role="switch"
              label={settingsStrings.diagnostics}
              description={settingsStrings.diagnosticsDescription}
              icon="chart-line"
              color="success"
              isChecked={settings.diagnosticsEnabled}
              onChange={(diagnosticsEnabled) => changeSettings({ diagnosticsEnabled })}
            />
            <DeleteAllDataRow
              isPending={deletion.isPending}
              onConfirm={() => deletion.runAction(deleteAllData)}
            />
          </RowGroup>
        </View>
        <AppText variant="secondary" color="textSecondary">
          {Platform.OS === 'android'
            ? settingsStrings.androidPrivacyNote
            : settingsStrings.iosPrivacyNote}
        </AppText>
        <View>
          <SectionHeader label={settingsStrings.aboutSection} />
          <RowGroup>
            <Row
              label={settingsStrings.version}
              icon="information-outline"
              color="primaryText"
              trailing={
                <AppText variant="secondary" color="textSecondary">
                  {Constants.expoConfig?.version}
                </AppText>
              }
            />
            <ActionRow
              label={settingsStrings.licenses}
              icon="scale-balance"
              color="textSecondary"
              hasChevron
              onPress={() => router.navigate(routes.licenses)}
            />
          </RowGroup>
        </View>
      </ScrollingContent>
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({ qualityControl: { paddingHorizontal: 12, paddingBottom: 12 } });
