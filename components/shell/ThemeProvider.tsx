import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import type { Settings } from '@/lib/features/settings/settings';
import { PALETTES } from '@/lib/theme/palette';

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // The root view shows during screen transitions and behind the keyboard.
    void setBackgroundColorAsync(PALETTES[colorScheme].background);
  }, [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
