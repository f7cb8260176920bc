import { createContext } from 'react';

interface SheetStack {
  /** Registers an open sheet, and returns the function that unregisters it. */
  registerSheet: (sheetId: string) => () => void;
  /** The topmost sheet is last. */
  openSheetIds: readonly string[];
}

export const SheetContext = createContext<SheetStack | null>(null);
