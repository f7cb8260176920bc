import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { TitleField } from '@/components/document-form/DocumentInfoFields';
import { useDeferShares } from '@/components/import/useDeferShares';
import { ToggleRow } from '@/components/Row';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { ScrollingContent } from '@/components/ScrollingContent';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/hooks/useRuntime';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import {
  findFailedCheckFormat,
  listTypedCodes,
  parseTypedValue,
} from '@/lib/features/codes/typedValue';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { getFormatName } from '@/lib/i18n/codes';
import { addCodeStrings as strings, commonStrings } from '@/lib/i18n/strings';
import type { AddCodeParameters } from '@/lib/navigation/routes';
import type { CodeFormat } from '@/lib/services/codeDetector';

import { CodePicture } from './CodePicture';
import { FormatList } from './FormatList';
import { useCodeChoices } from './useCodeChoices';
import { useSaveCode } from './useSaveCode';

/** Returns the code in `format`, or the first of `codes` if `format` cannot encode the value. */
function selectCode(
  codes: readonly EncodedCode[],
  format: CodeFormat | null,
): EncodedCode | undefined {
  return codes.find((code) => code.format === format) ?? codes[0];
}

export function AddCodeScreen(): ReactNode {
  const parameters = useLocalSearchParams<AddCodeParameters>();
  const { clock } = useRuntime();
  const isLargeText = useIsLargeText();
  const { runAction, isPending } = useAction();
  const { saveCode, isSaved } = useSaveCode(parameters);
  const [text, setText] = useState('');
  const [keepsSeparators, setKeepsSeparators] = useState(false);
  const [chosenFormat, setChosenFormat] = useState<CodeFormat | null>(null);
  const [saveError, setSaveError] = useState<string>();
  const [defaultTitle] = useState(() => normalizeLine(strings.formatDefaultTitle(clock.getTime())));
  const { control, handleSubmit, formState } = useForm<DocumentInfo>({
    resolver: zodResolver(documentInfoSchema),
    defaultValues: { title: defaultTitle, categoryId: null, notes: '', isFavorite: false },
  });

  const { value, hasSeparators } = parseTypedValue(text, keepsSeparators);
  const choices = useCodeChoices(value);
  const code = selectCode(choices.codes, chosenFormat);
  // Encoding a long value in every format takes 500 ms, so the picture uses the partial results.
  const newerCode = choices.newerCodes.find(
    ({ format }) => !chosenFormat || format === chosenFormat,
  );
  const isTooLong = choices.value !== '' && !code;
  const failedFormat = code?.format === 'upc_e' ? null : findFailedCheckFormat(choices.value);

  const isDirty = (value !== '' || formState.isDirty) && !isSaved;
  useDeferShares(isDirty);
  const leaveGuard = useLeaveGuard(isDirty, { isSaving: isPending });

  async function saveWithTitle({ title }: DocumentInfo): Promise<void> {
    // `choices` is debounced, and can belong to an earlier `value`.
    const codes = choices.value === value ? choices.codes : await listTypedCodes(clock, value);
    const currentCode = selectCode(codes, chosenFormat);
    if (!currentCode) return setSaveError(value ? strings.valueTooLong : strings.valueRequired);
    const isAdded = await saveCode(currentCode, { title, hasDefaultTitle: title === defaultTitle });
    if (!isAdded) setSaveError(strings.duplicate);
  }

  return (
    <ScreenScaffold
      title={strings.title}
      leading="close"
      footer={
        <Button
          label={commonStrings.save}
          icon="check"
          isPending={isPending || isSaved}
          onPress={() => void runAction(handleSubmit(saveWithTitle))}
        />
      }
    >
      <ScrollingContent>
        <CodePicture code={newerCode ?? code} />
        <TextField
          testID="code-value-input"
          label={strings.valueLabel}
          // At a large font scale, the placeholder is wider than the field.
          placeholder={isLargeText ? undefined : strings.valuePlaceholder}
          errorMessage={saveError ?? (isTooLong ? strings.valueTooLong : undefined)}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setSaveError(undefined);
          }}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
        />
        {failedFormat && (
          <AppText variant="secondary" color="textSecondary">
            {strings.formatFailedCheck(getFormatName(failedFormat))}
          </AppText>
        )}
        {hasSeparators && (
          <Card>
            <ToggleRow
              role="switch"
              label={strings.keepSeparators}
              description={strings.keepSeparatorsDescription}
              icon="barcode"
              color="primaryText"
              isChecked={keepsSeparators}
              onChange={setKeepsSeparators}
            />
          </Card>
        )}
        {parameters.documentId === undefined && <TitleField control={control} />}
        {code && (
          <FormatList
            codes={choices.codes}
            selectedFormat={code.format}
            onSelect={setChosenFormat}
          />
        )}
      </ScrollingContent>
      {leaveGuard.isConfirming && (
        <DiscardChangesSheet
          message={strings.discardMessage}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </ScreenScaffold>
  );
}
