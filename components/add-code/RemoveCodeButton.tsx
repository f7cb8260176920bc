import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import {
  getRemovalScope,
  removeTypedCode,
  type RemovalScope,
} from '@/lib/features/wallet/typedCodes';
import { addCodeStrings as strings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';

/** Removes `code` after a confirmation. Renders nothing unless `code.origin` is `typed`. */
export function RemoveCodeButton({ code }: { code: DetectedCode }): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const [scope, setScope] = useState<RemovalScope | null>(null);
  if (code.origin !== 'typed') return null;

  async function openConfirmation(): Promise<void> {
    setScope(await getRemovalScope(runtime.database, code));
  }

  async function removeCode(): Promise<void> {
    await removeTypedCode(runtime, code);
    runtime.haptics.play('warning');
    showToast({ message: strings.removed });
    setScope(null);
    if (scope === 'document') router.dismissTo(routes.library);
  }

  return (
    <>
      <Button
        label={strings.remove}
        accessibilityLabel={strings.removeLabel}
        icon="trash-can-outline"
        variant="dangerPlain"
        isCompact
        onPress={() => void runAction(openConfirmation)}
      />
      {scope && (
        <ConfirmationSheet
          title={strings.removeTitle}
          message={strings.removeMessages[scope]}
          confirmLabel={strings.remove}
          isPending={isPending}
          onConfirm={() => void runAction(removeCode)}
          onCancel={() => setScope(null)}
        />
      )}
    </>
  );
}
