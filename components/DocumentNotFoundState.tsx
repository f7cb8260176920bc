import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { detailStrings } from '@/lib/i18n/detail';
import { shellStrings } from '@/lib/i18n/shell';
import { routes } from '@/lib/navigation/routes';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function DocumentNotFoundState(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      icon="file-question-outline"
      title={detailStrings.notFoundTitle}
      message={detailStrings.notFoundMessage}
    >
      <Button label={shellStrings.backToLibrary} onPress={() => router.dismissTo(routes.library)} />
    </EmptyState>
  );
}
