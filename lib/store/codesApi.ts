import { getCodeArea } from '@/lib/features/codes/codeArea';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { encodeCode } from '@/lib/features/codes/encodeCode';
import type { ModuleMatrix } from '@/lib/features/codes/moduleMatrix';
import type { CodeContent } from '@/lib/features/codes/payload';
import type { PageImage } from '@/lib/features/pages/page';
import { getPage } from '@/lib/features/pages/pageRows';

import { createQueryFn, libraryApi } from './libraryApi';

const codesApi = libraryApi.injectEndpoints({
  endpoints: (build) => ({
    getModuleMatrix: build.query<ModuleMatrix | null, CodeContent>({
      queryFn: createQueryFn((_runtime, code) => encodeCode(code)),
    }),
    getCodeArea: build.query<PageImage | null, DetectedCode>({
      queryFn: createQueryFn(async ({ database }, code) => {
        const page = await getPage(database, code.pageId);
        return page && getCodeArea(page, code);
      }),
      providesTags: (_area, _error, code) => [{ type: 'PageRecognition', id: code.pageId }],
    }),
  }),
});

export const { useGetModuleMatrixQuery, useGetCodeAreaQuery } = codesApi;
