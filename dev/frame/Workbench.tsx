import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { acceptDroppedFiles } from '@/dev/services/sharing';
import { WatchPanel } from '@/dev/watch/WatchPanel';
import { FONT_ASSETS } from '@/lib/theme/typography';

import { getAppControls } from './appControls';
import { ControlPanel } from './ControlPanel';
import styles from './frame.module.css';

const PHONE_HEIGHT_WITH_MARGINS = 900;

/** The phone in a frame, between its controls and the simulated watch. */
export function Workbench(): ReactNode {
  const [areFontsLoaded] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scale = Math.min(1, useWindowDimensions().height / PHONE_HEIGHT_WITH_MARGINS);

  useEffect(() => acceptDroppedFiles((files) => getAppControls().shareFiles(files)), []);

  if (!areFontsLoaded) return null;
  return (
    <ColorSchemeContext value={colorScheme}>
      <main className={styles.workbench}>
        <ControlPanel />
        <div className={styles.phone} style={{ '--scale': scale } as object}>
          <iframe title="Phone" src={location.href} />
        </div>
        <WatchPanel />
      </main>
    </ColorSchemeContext>
  );
}
