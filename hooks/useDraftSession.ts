import { useLocalSearchParams } from 'expo-router';

import { selectSession } from '@/lib/store/draftSelectors';
import type { DraftSession } from '@/lib/store/draftSlice';

import { useAppSelector } from './useStore';

/** Returns the session that the screen's `draftId` parameter names, if it exists. */
export function useDraftSession(): DraftSession | undefined {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  return useAppSelector((state) => selectSession(state, draftId));
}
