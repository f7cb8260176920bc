import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { ProgressBar } from '@/components/ProgressBar';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import { listPendingFiles } from '@/lib/features/drafts/draft';
import { commonStrings } from '@/lib/i18n/common';
import { importStrings } from '@/lib/i18n/import';
import { isImportPaused } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';
import { cancelImport, resumeImport } from '@/lib/store/importThunks';

interface Progress {
  label: string;
  fileName?: string;
  fraction: number;
}

/** Counts pages within a PDF, and files within a batch of images. */
function getProgress({ draft, deferredFiles }: DraftSession): Progress {
  const [file] = listPendingFiles(draft);
  if (!file)
    return { label: importStrings.importing, fileName: deferredFiles[0]?.name, fraction: 0 };

  const { name: fileName, pageCount, importedPageCount } = file;
  if (pageCount !== null) {
    const label = importStrings.importingPage(importedPageCount + 1, pageCount);
    return { label, fileName, fraction: importedPageCount / pageCount };
  }
  const fileCount = draft.files.length;
  const fileIndex = draft.files.indexOf(file);
  const label =
    fileCount > 1 ? importStrings.importingFile(fileIndex + 1, fileCount) : importStrings.importing;
  return { label, fileName, fraction: fileIndex / fileCount };
}

export function ImportProgress({ session }: { session: DraftSession }): ReactNode {
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const { draft } = session;
  const { label, fileName, fraction } = getProgress(session);
  const isPaused = isImportPaused(session);
  useAnnouncement(importStrings.importing);

  return (
    <View style={styles.container}>
      {isPaused && (
        <InlineAlert
          tone="error"
          {...commonStrings.storageFull}
          trailing={
            <Button
              label={commonStrings.retry}
              variant="plain"
              isCompact
              onPress={() => void dispatch(resumeImport(draft.id))}
            />
          }
        />
      )}
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="controlStrong">{isPaused ? importStrings.importPaused : label}</AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName}
          </AppText>
        </View>
        <Button
          label={commonStrings.cancel}
          variant="outlined"
          isCompact
          isDisabled={fileName === undefined}
          onPress={() => void runAction(() => dispatch(cancelImport(draft.id)))}
        />
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
