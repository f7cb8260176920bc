import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Toolbar } from '@/components/Toolbar';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Draft } from '@/lib/features/drafts/draft';
import {
  captureStrings as strings,
  commonStrings,
  pageEditorStrings,
  splitMergeStrings,
} from '@/lib/i18n/strings';
import type { EditorTool } from '@/lib/navigation/draftRoutes';

import type { PageActions } from './usePageActions';

interface BarProps {
  draft: Draft;
  actions: PageActions;
}

interface ReviewToolbarProps extends BarProps {
  /** Undefined while the draft cannot be split. */
  onSplit: (() => void) | undefined;
}

export function ReviewToolbar({ draft, actions, onSplit }: ReviewToolbarProps): ReactNode {
  const { selectedIds } = actions;
  const pageIds = draft.pages.map((page) => page.id);
  const isAllSelected = pageIds.length > 0 && selectedIds.length === pageIds.length;
  const isPartSelected = selectedIds.length > 0 && !isAllSelected;
  const editorPageId = pageIds.find((id) => selectedIds.includes(id)) ?? pageIds[0];

  function openEditor(tool: EditorTool): void {
    if (editorPageId !== undefined) actions.openEditor(editorPageId, tool);
  }

  return (
    <>
      {selectedIds.length === 0 && <UndoBar draft={draft} actions={actions} />}
      {isPartSelected && onSplit && (
        <Button
          label={splitMergeStrings.split}
          icon="call-split"
          variant="tinted"
          isCompact
          onPress={onSplit}
        />
      )}
      {isPartSelected && <MoveBar draft={draft} actions={actions} />}
      <Toolbar
        actions={[
          {
            label: pageEditorStrings.rotate,
            icon: 'rotate-right',
            isDisabled: actions.rotationIds.length === 0,
            onPress: actions.rotatePages,
          },
          {
            label: pageEditorStrings.crop,
            icon: 'crop',
            isDisabled: editorPageId === undefined,
            onPress: () => openEditor('crop'),
          },
          {
            label: pageEditorStrings.filter,
            icon: 'image-filter-black-white',
            isDisabled: editorPageId === undefined,
            onPress: () => openEditor('filter'),
          },
          {
            label: isAllSelected ? commonStrings.selectNone : commonStrings.selectAll,
            icon: isAllSelected ? 'checkbox-multiple-blank-outline' : 'checkbox-multiple-outline',
            isDisabled: pageIds.length === 0,
            onPress: actions.toggleAllPages,
          },
          {
            label: commonStrings.delete,
            icon: 'trash-can-outline',
            color: 'danger',
            isDisabled: selectedIds.length === 0,
            onPress: actions.deleteSelection,
          },
        ]}
      />
    </>
  );
}

function UndoBar({ draft, actions }: BarProps): ReactNode {
  const deletion = draft.deletions.at(-1);
  if (!deletion) return null;
  return (
    <View style={styles.bar}>
      <Icon name="delete-restore" size={20} color="textSecondary" />
      <AppText variant="control" style={styles.fill}>
        {strings.formatPagesDeleted(deletion.length)}
      </AppText>
      <Button
        label={commonStrings.undo}
        icon="undo"
        variant="tinted"
        isCompact
        onPress={actions.undoDelete}
      />
    </View>
  );
}

function MoveBar({ draft, actions }: BarProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { selectedIds, shiftSelection } = actions;
  const isSelected = (page: { id: string }): boolean => selectedIds.includes(page.id);
  return (
    <View style={styles.bar}>
      <Button
        label={strings.moveEarlier}
        icon={isLargeText ? undefined : 'arrow-left'}
        variant="tinted"
        isCompact
        isDisabled={draft.pages.slice(0, selectedIds.length).every(isSelected)}
        onPress={() => shiftSelection('earlier')}
        style={styles.moveButton}
      />
      <Button
        label={strings.moveLater}
        icon={isLargeText ? undefined : 'arrow-right'}
        variant="tinted"
        isCompact
        isDisabled={draft.pages.slice(-selectedIds.length).every(isSelected)}
        onPress={() => shiftSelection('later')}
        style={styles.moveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  moveButton: { flex: 1, paddingHorizontal: 4 },
});
