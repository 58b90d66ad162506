import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedHistoryCard } from '../../../application/components/locked-history-card';
import type { WindowedList } from '../../../domain/reviews/period-summary';
import { Disclosure } from '../../../shared/components/disclosure';
import { formatCount } from '../../../shared/format/number-format';

interface WindowedDisclosureProps<Item> {
  title: string;
  detail: string;
  list: WindowedList<Item>;
  /** The singular noun for the count of locked items. */
  itemNoun: string;
  renderItem: (item: Item) => ReactNode;
}

/** Expands to the readable items, under one card that stands for the locked ones. */
export function WindowedDisclosure<Item>({
  title,
  detail,
  list,
  itemNoun,
  renderItem,
}: WindowedDisclosureProps<Item>) {
  return (
    <Disclosure title={title} detail={detail}>
      <View style={styles.items}>
        {list.lockedCount > 0 && (
          <LockedHistoryCard title={formatCount(list.lockedCount, `earlier ${itemNoun}`)} />
        )}
        {list.readable.map(renderItem)}
      </View>
    </Disclosure>
  );
}

const styles = StyleSheet.create({ items: { gap: spacing.lg, paddingBottom: spacing.xs } });
