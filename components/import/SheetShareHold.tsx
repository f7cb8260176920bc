import { SheetContext } from '@/context/SheetContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useHoldShares } from './useHoldShares';

/**
 * Defers incoming shares while a sheet is open. The sheet would cover Page Review, and closing it
 * could discard its input.
 */
export function SheetShareHold(): null {
  const { openSheetIds } = useRequiredContext(SheetContext, 'SheetContext');
  useHoldShares(openSheetIds.length > 0);
  return null;
}
