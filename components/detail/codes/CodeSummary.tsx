import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { FlightLeg } from '@/lib/features/codes/boardingPass';
import type { CodeDescription } from '@/lib/features/codes/describeCode';
import { codeCardStrings as strings } from '@/lib/i18n/codeCards';
import { codeStrings, formatFlightDate } from '@/lib/i18n/codes';
import { detailStrings } from '@/lib/i18n/detail';

interface CodeSummaryProps {
  description: CodeDescription;
  /** Large and centered, under a full-screen code. */
  isProminent?: boolean;
}

function getLegDetails({ flight, date, seat }: FlightLeg): string {
  return [flight, date && formatFlightDate(date), seat && strings.seat(seat)]
    .filter(Boolean)
    .join(' · ');
}

/** Says what a code is. It is empty for plain text, where the value says it all. */
export function CodeSummary({ description, isProminent = false }: CodeSummaryProps): ReactNode {
  const style = isProminent && styles.centeredText;
  const renderTitle = (title: string): ReactNode => (
    <AppText variant={isProminent ? 'title' : 'header'} style={style}>
      {title}
    </AppText>
  );
  const renderDetails = (details: string): ReactNode => (
    <AppText variant={isProminent ? 'body' : 'secondary'} color="textSecondary" style={style}>
      {details}
    </AppText>
  );

  switch (description.kind) {
    case 'boardingPass':
      return (
        <>
          {description.legs.map((leg, legIndex) => (
            <View key={legIndex}>
              {renderTitle(strings.route(leg.origin, leg.destination))}
              {renderDetails(getLegDetails(leg))}
            </View>
          ))}
          <AppText variant={isProminent ? 'header' : 'control'} style={style}>
            {description.passenger}
          </AppText>
        </>
      );
    case 'wifi':
      return (
        <View>
          {renderTitle(description.networkName)}
          {renderDetails(strings.wifiNetwork)}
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
          {codeStrings.binaryData(description.byteCount)}
        </AppText>
      );
    case 'text':
      return null;
  }
}

const styles = StyleSheet.create({ centeredText: { textAlign: 'center' } });
