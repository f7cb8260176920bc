import type { SelectionChanges } from '@/lib/features/watch/selection';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import type { WatchSelection } from '@/lib/features/watch/watchItem';

/** The props of each part of the form that shows and changes the selection. */
export interface SelectionProps {
  options: SyncOptions;
  selection: WatchSelection;
  onChange: (changes: SelectionChanges) => void;
}
