import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { Icon } from '@/components/Icon';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import licenses from '@/lib/features/settings/licenses.json';
import { settingsStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';

export function LicensesScreen(): ReactNode {
  const { linkOpener } = useRuntime();
  const { runAction } = useAction();

  return (
    <ScreenScaffold title={settingsStrings.licenses} leading="back">
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.introduction}>
            {settingsStrings.licensesIntroduction}
          </AppText>
        }
        renderItem={({ item: { name, license, url }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
            {' '}
            <Touchable
              role="link"
              label={`${name}, ${license}`}
              onPress={() => runAction(() => linkOpener.openUrl(url))}
              style={styles.row}
            >
              <View style={styles.text}>
                <AppText variant="rowTitle">{name}</AppText>
                <AppText variant="secondary" color="textSecondary">
                  {license}
                </AppText>
              </View>
              <Icon name="open-in-new" size={18} color="textSecondary" />
            </Touchable>
          </CardSegment>
        )}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  introduction: { marginBottom: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
