import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { WatchFrame, WatchPlaceholder } from '@/components/watch/WatchFrame';
import type { PageImage } from '@/lib/features/pages/page';
import type { Clip, ClipKind } from '@/lib/features/watch/clip';
import { clipStrings as strings } from '@/lib/i18n/strings';

import { ClipPreview } from './ClipPreview';

const KIND_OPTIONS = (['text', 'picture'] as const).map((value) => ({
  value,
  label: strings.kinds[value],
}));

interface ClipOptionsProps {
  page: PageImage;
  clip: Clip | null;
  /** Empty for a picture. */
  text: string;
  kind: ClipKind;
  note: string;
  isError: boolean;
  onKindChange: (kind: ClipKind) => void;
}

/** Shows the watch preview of `clip` beside the control for its `kind`. */
export function ClipOptions({
  page,
  clip,
  text,
  kind,
  note,
  isError,
  onKindChange,
}: ClipOptionsProps): ReactNode {
  return (
    <View style={styles.options}>
      {clip ? (
        <ClipPreview clip={clip} page={page} text={text} />
      ) : (
        <WatchFrame>
          <WatchPlaceholder icon="selection-drag" />
        </WatchFrame>
      )}
      <View style={styles.controls}>
        <AppText variant="label" color="textSecondary">
          {strings.showAs}
        </AppText>
        <SegmentedControl
          label={strings.showAs}
          role="radio"
          options={KIND_OPTIONS}
          value={kind}
          onChange={onKindChange}
        />
        <AppText variant="secondary" color={isError ? 'danger' : 'textSecondary'}>
          {note}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  controls: { flex: 1, gap: 6 },
});
