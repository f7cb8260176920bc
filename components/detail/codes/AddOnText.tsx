import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { CodeContent } from '@/lib/features/codes/payload';
import { getAddOn } from '@/lib/features/codes/printedDigits';
import { codeCardStrings as strings } from '@/lib/i18n/strings';

interface AddOnTextProps {
  code: CodeContent;
  /** Uses larger, centered text, for the full-screen code. */
  isProminent?: boolean;
}

/** Shows the digits of the EAN or UPC add-on of `code`. Renders nothing if it has none. */
export function AddOnText({ code, isProminent = false }: AddOnTextProps): ReactNode {
  const addOn = getAddOn(code);
  if (addOn === '') return null;
  return (
    <AppText
      variant={isProminent ? 'body' : 'secondary'}
      color="textSecondary"
      style={isProminent && styles.centeredText}
    >
      {strings.formatAddOn(addOn)}
    </AppText>
  );
}

const styles = StyleSheet.create({ centeredText: { textAlign: 'center' } });
