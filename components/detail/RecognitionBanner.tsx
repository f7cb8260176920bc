import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InlineAlert } from '@/components/InlineAlert';
import { ProgressBar } from '@/components/ProgressBar';
import { useAction } from '@/hooks/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { isOutstanding, retryRecognition } from '@/lib/features/recognition/recognitionStatus';
import type { RecognitionStep } from '@/lib/features/recognition/recognitionSteps';
import { commonStrings, detailStrings as strings } from '@/lib/i18n/strings';
import { useGetRecognitionSummaryQuery } from '@/lib/store/documentsApi';

interface RecognitionBannerProps {
  documentId: string;
  step: RecognitionStep;
}

/** Shows the progress of `step`, or its failure with Retry. Renders nothing once it is `done`. */
export function RecognitionBanner({ documentId, step }: RecognitionBannerProps): ReactNode {
  const runtime = useRuntime();
  const { runAction, isPending } = useAction();
  const { currentData: summary } = useGetRecognitionSummaryQuery(documentId);
  const status = summary?.[`${step}Status`];
  const isRunning = isOutstanding(status);
  const wasRunningRef = useRef(false);

  useAnnouncement(isRunning ? strings[step].running : null);
  useEffect(() => {
    if (wasRunningRef.current && status === 'done') {
      AccessibilityInfo.announceForAccessibility(strings[step].done);
    }
    wasRunningRef.current = isRunning;
  }, [isRunning, status, step]);

  if (!summary || status === 'done') return null;

  if (status === 'failed') {
    return (
      <View style={styles.banner}>
        <InlineAlert
          tone="error"
          title={strings[step].failed}
          message={strings.formatFailedPages(summary[`${step}FailedPageCount`])}
          trailing={
            <Button
              label={commonStrings.retry}
              icon="refresh"
              variant="plain"
              isCompact
              isPending={isPending}
              onPress={() => runAction(() => retryRecognition(runtime, documentId))}
            />
          }
        />
      </View>
    );
  }

  const finishedPageCount = summary[`${step}FinishedPageCount`];
  return (
    <Card style={[styles.banner, styles.progress]}>
      <View style={styles.labels}>
        <AppText variant="controlStrong">{strings[step].running}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {strings.formatProgress(finishedPageCount, summary.pageCount)}
        </AppText>
      </View>
      <ProgressBar label={strings[step].running} fraction={finishedPageCount / summary.pageCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 8 },
  progress: { gap: 8, padding: 12 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
