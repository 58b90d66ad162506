import type { ReactNode } from 'react';

import { GoalDayRow } from './goal-day-row';
import { ActionRow } from '../../application/actions/action-row';
import { HistoryListCell } from '../../application/components/history-list-cell';
import { LockedHistoryCard } from '../../application/components/locked-history-card';
import { ScreenHeader } from '../../application/components/screen-header';
import { useCurrentTime } from '../../application/current-time';
import { useAccess } from '../../application/queries/entitlement-queries';
import { isDateLocked } from '../../domain/access';
import type { DayEntry } from '../../domain/day-entry';
import type { Action } from '../../domain/goals/goal';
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
  const lockedCount = totalCount - firstLockedIndex;

  return (
    <ListScreen
      header={<ScreenHeader />}
      data={rows}
      keyExtractor={(record) => (isAction(record) ? record.id : record.date)}
      onEndReached={hasLockedActions ? undefined : onEndReached}
      listFooter={
        hasLockedActions && <LockedHistoryCard title={formatCount(lockedCount, 'earlier action')} />
      }
      renderItem={({ item, index }) => (
        <HistoryListCell
          index={index}
          itemCount={rows.length}
          firstLockedIndex={firstLockedIndex}
          lockedTitle={formatCount(lockedCount, 'earlier day')}
        >
          {isAction(item) ? (
            <ActionRow action={item} caption={formatActionDate(item.date, today)} />
          ) : (
            <GoalDayRow entry={item} isLocked={isDateLocked(item.date, access)} />
          )}
        </HistoryListCell>
      )}
    >
      {children}
    </ListScreen>
  );
}
