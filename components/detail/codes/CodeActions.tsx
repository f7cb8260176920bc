import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemoveCodeButton } from '@/components/add-code/RemoveCodeButton';
import { Button } from '@/components/Button';
import { useContentActions } from '@/components/detail/useContentActions';
import type { CodeDescription } from '@/lib/features/codes/describeCode';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { codeCardStrings as strings, detailStrings } from '@/lib/i18n/strings';

interface CodeActionsProps {
  code: DetectedCode;
  description: CodeDescription;
  /** Makes Show the primary button, even if `description.kind` is `link`. */
  isPass: boolean;
  onShow: () => void;
}

export function CodeActions({ code, description, isPass, onShow }: CodeActionsProps): ReactNode {
  const { copyText, openLink } = useContentActions();
  const password = description.kind === 'wifi' ? description.password : null;

  return (
    <View style={styles.actions}>
      {description.kind === 'link' && (
        <CodeButton
          label={strings.open}
          icon="open-in-new"
          variant={isPass ? 'outlined' : 'primary'}
          onPress={() => openLink(code.value)}
        />
      )}
      <CodeButton
        label={strings.show}
        icon="fullscreen"
        variant={isPass ? 'primary' : 'tinted'}
        onPress={onShow}
      />
      {description.kind !== 'binary' && (
        <CodeButton
          label={detailStrings.copy}
          icon="content-copy"
          variant="outlined"
          onPress={() => copyText(code.value)}
        />
      )}
      {password !== null && (
        <CodeButton
          label={strings.copyPassword}
          icon="key-outline"
          variant="outlined"
          onPress={() => copyText(password)}
        />
      )}
      <RemoveCodeButton code={code} />
    </View>
  );
}

function CodeButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button isCompact style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
