import { useRouter } from 'expo-router';
import { useContext, type ReactNode } from 'react';

import { AppLogo } from '@/components/AppLogo';
import { IconButton } from '@/components/IconButton';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { updateSettings } from '@/lib/features/settings/settings';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { routes } from '@/lib/navigation/routes';

export interface SelectionHeader {
  title: string;
  subtitle?: string;
  actions: ReactNode;
  onClose: () => void;
}

interface LibraryScaffoldProps {
  /** Replaces the app's header during multi-select. */
  selectionHeader?: SelectionHeader;
  footer?: ReactNode;
  children: ReactNode;
}

export function LibraryScaffold({ selectionHeader, ...props }: LibraryScaffoldProps): ReactNode {
  if (selectionHeader) {
    const { onClose, ...headerProps } = selectionHeader;
    return <ScreenScaffold leading="close" onLeadingPress={onClose} {...headerProps} {...props} />;
  }
  return (
    <ScreenScaffold
      title={commonStrings.appName}
      titleIcon={<AppLogo size={28} />}
      leading="menu"
      actions={<HeaderActions />}
      {...props}
    />
  );
}

function HeaderActions(): ReactNode {
  const router = useRouter();
  const runtime = useRuntime();
  const { runAction } = useAction();
  const isDark = useContext(ColorSchemeContext) === 'dark';

  return (
    <>
      <IconButton
        label={commonStrings.watchItems}
        icon="watch"
        onPress={() => router.navigate(routes.watchItems)}
      />
      <IconButton
        label={isDark ? libraryStrings.useLightTheme : libraryStrings.useDarkTheme}
        icon={isDark ? 'weather-sunny' : 'weather-night'}
        onPress={() =>
          void runAction(() => updateSettings(runtime, { appearance: isDark ? 'light' : 'dark' }))
        }
      />
    </>
  );
}
