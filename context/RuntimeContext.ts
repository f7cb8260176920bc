import { createContext } from 'react';

import type { Runtime } from '@/lib/features/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
