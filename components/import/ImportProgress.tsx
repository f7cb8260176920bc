import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { InlineAlert } from '@/components/InlineAlert';
import { ProgressBar } from '@/components/ProgressBar';
import { describeFullStorage } from '@/components/review/describeFullStorage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import { listPendingFiles, type Draft, type DraftFile } from '@/lib/features/drafts/draft';
import { commonStrings, importStrings } from '@/lib/i18n/strings';
import { isImportPaused } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';
import { cancelImport, runImport } from '@/lib/store/importThunks';

interface Progress {
  label: string;
  fraction: number;
}

/** Returns the progress in pages if the current `file` has a `pageCount`, otherwise in `files`. */
function getProgress({ files }: Draft, file: DraftFile): Progress {
  const { pageCount, importedPageCount } = file;
  if (pageCount !== null) {
    const label = importStrings.formatImportingPage(importedPageCount + 1, pageCount);
    return { label, fraction: importedPageCount / pageCount };
  }
  const fileIndex = files.indexOf(file);
  const showsFileNumber =
    files.length > 1 && files.every(({ incomingUri }) => incomingUri === null);
  return {
    label: showsFileNumber
      ? importStrings.formatImportingFile(fileIndex + 1, files.length)
      : importStrings.importing,
    fraction: fileIndex / files.length,
  };
}

/**
 * Renders nothing until the files of `session` are recorded in its draft, so that any import that
 * it shows can resume after a restart.
 */
export function ImportProgress({ session }: { session: DraftSession }): ReactNode {
  const [file] = listPendingFiles(session.draft);
  const isRecording = session.batchCount > 0 && session.importStatus !== 'running';
  return file && !isRecording ? <FileProgress session={session} file={file} /> : null;
}

function FileProgress({ session, file }: { session: DraftSession; file: DraftFile }): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const { draft, importStatus } = session;
  const { label, fraction } = getProgress(draft, file);
  const isPaused = isImportPaused(session);
  useAnnouncement(importStrings.importing);

  function discardPendingFiles(): void {
    setIsConfirmationOpen(false);
    void dispatch(cancelImport(draft.id));
  }

  return (
    <View style={styles.container}>
      {isPaused && (
        <InlineAlert
          tone="error"
          {...(importStatus === 'storageFull'
            ? describeFullStorage(session)
            : importStrings.importFailed)}
          trailing={
            <Button
              label={commonStrings.retry}
              variant="plain"
              isCompact
              onPress={() => void dispatch(runImport(draft.id))}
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
            {file.name}
          </AppText>
        </View>
        {/* Cancel deletes files, and a recovered one has no other copy. Close offers Discard. */}
        {!draft.isRecovered && (
          <Button
            label={commonStrings.cancel}
            variant="outlined"
            isCompact
            onPress={isPaused ? () => setIsConfirmationOpen(true) : discardPendingFiles}
          />
        )}
      </View>
      <ProgressBar label={label} fraction={fraction} />
      {isConfirmationOpen && (
        <ConfirmationSheet
          title={importStrings.cancelImportTitle}
          message={importStrings.cancelImportMessage}
          confirmLabel={commonStrings.discard}
          cancelLabel={importStrings.keepWaitingPages}
          onConfirm={discardPendingFiles}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
