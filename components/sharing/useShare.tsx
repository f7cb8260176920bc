import { useState, type ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import {
  loadShareSelection,
  type ShareSelection,
  type ShareTarget,
} from '@/lib/features/sharing/shareSelection';

import { ShareSheet } from './ShareSheet';

interface Share {
  openShareSheet: (target: ShareTarget) => void;
  /** The sheet, while it is open. */
  shareSheet: ReactNode;
}

export function useShare(): Share {
  const runtime = useRuntime();
  const { runAction } = useAction();
  const [selection, setSelection] = useState<ShareSelection | null>(null);

  return {
    openShareSheet: (target) =>
      void runAction(async () => setSelection(await loadShareSelection(runtime, target))),
    shareSheet: selection && (
      <ShareSheet selection={selection} onClose={() => setSelection(null)} />
    ),
  };
}
