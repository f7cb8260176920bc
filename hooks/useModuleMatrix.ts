import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { ModuleMatrix } from '@/lib/features/codes/moduleMatrix';
import type { CodeContent } from '@/lib/features/codes/payload';
import { useGetModuleMatrixQuery } from '@/lib/store/codesApi';

/**
 * Returns the module matrix of `code`: null if it cannot be redrawn exactly, and undefined while it
 * is being encoded because `code.matrix` is not stored.
 */
export function useModuleMatrix(
  code: CodeContent & Pick<DetectedCode, 'matrix'>,
): ModuleMatrix | null | undefined {
  const { format, value, payloadBase64, symbologyIdentifier, eciMarkers, matrix } = code;
  const content = { format, value, payloadBase64, symbologyIdentifier, eciMarkers };
  const isStored = matrix !== undefined;
  const { currentData, isError } = useGetModuleMatrixQuery(content, { skip: isStored });
  if (isStored) return matrix;
  return isError ? null : currentData;
}
