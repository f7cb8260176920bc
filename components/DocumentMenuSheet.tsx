import { useState, type ComponentProps, type ReactNode } from 'react';

import { commonStrings } from '@/lib/i18n/strings';

import { Button } from './Button';
import { ActionRow } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type MenuAction = Pick<ComponentProps<typeof ActionRow>, 'label' | 'icon' | 'color' | 'onPress'>;

interface DocumentMenuSheetProps {
  title: string;
  /** Each `onPress` is called after `onClose`. */
  actions: readonly MenuAction[];
  deleteLabel: string;
  /** Replaces the menu when the delete row is pressed. */
  deleteConfirmation: ReactNode;
  onClose: () => void;
}

/** The context menu of one document: `actions`, followed by a destructive row with `deleteLabel`. */
export function DocumentMenuSheet({
  title,
  actions,
  deleteLabel,
  deleteConfirmation,
  onClose,
}: DocumentMenuSheetProps): ReactNode {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (isConfirmingDelete) return deleteConfirmation;

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
        <ActionRow
          label={deleteLabel}
          icon="trash-can-outline"
          color="danger"
          isDestructive
          onPress={() => setIsConfirmingDelete(true)}
        />
      </RowGroup>
      <Button label={commonStrings.cancel} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
