import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import { useRuntime } from '@/hooks/useRuntime';
import { documentDetailsStrings as strings } from '@/lib/i18n/strings';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP'];

interface CurrencyFieldProps {
  /** An ISO 4217 code, or null for no currency. */
  value: string | null;
  errorMessage?: string;
  onChange: (value: string | null) => void;
}

export function CurrencyField({ value, errorMessage, onChange }: CurrencyFieldProps): ReactNode {
  const { locale } = useRuntime();
  const [currencies] = useState(() =>
    [...new Set([value, locale.getCurrencyCode(), ...COMMON_CURRENCIES])].filter(
      (currency) => currency !== null,
    ),
  );
  const [isOtherSelected, setIsOtherSelected] = useState(false);
  // A symbol in the amount can select a currency that has no chip.
  const isCodeShown = value !== null && (isOtherSelected || !currencies.includes(value));

  function selectCurrency(currency: string | null): void {
    setIsOtherSelected(currency === '');
    onChange(currency);
  }

  return (
    <View>
      <SectionHeader label={strings.currency} />
      <View role="radiogroup" aria-label={strings.currency} style={styles.chips}>
        {[...currencies, null].map((currency) => (
          <Chip
            key={currency ?? strings.noCurrency}
            label={currency ?? strings.noCurrency}
            isSelected={!isCodeShown && currency === value}
            onPress={() => selectCurrency(currency)}
          />
        ))}
        <Chip
          label={strings.otherCurrency}
          isSelected={isCodeShown}
          onPress={() => selectCurrency('')}
        />
      </View>
      {isCodeShown && (
        <TextField
          label={strings.currencyCode}
          errorMessage={errorMessage}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsOtherSelected(true)}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={isOtherSelected}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
