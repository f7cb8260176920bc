import { createContext } from 'react';

import type { Runtime } from '@/lib/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
