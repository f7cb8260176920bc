import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export function Divider(): ReactNode {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.border }} />;
}
