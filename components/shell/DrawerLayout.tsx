import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { shellStrings } from '@/lib/i18n/strings';

import { NavigationDrawer } from './NavigationDrawer';

const MAX_DRAWER_WIDTH = 300;

export function DrawerLayout(): ReactNode {
  const palette = usePalette();
  const { width: windowWidth } = useWindowDimensions();

  return (
    <Drawer
      drawerContent={(props) => <NavigationDrawer {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: palette.backdrop,
        overlayAccessibilityLabel: shellStrings.closeMenu,
        sceneStyle: { backgroundColor: palette.background },
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, windowWidth * 0.8),
          backgroundColor: palette.surface,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}
    />
  );
}
