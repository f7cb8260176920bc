import { useEffect, useEffectEvent, useState } from 'react';

import type { Draft } from '@/lib/features/drafts/draft';
import type { Runtime } from '@/lib/runtime/runtime';
import { logError } from '@/lib/services/logger';
import { commitDraft } from '@/lib/store/draftThunks';

import { useRuntime } from './useRuntime';
import { useAppDispatch } from './useStore';

type SaveOutcome<Result> =
  { status: 'saved'; result: Result } | { status: 'failed'; error: unknown };

interface DraftSaver<Result> {
  /** Runs `operation` on the draft. A call is ignored while another is pending. */
  runSave: (operation: (runtime: Runtime, draft: Draft) => Promise<Result>) => Promise<void>;
  failure: { error: unknown } | null;
}

/**
 * Saves the draft `draftId`. `onSaved` runs after the closed session has rendered, which disables
 * the screen's discard confirmation.
 */
export function useSaveDraft<Result>(
  draftId: string,
  onSaved: (result: Result) => void,
): DraftSaver<Result> {
  const dispatch = useAppDispatch();
  const { haptics, logger } = useRuntime();
  const [outcome, setOutcome] = useState<SaveOutcome<Result> | null>(null);
  const finishSave = useEffectEvent(onSaved);

  useEffect(() => {
    if (outcome === null) return;
    haptics.play(outcome.status === 'saved' ? 'success' : 'warning');
    if (outcome.status === 'saved') finishSave(outcome.result);
  }, [outcome, haptics]);

  return {
    async runSave(operation) {
      try {
        const result = await dispatch(commitDraft(draftId, operation));
        if (result !== null) setOutcome({ status: 'saved', result });
      } catch (error) {
        logError(logger, 'saveDraft', error);
        setOutcome({ status: 'failed', error });
      }
    },
    failure: outcome?.status === 'failed' ? outcome : null,
  };
}
