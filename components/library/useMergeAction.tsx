import { useState, type ReactNode } from 'react';

import type { ToolbarAction } from '@/components/Toolbar';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { checkMerge, type MergeCandidate } from '@/lib/features/merge/mergeCandidates';
import { splitMergeStrings } from '@/lib/i18n/strings';

import { MergeSheet } from './MergeSheet';

/** Returns the toolbar action that merges `documentIds`, and the sheet that it opens. */
export function useMergeAction(
  documentIds: readonly string[],
  onMerged: () => void,
): { action: ToolbarAction; sheet: ReactNode } {
  const { database } = useRuntime();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const [candidates, setCandidates] = useState<MergeCandidate[] | null>(null);

  async function openSheet(): Promise<void> {
    const check = await checkMerge(database, documentIds);
    if ('errorMessage' in check) showToast({ message: check.errorMessage, tone: 'error' });
    else setCandidates(check.candidates);
  }

  return {
    action: {
      label: splitMergeStrings.merge,
      icon: 'call-merge',
      isDisabled: documentIds.length < 2,
      onPress: () => void runAction(openSheet),
    },
    sheet: candidates && (
      <MergeSheet candidates={candidates} onClose={() => setCandidates(null)} onMerged={onMerged} />
    ),
  };
}
