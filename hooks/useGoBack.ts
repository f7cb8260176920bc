import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { routes } from '@/lib/navigation/routes';

/** Returns a function that goes back, or to the Library if a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(routes.library);
  }, [router]);
}
