import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { CodeDescription } from '@/lib/features/codes/describeCode';
import { codeCardStrings as strings, codeStrings, detailStrings } from '@/lib/i18n/strings';

interface CodeSummaryProps {
  description: CodeDescription;
  /** Uses larger, centered text, for the full-screen code. */
  isProminent?: boolean;
}

/** Summarizes `description`. Renders nothing for the kinds `text` and `boardingPass`. */
export function CodeSummary({ description, isProminent = false }: CodeSummaryProps): ReactNode {
  const style = isProminent && styles.centeredText;

  switch (description.kind) {
    case 'wifi':
      return (
        <View>
          <AppText variant={isProminent ? 'title' : 'header'} style={style}>
            {description.networkName}
          </AppText>
          <AppText variant={isProminent ? 'body' : 'secondary'} color="textSecondary" style={style}>
            {strings.wifiNetwork}
          </AppText>
        </View>
      );
    case 'link':
      return (
        <AppText variant={isProminent ? 'title' : 'rowTitle'} style={style}>
          {description.host}
        </AppText>
      );
    case 'unsupportedLink':
      return (
        <View style={{ alignItems: isProminent ? 'center' : 'flex-start' }}>
          <Badge label={detailStrings.unsupportedLink} color="warning" icon="link-off" />
        </View>
      );
    case 'binary':
      return (
        <AppText
          testID="code-value"
          variant={isProminent ? 'body' : 'secondary'}
          color="textSecondary"
          style={style}
        >
          {codeStrings.formatBinaryData(description.byteCount)}
        </AppText>
      );
    case 'boardingPass':
    case 'text':
      return null;
  }
}

const styles = StyleSheet.create({ centeredText: { textAlign: 'center' } });
