import { DayRow } from './day-row';
import {
  groupByMonth,
  type PeriodSummary,
  type SummaryDay,
} from '../../../domain/reviews/period-summary';
import { Disclosure } from '../../../shared/components/disclosure';
import { ListCard } from '../../../shared/components/list-card';
import { formatDate } from '../../../shared/format/date-format';
import { formatCount } from '../../../shared/format/number-format';

/** A week lists its days. A longer period collapses them by month, up to the current one. */
export function DayList({ summary: { period, days } }: { summary: PeriodSummary }) {
  if (period.kind === 'week') return <ListCard>{days.map(renderDayRow)}</ListCard>;

  const months = groupByMonth(days).filter(({ items }) =>
    items.some((day) => day.status !== 'future'),
  );
  return (
    <ListCard>
      {months.map(({ monthStart, items }) => (
        <Disclosure
          key={monthStart}
          title={period.kind === 'month' ? 'Day by day' : formatDate(monthStart, 'month')}
          titleVariant="prose"
          detail={formatCount(items.filter((day) => day.outcome !== null).length, 'day')}
        >
          {items.map(renderDayRow)}
        </Disclosure>
      ))}
    </ListCard>
  );
}

function renderDayRow(day: SummaryDay) {
  return <DayRow key={day.date} day={day} />;
}
