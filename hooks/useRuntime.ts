import { RuntimeContext } from '@/context/RuntimeContext';
import type { Runtime } from '@/lib/runtime/runtime';

import { useRequiredContext } from './useRequiredContext';

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
