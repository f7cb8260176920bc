import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SheetContext } from '@/context/SheetContext';
import { useBlockSecondTap } from '@/hooks/useBlockSecondTap';
import { useShowToast } from '@/hooks/useShowToast';

/** Draws open sheets over `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const showToast = useShowToast();
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback(
    (sheetId: string) => {
      // A visible toast would cover the sheet's buttons.
      showToast(null);
      setOpenSheetIds((ids) => [...ids, sheetId]);
      return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
    },
    [showToast],
  );
  useBlockSecondTap(openSheetIds);

  return (
    <SheetContext value={{ registerSheet, openSheetIds }}>
      <PortalProvider>
        <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </SheetContext>
  );
}
