import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { backupStrings } from '@/lib/i18n/strings';

const EXPANSION_ROW_COUNT = 50;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialRowCount: number;
  describeItem: (item: Item) => ComponentProps<typeof Row>;
}

/** Shows `initialRowCount` of `items`, and up to `EXPANSION_ROW_COUNT` more on each press. */
export function ExpandableRows<Item>({
  items,
  initialRowCount,
  describeItem,
}: ExpandableRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextRowCount = Math.min(EXPANSION_ROW_COUNT, items.length - rowCount);
  return (
    <RowGroup>
      {items.slice(0, rowCount).map((item, index) => (
        <Row key={index} {...describeItem(item)} />
      ))}
      {nextRowCount > 0 && (
        <Button
          label={backupStrings.formatShowMore(nextRowCount)}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </RowGroup>
  );
}
