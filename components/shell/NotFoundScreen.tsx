import type { ReactNode } from 'react';

import { BackToLibraryButton } from '@/components/BackToLibraryButton';
import { shellStrings } from '@/lib/i18n/strings';

import { FullScreenMessage } from './FullScreenMessage';

export function NotFoundScreen(): ReactNode {
  return (
    <FullScreenMessage
      icon="link-variant-off"
      title={shellStrings.notFoundTitle}
      message={shellStrings.notFoundMessage}
    >
      <BackToLibraryButton />
    </FullScreenMessage>
  );
}
