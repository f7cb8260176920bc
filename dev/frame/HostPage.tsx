import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { FONT_ASSETS } from '@/lib/theme/typography';

import styles from './frame.module.css';

/** A page outside the app, with the fonts and the theme that the app's primitives need. */
export function HostPage({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  if (!areFontsLoaded) return null;
  return (
    <ColorSchemeContext value={colorScheme}>
      <main className={styles.hostPage}>{children}</main>
    </ColorSchemeContext>
  );
}
