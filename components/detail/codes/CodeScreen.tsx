import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeImage } from '@/components/codes/CodeImage';
import { Stepper } from '@/components/detail/Stepper';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailedState } from '@/components/LoadFailedState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useGoBack } from '@/hooks/useGoBack';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import { usePalette } from '@/hooks/usePalette';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import { codeCardStrings as strings } from '@/lib/i18n/codeCards';
import { getFormatName } from '@/lib/i18n/codes';
import { commonStrings } from '@/lib/i18n/common';
import { useGetDocumentQuery, useListCodesQuery } from '@/lib/store/documentsApi';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';

import { AddOnText } from './AddOnText';
import { CodeSummary } from './CodeSummary';
import { useMaximumBrightness } from './useMaximumBrightness';

const WIDE_FORMAT_ASPECT_RATIO = 1.6;

export function CodeScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const { documentId, codeId } = useLocalSearchParams<{ documentId: string; codeId: string }>();
  const documentQuery = useGetDocumentQuery(documentId);
  const codesQuery = useListCodesQuery(documentId);
  const { currentData: document } = documentQuery;
  const { currentData: codes } = codesQuery;
  const codeIndex = codes?.findIndex(({ id }) => id === codeId) ?? -1;
  // A document in Recently Deleted keeps its codes.
  const code = document ? codes?.[codeIndex] : undefined;

  function renderContent(): ReactNode {
    const failedQuery = [documentQuery, codesQuery].find((query) => query.isError);
    if (failedQuery) return <LoadFailedState onRetry={failedQuery.refetch} />;
    if (!codes || document === undefined) return <LoadingState />;
    if (code && document) return <FullScreenCode code={code} referenceTime={document.createdAt} />;
    return (
      <EmptyState
        icon="qrcode-remove"
        title={strings.notFoundTitle}
        message={strings.notFoundMessage}
      >
        <Button label={commonStrings.back} onPress={goBack} />
      </EmptyState>
    );
  }

  const stepper = code && codes && codes.length > 1 && (
    <Stepper
      index={codeIndex}
      count={codes.length}
      previousLabel={strings.previousCode}
      nextLabel={strings.nextCode}
      onChange={(index) => router.setParams({ codeId: codes[index]?.id })}
    >
      <AppText variant="controlStrong">{strings.position(codeIndex + 1, codes.length)}</AppText>
    </Stepper>
  );

  return (
    <ScreenScaffold
      title={document?.title ?? strings.title}
      subtitle={code && strings.scanHint(getFormatName(code.format))}
      leading="close"
      footer={stepper}
    >
      {renderContent()}
    </ScreenScaffold>
  );
}

interface FullScreenCodeProps {
  code: DetectedCode;
  referenceTime: number;
}

function FullScreenCode({ code, referenceTime }: FullScreenCodeProps): ReactNode {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const matrix = useModuleMatrix(code);
  const description = describeCode(code, referenceTime);
  const isWide = isLinearFormat(code.format) || code.format === 'pdf417';
  const imageWidth = width - GUTTER;
  const imageHeight = Math.min(height / 2, imageWidth / (isWide ? WIDE_FORMAT_ASPECT_RATIO : 1));
  useMaximumBrightness();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CodeImage
        code={code}
        style={[
          styles.image,
          { width: imageWidth, height: imageHeight, borderColor: palette.border },
        ]}
      />
      <CodeSummary description={description} isProminent />
      {description.kind === 'text' && (
        <AppText variant="header" numberOfLines={3} style={styles.text}>
          {code.value}
        </AppText>
      )}
      <AddOnText code={code} isProminent />
      {matrix === null && (
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {strings.notRedrawn}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: GUTTER },
  image: {
    alignSelf: 'center',
    marginBottom: 8,
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  text: { textAlign: 'center' },
});
