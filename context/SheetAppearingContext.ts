import { createContext } from 'react';

/** True inside a sheet that has just opened, where a tap can be the second tap of a double tap. */
export const SheetAppearingContext = createContext(false);
