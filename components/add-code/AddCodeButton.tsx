import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { addCodeStrings } from '@/lib/i18n/strings';
import { getAddCodeRoute } from '@/lib/navigation/routes';

interface AddCodeButtonProps {
  documentId: string;
  /** The page that the code is added to. Defaults to the first page. */
  pageId?: string;
}

export function AddCodeButton({ documentId, pageId }: AddCodeButtonProps): ReactNode {
  const router = useRouter();
  return (
    <Button
      label={addCodeStrings.title}
      icon="plus"
      variant="tinted"
      isCompact
      onPress={() => router.navigate(getAddCodeRoute({ documentId, pageId }))}
    />
  );
}
