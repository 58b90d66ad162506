import type { ComponentProps } from 'react';

import { Notice } from '../../shared/components/notice';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import type { BillingStatus } from '../use-billing-actions';

type ReportedStatus = Exclude<BillingStatus, 'idle'>;

const NOTICES: Record<ReportedStatus, ComponentProps<typeof Notice>> = {
  purchasing: { icon: 'clock', message: 'Waiting for the store…' },
  purchased: { icon: 'check', message: 'Purchase complete' },
  purchasePending: {
    icon: 'clock',
    message: 'Waiting for approval or payment. Your plan starts when the store confirms it.',
  },
  purchaseUnconfirmed: {
    icon: 'clock',
    message: 'The store took your purchase but has not confirmed it. Tap Restore to check again.',
  },
  purchaseFailed: { variant: 'error', message: 'Purchase failed — try again' },
  alreadyOwned: { icon: 'check', message: 'You already own Plus. You were not charged again.' },
  alreadyOwnedInactive: {
    message: 'Your store account already has a plan. Tap Restore, or check the plan in the store.',
  },
  restoring: { icon: 'clock', message: 'Looking for your purchases…' },
  restored: { icon: 'check', message: 'Purchase restored' },
  restoreEmpty: { message: 'No purchases found' },
  restoreFailed: {
    variant: 'error',
    message: "Couldn't restore — check your connection and store account",
  },
  managing: { icon: 'clock', message: 'Opening the store…' },
  manageFailed: { variant: 'error', message: "Couldn't open the store — try again" },
};

export function BillingStatusNotice({ status }: { status: ReportedStatus }) {
  const notice = NOTICES[status];
  // `Notice` announces errors itself.
  useAnnouncement(notice.variant === 'error' ? undefined : notice.message);
  return <Notice {...notice} />;
}
