import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ImportSheet } from '@/components/import/ImportSheet';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { DraftBanner } from '@/components/review/DraftBanner';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';
import { GUTTER } from '@/lib/theme/metrics';

import { LibraryBrowser } from './LibraryBrowser';
import { LibraryScaffold } from './LibraryScaffold';

export function LibraryScreen(): ReactNode {
  const router = useRouter();
  const { data: documentCount, isError, refetch } = useGetDocumentCountQuery();
  const isLargeText = useIsLargeText();
  const [isImportOpen, setIsImportOpen] = useState(false);

  const scanProps = {
    label: commonStrings.scan,
    icon: 'line-scan',
    onPress: () => router.navigate(routes.scan),
  } as const;
  const importProps = {
    label: commonStrings.import,
    icon: 'tray-arrow-down',
    variant: 'tinted',
    onPress: () => setIsImportOpen(true),
  } as const;
  const captureButtons = (
    <View style={styles.buttons}>
      <Button {...scanProps} style={styles.scanButton} />
      <Button {...importProps} style={styles.importButton} />
    </View>
  );

  return (
    <>
      {documentCount === undefined && (
        <LibraryScaffold>
          {isError ? <LoadFailedState onRetry={refetch} /> : <LoadingState />}
        </LibraryScaffold>
      )}
      {documentCount === 0 && (
        // At a large font scale, the message would push Scan and Import out of view.
        <LibraryScaffold footer={isLargeText && captureButtons}>
          <ScrollView style={styles.banner} contentContainerStyle={styles.bannerContent}>
            <DraftBanner />
          </ScrollView>
          <EmptyState title={libraryStrings.emptyTitle} message={libraryStrings.emptyMessage}>
            {!isLargeText && (
              <>
                <Button {...scanProps} />
                <Button {...importProps} />
              </>
            )}
            <Button
              label={libraryStrings.restoreBackup}
              icon="backup-restore"
              variant="plain"
              onPress={() => router.navigate(routes.backup)}
            />
          </EmptyState>
        </LibraryScaffold>
      )}
      {/* Unmounting it with the last document also discards the query and the recent searches. */}
      {documentCount !== undefined && documentCount > 0 && (
        <LibraryBrowser captureButtons={captureButtons} />
      )}
      {isImportOpen && <ImportSheet onClose={() => setIsImportOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  bannerContent: { paddingHorizontal: GUTTER, paddingTop: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  scanButton: { flexGrow: 3, paddingHorizontal: 8 },
  importButton: { flexGrow: 2, paddingHorizontal: 8 },
});
