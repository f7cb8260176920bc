import { createContext } from 'react';

/** Registers an open sheet, and returns the function that unregisters it. */
export const SheetContext = createContext<(() => () => void) | null>(null);
