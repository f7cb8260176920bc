import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineAlert } from '@/components/InlineAlert';
import { ToggleRow } from '@/components/Row';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import { isTooDenseForWatch } from '@/lib/features/watch/codeLayout';
import type { SelectionChanges } from '@/lib/features/watch/selection';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { getCodeLabel, getFormatName } from '@/lib/i18n/codes';
import { watchStrings } from '@/lib/i18n/watch';

interface CodeRowProps {
  code: DetectedCode;
  options: SyncOptions;
  selection: WatchSelection;
  onChange: (changes: SelectionChanges) => void;
}

/** The checkbox of a code. If the code cannot be redrawn, it is the checkbox of the code's page. */
export function CodeRow({ code, options, selection, onChange }: CodeRowProps): ReactNode {
  const moduleMatrix = useModuleMatrix(code);
  const formatName = getFormatName(code.format);
  const pageNumber = options.pages.findIndex((page) => page.id === code.pageId) + 1;

  if (moduleMatrix === null) {
    const otherPageIds = selection.pageIds.filter((id) => id !== code.pageId);
    return (
      <ToggleRow
        role="checkbox"
        label={watchStrings.sendPageInstead(pageNumber)}
        description={watchStrings.codeNotRedrawable(formatName)}
        icon="file-image-outline"
        color="warning"
        isChecked={selection.pageIds.includes(code.pageId)}
        onChange={(isChecked) =>
          onChange({ pageIds: isChecked ? [...otherPageIds, code.pageId] : otherPageIds })
        }
      />
    );
  }

  return (
    <>
      <ToggleRow
        role="checkbox"
        label={watchStrings.codeName(formatName, pageNumber)}
        description={getCodeLabel(code, options.libraryDocument.createdAt)}
        icon={isLinearFormat(code.format) ? 'barcode' : 'qrcode'}
        color="violet"
        isChecked={selection.codeIds.includes(code.id)}
        onChange={(isChecked) => onChange({ codeChoices: { [code.id]: isChecked } })}
      />
      {moduleMatrix && isTooDenseForWatch({ format: code.format, moduleMatrix }) && (
        <View style={styles.alert}>
          <InlineAlert
            tone="warning"
            title={watchStrings.codeTooDense}
            message={watchStrings.codeTooDenseAdvice}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ alert: { paddingHorizontal: 12, paddingBottom: 12 } });
