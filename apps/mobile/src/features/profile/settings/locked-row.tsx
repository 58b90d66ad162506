import { router } from 'expo-router';

import { getPaywallPath } from '../../../application/navigation';
import { ListRow, type ListRowProps } from '../../../shared/components/list-row';
import { PlusBadge } from '../../../shared/components/plus-badge';
import { joinLabels } from '../../../shared/format/label-format';

interface LockedRowProps extends Pick<ListRowProps, 'icon' | 'title'> {
  /** The screen that a purchase continues to. */
  nextPath?: string;
}

/** A setting that needs Plus. It opens the paywall. */
export function LockedRow({ icon, title, nextPath }: LockedRowProps) {
  return (
    <ListRow
      icon={icon}
      title={title}
      aria-label={joinLabels(title, 'Needs Plus')}
      badge={<PlusBadge />}
      onPress={() => router.navigate(getPaywallPath(nextPath))}
    />
  );
}
