import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { DiscardGuard } from '@/components/review/DiscardGuard';
import { MissingDraftScreen } from '@/components/review/MissingDraftScreen';
import { UnstoredEditAlert } from '@/components/review/UnstoredEditAlert';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { Toolbar } from '@/components/Toolbar';
import { useDelayedGoBack } from '@/hooks/useDelayedGoBack';
import { useDraftSession } from '@/hooks/useDraftSession';
import { useRuntime } from '@/hooks/useRuntime';
import type { DraftPage } from '@/lib/features/drafts/draft';
import { captureStrings, commonStrings, pageEditorStrings as strings } from '@/lib/i18n/strings';
import type { EditorTool } from '@/lib/navigation/draftRoutes';
import type { DraftSession } from '@/lib/store/draftSlice';

import { CropTool } from './CropTool';
import { FilterTool } from './FilterTool';
import { useEditorChanges } from './useEditorChanges';

export function PageEditorScreen(): ReactNode {
  const { pageId, tool } = useLocalSearchParams<{ pageId: string; tool?: string }>();
  const session = useDraftSession();
  const [initialPage] = useState(session?.draft.pages.find(({ id }) => id === pageId));
  if (!session || !initialPage) return <MissingDraftScreen />;
  const initialTool = tool === 'filter' ? 'filter' : 'crop';
  return <PageEditor session={session} initialPage={initialPage} initialTool={initialTool} />;
}

interface PageEditorProps {
  session: DraftSession;
  initialPage: DraftPage;
  initialTool: EditorTool;
}

function PageEditor({ session, initialPage, initialTool }: PageEditorProps): ReactNode {
  const { pages } = session.draft;
  const { haptics } = useRuntime();
  const { hasChanges, runEdit, revertChanges } = useEditorChanges(session.draft);
  const [tool, setTool] = useState(initialTool);
  const [requestedIndex, setRequestedIndex] = useState(pages.indexOf(initialPage));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDone, setIsDone] = useState(false);
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const page = pages[pageIndex];
  useDelayedGoBack(isDone || !page);

  if (!page) {
    return (
      <ScreenScaffold title={captureStrings.noPagesTitle} leading="close">
        {null}
      </ScreenScaffold>
    );
  }

  const pageIds = [page.id];
  const Tool = tool === 'crop' ? CropTool : FilterTool;

  function rotatePage(): void {
    runEdit({ type: 'rotate', pageIds });
    AccessibilityInfo.announceForAccessibility(captureStrings.formatPagesRotated(1));
  }

  function deletePage(): void {
    setIsConfirmingDelete(false);
    haptics.play('warning');
    runEdit({ type: 'delete', pageIds });
    AccessibilityInfo.announceForAccessibility(captureStrings.formatPagesDeleted(1));
  }

  return (
    <ScreenScaffold
      title={commonStrings.formatPagePosition(pageIndex + 1, pages.length)}
      subtitle={pages.length > 1 ? strings.swipeHint : undefined}
      leading="close"
      actions={
        <Button
          label={commonStrings.done}
          isCompact
          isPending={isDone}
          onPress={() => setIsDone(true)}
          style={styles.doneButton}
        />
      }
      footer={
        <>
          <UnstoredEditAlert session={session} />
          <Toolbar
            actions={[
              {
                label: strings.crop,
                icon: 'crop',
                isSelected: tool === 'crop',
                onPress: () => setTool('crop'),
              },
              {
                label: strings.filter,
                icon: 'image-filter-black-white',
                isSelected: tool === 'filter',
                onPress: () => setTool('filter'),
              },
              { label: strings.rotate, icon: 'rotate-right', onPress: rotatePage },
              {
                label: commonStrings.delete,
                icon: 'trash-can-outline',
                color: 'danger',
                onPress: () => setIsConfirmingDelete(true),
              },
            ]}
          />
        </>
      }
    >
      <Tool page={page} pages={pages} onShowPage={setRequestedIndex} onEdit={runEdit} />
      {isConfirmingDelete && (
        <ConfirmationSheet
          title={strings.formatDeleteTitle(pageIndex + 1)}
          message={strings.deleteMessage}
          confirmLabel={commonStrings.delete}
          onConfirm={deletePage}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardGuard
        isEnabled={hasChanges && !isDone}
        title={commonStrings.discardChangesTitle}
        message={strings.discardMessage}
        onDiscard={revertChanges}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: 72, marginRight: 8 },
});
