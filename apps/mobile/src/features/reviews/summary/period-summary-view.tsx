import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { DayList } from './day-list';
import { StatusLegend } from './status-legend';
import { SummaryDetails } from './summary-details';
import { ValueCounts } from './value-counts';
import { YearGrid } from './year-grid';
import { LockedHistoryCard } from '../../../application/components/locked-history-card';
import { useOpenDay } from '../../../application/use-open-day';
import type { PeriodSummary } from '../../../domain/reviews/period-summary';
import { BlockQuote } from '../../../shared/components/block-quote';
import { Card } from '../../../shared/components/card';
import { MonthCalendar } from '../../../shared/components/month-calendar';
import { formatCount } from '../../../shared/format/number-format';
import { WeekChart } from '../week-chart';

interface SummaryProps {
  summary: PeriodSummary;
}

export function PeriodSummaryView({ summary }: SummaryProps) {
  return (
    <View style={styles.summary}>
      {summary.period.kind === 'week' ? (
        <WeekSummary summary={summary} />
      ) : (
        <MonthOrYearSummary summary={summary} />
      )}
      <SummaryDetails summary={summary} />
    </View>
  );
}

function WeekSummary({ summary }: SummaryProps) {
  const { statuses, entries, valueCounts } = summary;
  return (
    <>
      {/* A locked day has no row, so the chart shows its status. */}
      {entries.lockedCount > 0 && (
        <Card>
          <WeekChart statuses={statuses} />
        </Card>
      )}
      <LockedDaysCard summary={summary} />
      <DayList summary={summary} />
      <StatusLegend statuses={statuses} />
      <ValueCounts counts={valueCounts} />
    </>
  );
}

function MonthOrYearSummary({ summary }: SummaryProps) {
  const openDay = useOpenDay();
  const { period, statuses, valueCounts } = summary;
  const { strategy, drop } = summary.previousCommitments ?? {};
  return (
    <>
      {period.kind === 'month' ? (
        <MonthCalendar month={period} statuses={statuses} onSelectDate={openDay} />
      ) : (
        <YearGrid statuses={statuses} />
      )}
      <StatusLegend statuses={statuses} />
      <ValueCounts counts={valueCounts} />
      {!!strategy && <BlockQuote label={`Your strategy for this ${period.kind}`} text={strategy} />}
      {!!drop && <BlockQuote label="You chose to drop" text={drop} />}
      <LockedDaysCard summary={summary} />
      <DayList summary={summary} />
    </>
  );
}

function LockedDaysCard({ summary }: SummaryProps) {
  const { lockedCount } = summary.entries;
  return lockedCount > 0 && <LockedHistoryCard title={formatCount(lockedCount, 'earlier day')} />;
}

const styles = StyleSheet.create({ summary: { gap: spacing.lg } });
