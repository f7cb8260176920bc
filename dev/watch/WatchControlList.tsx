import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ActionRow, ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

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
  isSmallest: boolean;
  onSmallestChange: (isSmallest: boolean) => void;
}

export function WatchControlList(props: WatchControlListProps): ReactNode {
  const { status, onCommand, isSmallest, onSmallestChange } = props;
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
        <ToggleRow
          label="40 mm case"
          icon="watch"
          color="primaryText"
          role="switch"
          isChecked={isSmallest}
          onChange={onSmallestChange}
        />
        <ActionRow
          label="Reinstall watch app"
          icon="restart"
          color="danger"
          onPress={() => onCommand({ type: 'reinstall' })}
        />
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" role="status">
        {status.queuedCount > 0
          ? `Transfers on the way: ${status.queuedCount}`
          : 'Drag to swipe. Scroll to turn the Digital Crown. Double-click to zoom.'}
      </AppText>
    </>
  );
}
