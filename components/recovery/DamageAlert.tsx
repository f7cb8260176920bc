import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { InlineAlert } from '@/components/InlineAlert';
import { useAppSelector } from '@/hooks/useStore';
import { recoveryStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';

/** Links to the recovery screen while `isDatabaseDamaged` is true. */
export function DamageAlert(): ReactNode {
  const router = useRouter();
  if (!useAppSelector((state) => state.recovery.isDatabaseDamaged)) return null;
  return (
    <InlineAlert
      tone="warning"
      title={recoveryStrings.damagedTitle}
      trailing={
        <Button
          label={recoveryStrings.open}
          variant="plain"
          isCompact
          onPress={() => router.navigate(routes.recovery)}
        />
      }
    />
  );
}
