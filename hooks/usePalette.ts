import { useContext } from 'react';

import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { PALETTES, type Palette } from '@/lib/theme/palette';

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
