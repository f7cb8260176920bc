import type { ModuleMatrix } from '@/lib/features/codes/moduleMatrix';
import type { CodeContent } from '@/lib/features/codes/payload';
import { useGetModuleMatrixQuery } from '@/lib/store/codesApi';

/** Returns undefined while the code is being encoded, and null if it cannot be redrawn exactly. */
export function useModuleMatrix(code: CodeContent): ModuleMatrix | null | undefined {
  const { format, value, payloadBase64, symbologyIdentifier, eciMarkers } = code;
  const content = { format, value, payloadBase64, symbologyIdentifier, eciMarkers };
  const { currentData, isError } = useGetModuleMatrixQuery(content);
  return isError ? null : currentData;
}
