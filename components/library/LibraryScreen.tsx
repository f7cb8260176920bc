import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { commonStrings } from '@/lib/i18n/common';
import { libraryStrings } from '@/lib/i18n/library';
import { routes } from '@/lib/navigation/routes';

export function LibraryScreen(): ReactNode {
  const router = useRouter();
  return (
    <ScreenScaffold title={commonStrings.appName} titleIcon={<AppLogo size={28} />} leading="menu">
      <EmptyState title={libraryStrings.emptyTitle} message={libraryStrings.emptyMessage}>
        <Button
          label={commonStrings.scan}
          icon="line-scan"
          onPress={() => router.push(routes.scan)}
        />
      </EmptyState>
    </ScreenScaffold>
  );
}
