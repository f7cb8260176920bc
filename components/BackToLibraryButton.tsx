import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { shellStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';

import { Button } from './Button';

export function BackToLibraryButton(): ReactNode {
  const router = useRouter();
  return (
    <Button label={shellStrings.backToLibrary} onPress={() => router.dismissTo(routes.library)} />
  );
}
