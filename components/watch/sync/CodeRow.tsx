import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineAlert } from '@/components/InlineAlert';
import { ToggleRow } from '@/components/Row';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { isLinearFormat } from '@/lib/features/codes/moduleMatrix';
import { isTooDenseForWatch } from '@/lib/features/watch/codeLayout';
import { getCodeLabel, getFormatName } from '@/lib/i18n/codes';
import { watchStrings } from '@/lib/i18n/strings';
import { formatPassHolder, formatPassSubject } from '@/lib/i18n/watchCodes';

import type { SelectionProps } from './selectionProps';

interface CodeRowProps extends SelectionProps {
  code: DetectedCode;
}

/** The checkbox of `code` in `selection`, or of its page if `code` has no module matrix. */
export function CodeRow({ code, options, selection, onChange }: CodeRowProps): ReactNode {
  const moduleMatrix = useModuleMatrix(code);
  const formatName = getFormatName(code.format);
  const pageNumber = options.pages.findIndex((page) => page.id === code.pageId) + 1;

  if (moduleMatrix === null) {
    const otherPageIds = selection.pageIds.filter((id) => id !== code.pageId);
    return (
      <ToggleRow
        role="checkbox"
        label={watchStrings.formatSendPageInstead(pageNumber)}
        description={watchStrings.formatCodeNotRedrawable(formatName)}
        icon="file-image-outline"
        color="warning"
        isChecked={selection.pageIds.includes(code.pageId)}
        onChange={(isChecked) =>
          onChange({ pageIds: isChecked ? [...otherPageIds, code.pageId] : otherPageIds })
        }
      />
    );
  }

  const codeName = watchStrings.formatCodeName(formatName, pageNumber);
  const codeIcon = isLinearFormat(code.format) ? 'barcode' : 'qrcode';
  const pass = options.passesByCodeId[code.id]?.[0];
  return (
    <>
      <ToggleRow
        role="checkbox"
        label={pass ? formatPassHolder(pass) : codeName}
        description={pass ? formatPassSubject(pass) || codeName : getCodeLabel(code)}
        icon={pass?.route?.transitType === 'air' ? 'airplane' : codeIcon}
        color={pass ? 'primaryText' : 'violet'}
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
