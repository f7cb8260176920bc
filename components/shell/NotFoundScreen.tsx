import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { shellStrings } from '@/lib/i18n/shell';
import { routes } from '@/lib/navigation/routes';

import { FullScreenMessage } from './FullScreenMessage';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <FullScreenMessage
      icon="link-variant-off"
      title={shellStrings.notFoundTitle}
      message={shellStrings.notFoundMessage}
    >
      <Button label={shellStrings.backToLibrary} onPress={() => router.dismissTo(routes.library)} />
    </FullScreenMessage>
  );
}
