import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SheetContext } from '@/context/SheetContext';
import { useShowToast } from '@/hooks/useShowToast';

/** Draws open sheets over `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const showToast = useShowToast();
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    // An earlier confirmation would cover the sheet's buttons.
    showToast(null);
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [showToast]);

  return (
    <SheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </PortalProvider>
    </SheetContext>
  );
}
