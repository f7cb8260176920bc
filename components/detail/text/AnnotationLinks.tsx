import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useContentActions } from '@/components/detail/useContentActions';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TextLink } from '@/lib/features/links/findLinks';
import { parseWebUrl } from '@/lib/features/links/parseWebUrl';
import { detailStrings as strings } from '@/lib/i18n/strings';

interface AnnotationLinksProps {
  annotationUrls: readonly string[];
  /** The links in the page's text, which are not listed again. */
  textLinks: readonly TextLink[];
}

/**
 * Lists the `annotationUrls` of a PDF page that are not in `textLinks`. Each row shows the URL, not
 * the annotation's label.
 */
export function AnnotationLinks({ annotationUrls, textLinks }: AnnotationLinksProps): ReactNode {
  const { openLink } = useContentActions();
  const textUrls = new Set(textLinks.map((link) => parseWebUrl(link.value)));
  const urls = annotationUrls.filter((url) => !textUrls.has(url));
  if (urls.length === 0) return null;

  return (
    <View style={styles.section}>
      <Divider />
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {strings.pageLinks}
      </AppText>
      {urls.map((url) => (
        <Touchable
          key={url}
          role="link"
          label={url}
          onPress={() => openLink(url)}
          style={styles.link}
        >
          <AppText color="primaryText" numberOfLines={2} style={styles.url}>
            {url}
          </AppText>
          <Icon name="open-in-new" size={18} color="primaryText" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 12, marginBottom: -6 },
  label: { marginTop: 12 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  url: { flex: 1, minWidth: 0 },
});
