import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { ensureVariant, getVariantPath, type PageVariant } from '@/lib/features/pages/pageFiles';
import type { PageImage } from '@/lib/features/pages/page';
import { commonStrings } from '@/lib/i18n/common';
import { RADIUS } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PagePictureProps {
  page: PageImage;
  variant: PageVariant;
  contentFit?: 'contain' | 'cover';
  /** Must give the picture its size. */
  style?: StyleProp<ViewStyle>;
}

interface Recovery {
  path: string;
  status: 'rendering' | 'rendered' | 'source' | 'storageFull' | 'failed';
}

/** A full phone cannot write a variant, but can show an unedited page's source in its place. */
function getFailureStatus(error: unknown, page: PageImage): Recovery['status'] {
  if (!isStorageFullError(error)) return 'failed';
  return page.rotation === 0 && page.crop === null ? 'source' : 'storageFull';
}

/** Shows a page on white. A variant without a file is rendered from the source, once. */
export function PagePicture({
  page,
  variant,
  contentFit = 'contain',
  style,
}: PagePictureProps): ReactNode {
  const palette = usePalette();
  const runtime = useRuntime();
  const path = getVariantPath(page, variant);
  const [recovery, setRecovery] = useState<Recovery>();
  // A recycled list row keeps its state, so the state names the path that it is about.
  const status = recovery?.path === path ? recovery.status : undefined;

  function recoverFile(): void {
    if (status !== undefined) return setRecovery({ path, status: 'failed' });
    setRecovery({ path, status: 'rendering' });
    ensureVariant(runtime, page, variant).then(
      () => setRecovery({ path, status: 'rendered' }),
      (error: unknown) => setRecovery({ path, status: getFailureStatus(error, page) }),
    );
  }

  const hasFailed = status === 'failed' || status === 'storageFull';
  const backgroundColor = hasFailed ? palette.surfaceMuted : palette.paper;
  const imageProps: ImageProps = {
    recyclingKey: path,
    // A disk cache would keep a copy of the page after the document is deleted.
    cachePolicy: 'memory',
    contentFit,
    contentPosition: contentFit === 'cover' ? 'top' : 'center',
    accessible: false,
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  };

  return (
    <View style={[styles.frame, { backgroundColor, borderColor: palette.border }, style]}>
      {hasFailed && (
        <>
          <Icon name="file-hidden" color="textSecondary" />
          {variant === 'preview' && (
            <AppText
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.message}
            >
              {status === 'storageFull'
                ? commonStrings.storageFull.title
                : commonStrings.pageMissing}
            </AppText>
          )}
        </>
      )}
      {/* The thumbnail shows until the preview, which takes a moment to render, covers it. */}
      {!hasFailed && variant === 'preview' && (
        <Image
          {...imageProps}
          source={{ uri: runtime.fileStore.getUri(getVariantPath(page, 'thumbnail')) }}
        />
      )}
      {!hasFailed && status !== 'rendering' && (
        <Image
          {...imageProps}
          source={{ uri: runtime.fileStore.getUri(status === 'source' ? page.sourcePath : path) }}
          // A preview keeps its full resolution for pinch zoom.
          allowDownscaling={variant !== 'preview' || status === 'source'}
          onError={recoverFile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: RADIUS.page,
  },
});
