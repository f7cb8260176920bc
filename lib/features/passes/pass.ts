import type { WalletPass } from '@/lib/features/pages/walletPass';

/** What a pass card shows. It comes from a Wallet file, or from a code and the labels on its page. */
export interface Pass extends Omit<WalletPass, 'organization'> {
  isFromWallet: boolean;
}

export type PassField = Pass['otherFields'][number];
export type PassRoute = NonNullable<Pass['route']>;

export function createPass(fields: Pick<Pass, 'style' | 'title'> & Partial<Pass>): Pass {
  return {
    heading: null,
    route: null,
    date: null,
    time: null,
    passenger: null,
    gate: null,
    seat: null,
    otherFields: [],
    colors: null,
    expiryDate: null,
    isVoided: false,
    isFromWallet: false,
    ...fields,
  };
}
