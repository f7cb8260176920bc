import { createContext } from 'react';

/** The default `maxFontSizeMultiplier` of each `AppText` below the provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
