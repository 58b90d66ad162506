import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedHistoryCard } from './locked-history-card';
import { ListCardCell } from '../../shared/components/list-card-cell';

interface HistoryListCellProps {
  index: number;
  itemCount: number;
  /** -1 when no item is locked. */
  firstLockedIndex: number;
  lockedTitle: string;
  children: ReactNode;
}

/** A cell of a newest-first list, which a `LockedHistoryCard` splits at the history window. */
export function HistoryListCell({
  index,
  itemCount,
  firstLockedIndex,
  lockedTitle,
  children,
}: HistoryListCellProps) {
  return (
    <>
      {index === firstLockedIndex && (
        <View style={styles.lockedCard}>
          <LockedHistoryCard title={lockedTitle} />
        </View>
      )}
      <ListCardCell
        isFirst={index === 0 || index === firstLockedIndex}
        isLast={index === itemCount - 1 || index === firstLockedIndex - 1}
      >
        {children}
      </ListCardCell>
    </>
  );
}

const styles = StyleSheet.create({ lockedCard: { marginVertical: spacing.md } });
