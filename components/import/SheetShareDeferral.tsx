import { SheetContext } from '@/context/SheetContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { useDeferShares } from './useDeferShares';

/**
 * Defers incoming shares while a sheet is open. The sheet would cover Page Review, and closing it
 * could discard its input.
 */
export function SheetShareDeferral(): null {
  const { openSheetIds } = useRequiredContext(SheetContext, 'SheetContext');
  useDeferShares(openSheetIds.length > 0);
  return null;
}
