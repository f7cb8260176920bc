import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientTile } from '@/components/GradientTile';
import { Icon, type IconName } from '@/components/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatNumber } from '@/lib/i18n/format';
import { commonStrings, settingsStrings } from '@/lib/i18n/strings';
import { useGetDocumentCountQuery } from '@/lib/store/libraryListApi';
import { settingsApi } from '@/lib/store/settingsApi';
import type { GradientName } from '@/lib/theme/palette';

const UNKNOWN_VALUE = '–';

export function SummaryTiles(): ReactNode {
  const isFocused = useIsFocused();
  const { data: documentCount } = useGetDocumentCountQuery();
  const { data: byteCount } = settingsApi.useGetUsedByteCountQuery(undefined, { skip: !isFocused });

  return (
    <View style={styles.tiles}>
      <SummaryTile
        gradient="blue"
        icon="file-document-multiple-outline"
        label={settingsStrings.documents}
        value={documentCount === undefined ? UNKNOWN_VALUE : formatNumber(documentCount)}
      />
      <SummaryTile
        gradient="green"
        icon="database-outline"
        label={settingsStrings.storageUsed}
        value={byteCount === undefined ? UNKNOWN_VALUE : commonStrings.formatByteCount(byteCount)}
      />
    </View>
  );
}

interface SummaryTileProps {
  gradient: GradientName;
  icon: IconName;
  label: string;
  value: string;
}

function SummaryTile({ gradient, icon, label, value }: SummaryTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <GradientTile gradient={gradient} style={[styles.tile, isLargeText && styles.largeTextTile]}>
      {!isLargeText && <Icon name={icon} size={24} color="onFill" />}
      <View accessible>
        <AppText variant="figure" color="onFill">
          {value}
        </AppText>
        <AppText variant="caption" color="onFill">
          {label}
        </AppText>
      </View>
    </GradientTile>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  largeTextTile: { minWidth: '100%' },
  tile: { flex: 1, gap: 4, padding: 14 },
});
