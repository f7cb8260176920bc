import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ActionRow, ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatCount } from '@/lib/i18n/format';

import type { WatchCommand, WatchStatus } from './watchChannel';

const SWITCHES = [
  { name: 'isPaired', label: 'Paired', icon: 'link-variant', color: 'primaryText' },
  { name: 'isAppInstalled', label: 'App installed', icon: 'apps', color: 'violet' },
  { name: 'isReachable', label: 'Reachable', icon: 'access-point', color: 'success' },
  { name: 'isStorageFull', label: 'Watch storage full', icon: 'harddisk', color: 'warning' },
  { name: 'isUnresponsive', label: 'No answer', icon: 'timer-sand', color: 'pink' },
] as const;

interface WatchControlListProps {
  status: WatchStatus;
  onCommand: (command: WatchCommand) => void;
}

export function WatchControlList({ status, onCommand }: WatchControlListProps): ReactNode {
  return (
    <>
      <RowGroup>
        {SWITCHES.map(({ name, ...rowProps }) => (
          <ToggleRow
            key={name}
            {...rowProps}
            role="switch"
            isChecked={status.controls[name]}
            onChange={(isOn) => onCommand({ type: 'setControls', changes: { [name]: isOn } })}
          />
        ))}
        <ActionRow
          label="Reinstall watch app"
          icon="restart"
          color="danger"
          onPress={() => onCommand({ type: 'reinstall' })}
        />
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" role="status">
        {status.queuedCount > 0
          ? `${formatCount(status.queuedCount, 'transfer', 'transfers')} on the way`
          : 'Drag to swipe. Scroll to turn the Digital Crown. Double-click to zoom.'}
      </AppText>
    </>
  );
}
