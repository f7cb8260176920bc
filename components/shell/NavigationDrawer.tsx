import { useDrawerStatus, type DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/AppLogo';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/lib/i18n/format';
import { commonStrings, shellStrings, trashStrings } from '@/lib/i18n/strings';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';
import { useGetTrashCountQuery } from '@/lib/store/trashApi';
import { useGetWatchItemCountQuery } from '@/lib/store/watchApi';
import { GUTTER } from '@/lib/theme/metrics';

export function NavigationDrawer({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { data: documentCount } = useGetDocumentCountQuery();
  const { data: categories } = useListCategoriesQuery();
  const { data: trashCount } = useGetTrashCountQuery();

  function getLinkProps(routeName: string): Pick<DrawerLinkProps, 'isActive' | 'onPress'> {
    return {
      isActive: state.routes[state.index]?.name === routeName,
      onPress() {
        navigation.navigate(routeName);
        navigation.closeDrawer();
      },
    };
  }

  return (
    <View aria-hidden={!isOpen} style={styles.fill}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 },
        ]}
      >
        <View style={styles.brand}>
          <AppLogo size={42} />
          <View style={styles.fill}>
            <AppText variant="header">{commonStrings.appName}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {shellStrings.tagline}
            </AppText>
          </View>
        </View>
        <Divider />
        <View>
          <DrawerLink
            label={shellStrings.library}
            icon="file-document-multiple-outline"
            count={documentCount}
            {...getLinkProps('index')}
          />
          <WatchItemsLink {...getLinkProps('watch-items')} />
          <DrawerLink
            label={commonStrings.categories}
            icon="shape-outline"
            count={categories?.length}
            {...getLinkProps('categories')}
          />
          <DrawerLink
            label={trashStrings.title}
            icon="trash-can-outline"
            count={trashCount}
            {...getLinkProps('recently-deleted')}
          />
        </View>
        <Divider />
        <DrawerLink
          label={commonStrings.settings}
          icon="cog-outline"
          {...getLinkProps('settings')}
        />
        <View style={styles.footer}>
          <Icon name="shield-check-outline" size={16} color="textSecondary" />
          <AppText variant="secondary" color="textSecondary" style={styles.shrink}>
            {shellStrings.drawerFooter}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}

interface DrawerLinkProps {
  label: string;
  icon: IconName;
  count?: number;
  isActive: boolean;
  onPress: () => void;
}

/**
 * A separate component, because `count` changes for each sent document and would render the entire
 * drawer again.
 */
function WatchItemsLink(props: Pick<DrawerLinkProps, 'isActive' | 'onPress'>): ReactNode {
  const { data: count } = useGetWatchItemCountQuery();
  return <DrawerLink label={commonStrings.watchItems} icon="watch" count={count} {...props} />;
}

function DrawerLink({ label, icon, count, isActive, onPress }: DrawerLinkProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[
        styles.link,
        isActive && { backgroundColor: palette.primaryTint, borderLeftColor: palette.primaryText },
      ]}
    >
      {!isLargeText && <Icon name={icon} color={isActive ? 'primaryText' : 'textSecondary'} />}
      <AppText
        variant={isActive ? 'rowTitle' : 'body'}
        color={isActive ? 'primaryText' : 'text'}
        style={styles.fill}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingVertical: 6,
    paddingLeft: 9,
    paddingRight: 12,
    borderRadius: 10,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 'auto',
  },
});
