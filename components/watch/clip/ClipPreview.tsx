import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagePicture } from '@/components/PagePicture';
import { WATCH_SCREEN_WIDTH, WatchFrame, WatchText } from '@/components/watch/WatchFrame';
import type { PageImage } from '@/lib/features/pages/page';
import { getEditedSize } from '@/lib/features/pages/pageGeometry';
import { getClipArea, type Clip } from '@/lib/features/watch/clip';
import { clipStrings } from '@/lib/i18n/strings';

interface ClipPreviewProps {
  clip: Clip;
  page: PageImage;
  /** Empty for a picture. */
  text: string;
}

/** Shows `clip` as the first screen of its item. */
export function ClipPreview({ clip, page, text }: ClipPreviewProps): ReactNode {
  return (
    <WatchFrame title={clipStrings.formatName(1)}>
      {text === '' ? <ClipPicture clip={clip} page={page} /> : <WatchText>{text}</WatchText>}
    </WatchFrame>
  );
}

/** Crops the preview of `page` to `clip` with a transform, so that no file is rendered. */
function ClipPicture({ clip, page }: Omit<ClipPreviewProps, 'text'>): ReactNode {
  const area = getClipArea(clip, page);
  const pageSize = getEditedSize(page);
  const width = WATCH_SCREEN_WIDTH;
  const height = (width * pageSize.height) / pageSize.width;
  const scale = 1 / area.width;
  const translateX = (0.5 - area.x - area.width / 2) * width * scale;
  const translateY = (0.5 - area.y - area.height / 2) * height * scale;
  const transform = [{ translateX }, { translateY }, { scale }];
  return (
    <View style={[styles.area, { height: area.height * height * scale }]}>
      <PagePicture
        page={page}
        variant="preview"
        style={[styles.page, { width, height, transform }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  page: { position: 'absolute', borderWidth: 0, borderRadius: 0 },
});
