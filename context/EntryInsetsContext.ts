import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** Safe area insets from the entry point, for a host that draws its own status bar over the app. */
export const EntryInsetsContext = createContext<EdgeInsets | undefined>(undefined);
