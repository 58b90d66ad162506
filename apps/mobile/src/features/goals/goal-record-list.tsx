import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GoalDayRow } from './goal-day-row';
import { ActionRow } from '../../application/actions/action-row';
import { LockedHistoryCard } from '../../application/components/locked-history-card';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isDateLocked } from '../../domain/access';
import type { DayEntry } from '../../domain/day-entry';
import type { Action } from '../../domain/goal';
import { ListCardCell } from '../../shared/components/list-card-cell';
import { ListScreen } from '../../shared/components/list-screen';
import { formatActionDate } from '../../shared/format/action-date-format';
import { formatCount } from '../../shared/format/number-format';

type GoalRecord = DayEntry | Action;

function isAction(record: GoalRecord): record is Action {
  return 'done' in record;
}

interface GoalRecordListProps {
  /** The loaded pages of one section, newest first. */
  records: GoalRecord[];
  totalCount: number;
  onEndReached: () => void;
  /** Scrolls with the list, above its first record. */
  children: ReactNode;
}

/** A locked day keeps its row for the date and status. Locked actions are only counted. */
export function GoalRecordList({
  records,
  totalCount,
  onEndReached,
  children,
}: GoalRecordListProps) {
  const { today } = useCurrentTime();
  const access = useAccess();
  const firstLockedIndex = records.findIndex(({ date }) => isDateLocked(date, access));
  const hasLockedActions = firstLockedIndex !== -1 && records.some(isAction);
  const rows = hasLockedActions ? records.slice(0, firstLockedIndex) : records;

  function renderLockedCard(noun: string) {
    return <LockedHistoryCard title={formatCount(totalCount - firstLockedIndex, noun)} />;
  }

  return (
    <ListScreen
      header={<ScreenHeader />}
      data={rows}
      keyExtractor={(record) => (isAction(record) ? record.id : record.date)}
      onEndReached={hasLockedActions ? undefined : onEndReached}
      listFooter={hasLockedActions && renderLockedCard('earlier action')}
      renderItem={({ item, index }) => (
        <>
          {index === firstLockedIndex && (
            <View style={styles.lockedCard}>{renderLockedCard('earlier day')}</View>
          )}
          <ListCardCell
            isFirst={index === 0 || index === firstLockedIndex}
            isLast={index === rows.length - 1 || index === firstLockedIndex - 1}
          >
            {isAction(item) ? (
              <ActionRow action={item} caption={formatActionDate(item.date, today)} />
            ) : (
              <GoalDayRow entry={item} isLocked={isDateLocked(item.date, access)} />
            )}
          </ListCardCell>
        </>
      )}
    >
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ lockedCard: { marginVertical: spacing.md } });
