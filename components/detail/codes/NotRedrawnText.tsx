import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { codeCardStrings as strings } from '@/lib/i18n/strings';

interface NotRedrawnTextProps {
  code: DetectedCode;
  style?: StyleProp<TextStyle>;
}

/** Explains that the image of `code` is cropped from its page. Renders nothing if it is redrawn. */
export function NotRedrawnText({ code, style }: NotRedrawnTextProps): ReactNode {
  if (useModuleMatrix(code) !== null) return null;
  return (
    <AppText variant="secondary" color="textSecondary" style={style}>
      {strings.notRedrawn}
    </AppText>
  );
}
