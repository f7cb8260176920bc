import { useLayoutEffect } from 'react';

import { TapShieldContext } from '@/context/TapShieldContext';

import { useRequiredContext } from './useRequiredContext';

/**
 * Blocks the second tap of a double tap if the first one changes `layoutKey`, a value whose change
 * can put a different control at the tapped position.
 */
export function useBlockSecondTap(layoutKey: unknown): void {
  const blockSecondTap = useRequiredContext(TapShieldContext, 'TapShieldContext');
  useLayoutEffect(() => blockSecondTap(), [blockSecondTap, layoutKey]);
}
