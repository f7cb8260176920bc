import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import { parseWebUrl } from '@/lib/features/links/parseWebUrl';
import { detailStrings } from '@/lib/i18n/strings';

interface ContentActions {
  copyText: (text: string) => void;
  /** Opens `value` if it is an http(s) URL. Otherwise shows an error toast with a Copy action. */
  openLink: (value: string) => void;
}

export function useContentActions(): ContentActions {
  const { clipboard, haptics, linkOpener } = useRuntime();
  const showToast = useShowToast();
  const { runAction } = useAction();

  function copyText(text: string): void {
    void runAction(async () => {
      await clipboard.copyText(text);
      haptics.play('selection');
      showToast({ message: detailStrings.copied });
    });
  }

  function openLink(value: string): void {
    const url = parseWebUrl(value);
    if (url) return void runAction(() => linkOpener.openUrl(url));
    showToast({
      message: detailStrings.unsupportedLink,
      tone: 'error',
      action: { label: detailStrings.copy, onPress: () => copyText(value) },
    });
  }

  return { copyText, openLink };
}
