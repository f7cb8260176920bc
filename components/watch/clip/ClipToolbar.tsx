import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GoToPageSheet } from '@/components/detail/pages/GoToPageSheet';
import { Stepper } from '@/components/detail/Stepper';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import type { PageImage } from '@/lib/features/pages/page';
import { clipStrings as strings, detailStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

interface Toggle {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface ClipToolbarProps {
  pages: readonly PageImage[];
  pageIndex: number;
  isAtMaxZoom: boolean;
  /** Null while the page is not zoomed. */
  moveToggle: Toggle | null;
  stepperToggle: Toggle;
  onPageChange: (pageIndex: number) => void;
  onZoom: () => void;
}

export function ClipToolbar({
  pages,
  pageIndex,
  isAtMaxZoom,
  moveToggle,
  stepperToggle,
  onPageChange,
  onZoom,
}: ClipToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      {pages.length > 1 && (
        <PageControls pages={pages} pageIndex={pageIndex} onPageChange={onPageChange} />
      )}
      <View style={styles.tools}>
        {moveToggle && (
          <ToggleButton label={strings.movePage} icon="hand-back-right-outline" {...moveToggle} />
        )}
        <IconButton
          label={isAtMaxZoom ? strings.zoomOut : strings.zoomIn}
          icon={isAtMaxZoom ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          onPress={onZoom}
        />
        <ToggleButton label={strings.selectWithButtons} icon="arrow-all" {...stepperToggle} />
      </View>
    </View>
  );
}

function PageControls({
  pages,
  pageIndex,
  onPageChange,
}: Pick<ClipToolbarProps, 'pages' | 'pageIndex' | 'onPageChange'>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const counter = detailStrings.formatPageCounter(pageIndex + 1, pages.length);
  return (
    <>
      <Stepper
        index={pageIndex}
        count={pages.length}
        previousLabel={detailStrings.previousPage}
        nextLabel={detailStrings.nextPage}
        onChange={onPageChange}
      >
        <Button
          label={counter}
          accessibilityLabel={detailStrings.formatGoToPageLabel(counter)}
          variant="plain"
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      </Stepper>
      {isSheetOpen && (
        <GoToPageSheet
          pages={pages}
          pageIndex={pageIndex}
          onSelect={(index) => {
            setIsSheetOpen(false);
            onPageChange(index);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ToggleButton({
  label,
  icon,
  isOn,
  onChange,
}: Toggle & { label: string; icon: IconName }): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && { backgroundColor: palette.primaryTint }]}
    >
      <Icon name={icon} size={24} color={isOn ? 'primaryText' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingVertical: 2 },
  tools: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  toggle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
});
