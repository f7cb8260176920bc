import { createContext } from 'react';

import type { Size } from '@/lib/services/geometry';

/** A 45 mm watch, in pixels. */
export const DEFAULT_WATCH_SCREEN: Size = { width: 396, height: 484 };

export const ScreenSizeContext = createContext(DEFAULT_WATCH_SCREEN);
