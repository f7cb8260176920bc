import { SheetContext } from '@/context/SheetContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useHoldShares } from './useHoldShares';

/** Holds shares while a sheet is open: it would cover the draft, and closing it could lose typed text. */
export function SheetShareHold(): null {
  const { openSheetIds } = useRequiredContext(SheetContext, 'SheetContext');
  useHoldShares(openSheetIds.length > 0);
  return null;
}
