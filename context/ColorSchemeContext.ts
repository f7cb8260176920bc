import { createContext } from 'react';

import type { ColorScheme } from '@/lib/theme/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');
