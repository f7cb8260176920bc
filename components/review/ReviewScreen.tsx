import { useRouter } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ImportProgress } from '@/components/import/ImportProgress';
import { ImportSheet } from '@/components/import/ImportSheet';
import { ImportFailureAlerts } from '@/components/import/ImportFailureAlerts';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraftSession } from '@/hooks/useDraftSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import type { Draft } from '@/lib/features/drafts/draft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { findPendingPhoto } from '@/lib/features/import/importPendingFiles';
import { captureStrings as strings, commonStrings, importStrings } from '@/lib/i18n/strings';
import { getDocumentInfoRoute, getScanRoute } from '@/lib/navigation/draftRoutes';
import {
  canSaveDraft,
  hasPendingImport,
  hasUnsavedWork,
  isImportPaused,
} from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';
import { discardOpenDraft } from '@/lib/store/draftThunks';
import { GUTTER } from '@/lib/theme/metrics';

import { CorrectionBanner } from './CorrectionBanner';
import { DiscardGuard } from './DiscardGuard';
import { MissingDraftScreen } from './MissingDraftScreen';
import { PageGrid } from './PageGrid';
import { ReviewToolbar } from './ReviewToolbar';
import { SaveFailureAlert } from './SaveFailureAlert';
import { SplitSheet } from './SplitSheet';
import { UnstoredEditAlert } from './UnstoredEditAlert';
import { useMountedPages } from './useMountedPages';
import { usePageActions } from './usePageActions';
import { useReviewLifecycle } from './useReviewLifecycle';

export function ReviewScreen(): ReactNode {
  const session = useDraftSession();
  return session ? <PageReview key={session.draft.id} session={session} /> : <MissingDraftScreen />;
}

function getDiscardMessage({ documentId, isRecovered }: Draft): string {
  if (documentId !== null) return strings.discardEditsMessage;
  return isRecovered ? strings.discardRecoveredMessage : strings.discardDraftMessage;
}

function PageReview({ session }: { session: DraftSession }): ReactNode {
  const { draft } = session;
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const actions = usePageActions(draft);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [isSplitSheetOpen, setIsSplitSheetOpen] = useState(false);
  const openAddSheet = useCallback(() => setIsAddSheetOpen(true), []);
  const { runSave, failure } = useSaveDraft<void>(draft.id, () => {
    showToast({ message: commonStrings.changesSaved });
    goBack();
  });
  const isNewDocument = draft.documentId === null;
  const isImporting = hasPendingImport(session);
  const isPaused = isImportPaused(session);
  const pendingPhoto = session.importStatus === 'running' ? findPendingPhoto(draft) : null;
  const hasTiles = draft.pages.length > 0 || pendingPhoto !== null;
  const canSplit = !isNewDocument && canSaveDraft(session);
  // Photos are imported slowly enough to be mounted individually, without batching.
  const mountedPages = useMountedPages(draft.pages, isImporting && !pendingPhoto);
  const failureCount = draft.failures.length;
  useReviewLifecycle(draft.id);
  useAnnouncement(!isImporting && draft.files.length > 0 ? importStrings.importFinished : null);

  // "Add pages" is at the end of the grid, so a new alert would be outside the viewport.
  useEffect(() => {
    if (failureCount > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [failureCount, scrollRef]);

  return (
    <ScreenScaffold
      title={isNewDocument ? strings.reviewTitle : strings.editTitle}
      subtitle={strings.formatReviewSubtitle(draft.pages.length, actions.selectedIds.length)}
      leading="close"
      actions={
        <Button
          label={commonStrings.save}
          isCompact
          isDisabled={!canSaveDraft(session)}
          isPending={session.status === 'saving'}
          onPress={() =>
            isNewDocument ? router.navigate(getDocumentInfoRoute(draft.id)) : runSave(savePageEdits)
          }
          style={styles.saveButton}
        />
      }
      footer={
        <>
          {failure && <SaveFailureAlert error={failure.error} session={session} />}
          {isImporting && <ImportProgress session={session} />}
          <ReviewToolbar
            draft={draft}
            actions={actions}
            onSplit={canSplit ? () => setIsSplitSheetOpen(true) : undefined}
          />
        </>
      }
    >
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <ImportFailureAlerts draft={draft} />
        {!failure && !isPaused && <UnstoredEditAlert session={session} />}
        <CorrectionBanner draft={draft} />
        {hasTiles && (
          <>
            <AppText variant="secondary" color="textSecondary">
              {strings.reviewHint}
            </AppText>
            <PageGrid
              pages={mountedPages}
              pendingPhoto={mountedPages.length === draft.pages.length ? pendingPhoto : null}
              selectedIds={actions.selectedIds}
              scrollRef={scrollRef}
              onToggle={actions.togglePage}
              onMove={actions.movePage}
              onEdit={actions.openEditor}
              onAddPages={openAddSheet}
            />
          </>
        )}
        {!hasTiles && isImporting && !isPaused && <LoadingState />}
        {!hasTiles && isPaused && (
          <View style={styles.emptyState}>
            {' '}
            <EmptyState
              icon="file-plus-outline"
              color="warning"
              title={strings.pagesWaitingTitle}
              message={strings.pagesWaitingMessage}
            />
          </View>
        )}
        {!hasTiles && !isImporting && (
          <View style={styles.emptyState}>
            {' '}
            <EmptyState
              icon="file-plus-outline"
              title={strings.noPagesTitle}
              message={strings.noPagesMessage}
            >
              <Button label={strings.addPages} icon="plus" onPress={openAddSheet} />
            </EmptyState>
          </View>
        )}
      </Animated.ScrollView>
      {isAddSheetOpen && (
        <ImportSheet
          draftId={draft.id}
          onScan={() => {
            setIsAddSheetOpen(false);
            router.navigate(getScanRoute(draft.id));
          }}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
      {isSplitSheetOpen && (
        <SplitSheet
          session={session}
          pageIds={actions.selectedIds}
          onClose={() => setIsSplitSheetOpen(false)}
        />
      )}
      <DiscardGuard
        isEnabled={hasUnsavedWork(session)}
        canFinishLater
        title={isNewDocument ? strings.discardDraftTitle : commonStrings.discardChangesTitle}
        message={getDiscardMessage(draft)}
        onDiscard={() => void runAction(() => dispatch(discardOpenDraft(draft.id)))}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: 72, marginRight: 8 },
  content: { flexGrow: 1, gap: 12, padding: GUTTER },
  // Cancels the padding of `content`, because `EmptyState` has its own.
  emptyState: { flexGrow: 1, margin: -GUTTER },
});
