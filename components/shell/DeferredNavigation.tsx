import { usePathname, useRouter, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useShowToast } from '@/hooks/useShowToast';
import { useAppSelector } from '@/hooks/useStore';
import { isDraftPathname } from '@/lib/navigation/draftRoutes';

interface DeferredNavigationProps {
  href: Href;
  /** Shown in a toast if the navigation is deferred. */
  waitingMessage: string;
  onNavigate?: () => void;
}

/** Opens `href` once, as soon as no draft screen, sheet or unsaved form is open. */
export function DeferredNavigation({
  href,
  waitingMessage,
  onNavigate,
}: DeferredNavigationProps): null {
  const router = useRouter();
  const showToast = useShowToast();
  const isOnDraftScreen = isDraftPathname(usePathname());
  const isDeferred = useAppSelector((state) => state.draft.shareDeferralCount > 0);
  const isBusy = isOnDraftScreen || isDeferred;
  const hasNavigatedRef = useRef(false);
  const openRoute = useEffectEvent(() => {
    router.push(href);
    onNavigate?.();
  });

  useEffect(() => {
    if (hasNavigatedRef.current) return;
    if (isBusy) return showToast({ message: waitingMessage, tone: 'info' });
    hasNavigatedRef.current = true;
    openRoute();
  }, [isBusy, showToast, waitingMessage]);

  return null;
}
