import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { LockedHistoryCard } from '../../../application/components/locked-history-card';
import {
  useCompletedActionCount,
  useCompletedActions,
} from '../../../application/queries/action-queries';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { isDateLocked } from '../../../domain/access';
import type { DateRange } from '../../../domain/dates/local-date';
import { BlockQuote } from '../../../shared/components/block-quote';
import { Disclosure } from '../../../shared/components/disclosure';
import { TextButton } from '../../../shared/components/text-button';
import { formatDate } from '../../../shared/format/date-format';
import { formatCount } from '../../../shared/format/number-format';

interface CompletedActionsProps {
  range: DateRange;
  /** The result of `useCompletedActionCount(range)`, with which the caller omits an empty row. */
  totalCount: number;
}

/** A row of a `ListCard`. It reads no text until it is expanded, and then one page at a time. */
export function CompletedActionsDisclosure(props: CompletedActionsProps) {
  return (
    <Disclosure title="Actions ticked" detail={formatCount(props.totalCount, 'action')}>
      <CompletedActionList {...props} />
    </Disclosure>
  );
}

function CompletedActionList({ range, totalCount }: CompletedActionsProps) {
  const access = useAccess();
  const readableRange = {
    start: isDateLocked(range.start, access) ? access.historyStart : range.start,
    end: range.end,
  };
  const readableCount = useCompletedActionCount(readableRange);
  const { items: actions, loadNextPage } = useCompletedActions(readableRange);
  if (!actions || readableCount === undefined) return null;

  const lockedCount = totalCount - readableCount;
  const dates = [...new Set(actions.map((action) => action.date))];
  return (
    <View style={styles.items}>
      {lockedCount > 0 && <LockedHistoryCard title={formatCount(lockedCount, 'earlier action')} />}
      {dates.map((date) => (
        <BlockQuote
          key={date}
          label={formatDate(date, 'weekdayDayMonthShort')}
          text={actions
            .filter((action) => action.date === date)
            .map((action) => action.text)
            .join('\n')}
        />
      ))}
      {actions.length < readableCount && (
        <TextButton label="Show more actions" align="start" onPress={loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ items: { gap: spacing.lg, paddingBottom: spacing.xs } });
