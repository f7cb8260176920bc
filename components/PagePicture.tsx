import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { usePageFile } from '@/hooks/usePageFile';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime } from '@/hooks/useRuntime';
import type { PageImage } from '@/lib/features/pages/page';
import { getVariantPath, type PageVariant } from '@/lib/features/pages/pageFiles';
import { commonStrings } from '@/lib/i18n/strings';
import { RADIUS } from '@/lib/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface PagePictureProps {
  page: PageImage;
  variant: PageVariant;
  contentFit?: 'contain' | 'cover';
  /** Must set the picture's width and height. */
  style?: StyleProp<ViewStyle>;
}

/** Shows the thumbnail of `page` below its preview, which takes longer to render. */
function ThumbnailUnderlay({ page, ...imageProps }: ImageProps & { page: PageImage }): ReactNode {
  const { fileStore } = useRuntime();
  const { status, path, recoverFile } = usePageFile(page, 'thumbnail');
  if (path === null || status === 'source') return null;
  return <Image {...imageProps} source={{ uri: fileStore.getUri(path) }} onError={recoverFile} />;
}

/** Shows `variant` of `page` on white, and renders its file from the source if it is missing. */
export function PagePicture({
  page,
  variant,
  contentFit = 'contain',
  style,
}: PagePictureProps): ReactNode {
  const palette = usePalette();
  const { fileStore } = useRuntime();
  const { status, path, recoverFile } = usePageFile(page, variant);
  const hasFailed = status === 'failed' || status === 'storageFull';
  const backgroundColor = hasFailed ? palette.surfaceMuted : palette.paper;
  const imageProps: ImageProps = {
    recyclingKey: getVariantPath(page, variant),
    // A disk cache would keep a copy of the page after the document is deleted.
    cachePolicy: 'memory',
    contentFit,
    contentPosition: contentFit === 'cover' ? 'top' : 'center',
    accessible: false,
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  };

  return (
    <View
      aria-busy={status === 'rendering'}
      style={[styles.frame, { backgroundColor, borderColor: palette.border }, style]}
    >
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
      {status === 'rendering' && variant === 'preview' && <Spinner color={palette.control} />}
      {!hasFailed && variant === 'preview' && <ThumbnailUnderlay {...imageProps} page={page} />}
      {path !== null && (
        <Image
          {...imageProps}
          source={{ uri: fileStore.getUri(path) }}
          // A preview keeps its full resolution for pinch zoom.
          allowDownscaling={variant !== 'preview' || status === 'source'}
          onError={recoverFile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 8, textAlign: 'center' },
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
