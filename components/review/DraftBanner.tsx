import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useAppSelector } from '@/hooks/useStore';
import { captureStrings as strings, commonStrings } from '@/lib/i18n/strings';
import { selectUnfinishedSessions } from '@/lib/store/draftSelectors';
import { useListRecoveredFilesQuery } from '@/lib/store/recoveryApi';

import { DraftAlert } from './DraftAlert';
import { RecoveryAlert } from './RecoveryAlert';

const MAX_INLINE_DRAFT_COUNT = 3;

/** Offers the recovered pages, and every draft that was neither saved nor discarded. */
export function DraftBanner(): ReactNode {
  // While Page Review is above the Library, the banner would announce the draft being edited.
  const isFocused = useIsFocused();
  const sessions = useAppSelector(
    (state) => (isFocused ? selectUnfinishedSessions(state) : []),
    shallowEqual,
  );
  const { data: recoveredFiles = [] } = useListRecoveredFilesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  if (!isFocused || sessions.length + recoveredFiles.length === 0) return null;

  const isCollapsed = sessions.length > MAX_INLINE_DRAFT_COUNT;
  const alerts = sessions.map((session) => (
    <DraftAlert
      key={session.draft.id}
      session={session}
      needsName={sessions.length > 1}
      onOpen={closeSheet}
    />
  ));

  return (
    <View style={styles.list}>
      {recoveredFiles.length > 0 && <RecoveryAlert files={recoveredFiles} />}
      {isCollapsed ? alerts.slice(0, MAX_INLINE_DRAFT_COUNT - 1) : alerts}
      {isCollapsed && (
        <Button
          label={strings.showAllDrafts}
          variant="plain"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={strings.allDraftsTitle} onClose={closeSheet}>
          {alerts}
          <Button label={commonStrings.close} variant="outlined" onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
