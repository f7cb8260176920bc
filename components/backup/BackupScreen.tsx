import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientTile } from '@/components/GradientTile';
import { Icon } from '@/components/Icon';
import { InlineAlert } from '@/components/InlineAlert';
import { RestoredRemindersAlert } from '@/components/reminders/RestoredRemindersAlert';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { ScrollingContent } from '@/components/ScrollingContent';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { backupStrings, commonStrings } from '@/lib/i18n/strings';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';

import { BackupProgressCard } from './BackupProgressCard';
import { BackupTaskSheets } from './BackupTaskSheets';
import { OmissionList } from './OmissionList';
import { useBackupTask } from './useBackupTask';

export function BackupScreen(): ReactNode {
  const { data: documentCount } = useGetDocumentCountQuery();
  const { progress, question, outcome, startExport, startRestore, cancelTask } = useBackupTask();
  const isLargeText = useIsLargeText();
  const isEmpty = documentCount === 0;

  const footer = progress ? (
    <>
      <BackupProgressCard progress={progress} />
      <Button label={commonStrings.cancel} variant="outlined" onPress={cancelTask} />
    </>
  ) : (
    <>
      {!isEmpty && (
        <Button label={backupStrings.export} icon="export-variant" onPress={startExport} />
      )}
      <Button
        label={backupStrings.restore}
        icon="backup-restore"
        variant={isEmpty ? 'primary' : 'tinted'}
        onPress={startRestore}
      />
    </>
  );

  return (
    <ScreenScaffold
      title={backupStrings.title}
      subtitle={documentCount ? commonStrings.formatDocumentCount(documentCount) : undefined}
      leading="back"
      footer={footer}
    >
      {/* A new key remounts the view at the top, where `outcome` is shown. */}
      <ScrollingContent key={outcome?.title}>
        {outcome ? (
          <InlineAlert tone={outcome.tone} title={outcome.title} message={outcome.message} />
        ) : (
          <GradientTile gradient="blue" style={styles.summary}>
            {!isLargeText && <Icon name="folder-zip-outline" size={34} color="onFill" />}
            <View style={styles.summaryText}>
              <AppText variant="header" color="onFill">
                {isEmpty ? backupStrings.emptyTitle : backupStrings.summaryTitle}
              </AppText>
              <AppText variant="secondary" color="onFill">
                {isEmpty ? backupStrings.emptyMessage : backupStrings.summaryMessage}
              </AppText>
            </View>
          </GradientTile>
        )}
        {outcome && <RestoredRemindersAlert />}
        {outcome?.omissions && <OmissionList omissions={outcome.omissions} />}
        <View>
          <SectionHeader label={backupStrings.contentsSection} />
          <RowGroup>
            <Row
              label={backupStrings.pages}
              description={backupStrings.pagesDescription}
              icon="file-document-multiple-outline"
              color="primaryText"
            />
            <Row
              label={backupStrings.originals}
              description={backupStrings.originalsDescription}
              icon="crop"
              color="violet"
            />
            <Row
              label={backupStrings.noPassword}
              description={backupStrings.noPasswordDescription}
              icon="lock-open-variant-outline"
              color="warning"
            />
          </RowGroup>
        </View>
        <AppText variant="secondary" color="textSecondary">
          {backupStrings.mergeNote}
        </AppText>
      </ScrollingContent>
      {progress && (
        <BackupTaskSheets
          isExport={progress.step === 'packing'}
          question={question}
          onCancel={cancelTask}
        />
      )}
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  summaryText: { flex: 1, gap: 2 },
});
