import { useState, type ReactNode } from 'react';

import { ActionRow, ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import type { Settings } from '@/lib/features/settings/settings';
import { settingsStrings } from '@/lib/i18n/strings';

const OPTIONS = [
  { appearance: 'system', icon: 'cellphone', color: 'primaryText' },
  { appearance: 'light', icon: 'weather-sunny', color: 'warning' },
  { appearance: 'dark', icon: 'weather-night', color: 'violet' },
] as const;

interface AppearanceRowProps {
  value: Settings['appearance'];
  onChange: (appearance: Settings['appearance']) => void;
}

export function AppearanceRow({ value, onChange }: AppearanceRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionRow
        label={settingsStrings.appearance}
        value={settingsStrings.appearanceNames[value]}
        icon="theme-light-dark"
        color="violet"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={settingsStrings.appearance} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {OPTIONS.map(({ appearance, icon, color }) => (
              <ToggleRow
                key={appearance}
                role="radio"
                label={settingsStrings.appearanceNames[appearance]}
                icon={icon}
                color={color}
                isChecked={appearance === value}
                onChange={() => {
                  onChange(appearance);
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
