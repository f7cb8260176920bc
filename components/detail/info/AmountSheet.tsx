import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useCloseGuard } from '@/components/useCloseGuard';
import { useRuntime } from '@/hooks/useRuntime';
import {
  amountFormSchema,
  getInitialValues,
  getTypedCurrency,
  type AmountFormValues,
} from '@/lib/features/amountForm/amountForm';
import type { Money } from '@/lib/foundation/values/money';
import { commonStrings, documentDetailsStrings as strings } from '@/lib/i18n/strings';
import { formatMoney } from '@/lib/i18n/values';

import { CurrencyField } from './CurrencyField';
import { DetailSheetButtons, type DetailSheetProps } from './DetailSheetButtons';
import { useSheetSubmit } from './useSheetSubmit';

// The decimal pad of iOS has no minus sign, which a refund needs.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function AmountSheet(props: DetailSheetProps<Money>): ReactNode {
  const { value, onSave, onClose } = props;
  const { locale } = useRuntime();
  const [initialValues] = useState(() => getInitialValues(value, locale.getCurrencyCode()));
  const form = useForm({ resolver: zodResolver(amountFormSchema), defaultValues: initialValues });
  const { submitChange, isPending } = useSheetSubmit(onClose);

  function hasChanges(): boolean {
    const { text, currency } = form.getValues();
    return text.trim() !== initialValues.text || currency !== initialValues.currency;
  }

  const { requestClose, discardSheet } = useCloseGuard({
    discardMessage: strings.discardAmountMessage,
    hasChanges,
    onClose,
  });

  // Saving an unchanged amount would mark it as manual.
  const saveAmount = form.handleSubmit((amount) =>
    hasChanges() ? submitChange(() => onSave(amount)) : onClose(),
  );

  return (
    <>
      <Sheet title={strings.sheetTitles.amount} onClose={requestClose}>
        <AmountFields form={form} onSubmit={() => void saveAmount()} />
        <Button
          label={commonStrings.save}
          icon="check"
          isPending={isPending}
          waitsForSheet
          onPress={() => void saveAmount()}
        />
        <DetailSheetButtons
          {...props}
          name="amount"
          submitChange={submitChange}
          onClose={requestClose}
        />
      </Sheet>
      {discardSheet}
    </>
  );
}

interface AmountFieldsProps {
  form: UseFormReturn<AmountFormValues, unknown, Money>;
  onSubmit: () => void;
}

function AmountFields({ form: { control }, onSubmit }: AmountFieldsProps): ReactNode {
  const { locale } = useRuntime();
  const text = useController({ control, name: 'text' });
  const currency = useController({ control, name: 'currency' });
  const { data: amount } = amountFormSchema.safeParse({
    text: text.field.value,
    currency: currency.field.value,
  });

  function changeText(newText: string): void {
    text.field.onChange(newText);
    currency.field.onChange(
      getTypedCurrency(newText, currency.field.value, locale.getRegionCode()),
    );
  }

  return (
    <>
      <TextField
        label={strings.total}
        // Shows the parsed amount.
        counter={amount && formatMoney(amount)}
        errorMessage={text.fieldState.error?.message}
        value={text.field.value}
        onChangeText={changeText}
        onSubmitEditing={onSubmit}
        keyboardType={KEYBOARD_TYPE}
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus={!text.fieldState.isDirty}
        autoFocus
      />
      <CurrencyField
        value={currency.field.value}
        errorMessage={currency.fieldState.error?.message}
        onChange={currency.field.onChange}
      />
    </>
  );
}
