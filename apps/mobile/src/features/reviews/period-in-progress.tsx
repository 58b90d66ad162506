import { PeriodTitle } from './period-title';
import { ReviewHeader } from './review-header';
import { PeriodSummaryView } from './summary/period-summary-view';
import type { PeriodSummary } from '../../domain/reviews/period-summary';
import { Notice } from '../../shared/components/notice';
import { Screen } from '../../shared/components/screen';
import { formatDate } from '../../shared/format/date-format';

export function PeriodInProgress({ summary }: { summary: PeriodSummary }) {
  const { period } = summary;
  const openingDate = formatDate(period.end, 'weekdayDayMonth');
  return (
    <Screen header={<ReviewHeader period={period} />}>
      <PeriodTitle summary={summary} />
      <Notice
        icon="clock"
        message={`This ${period.kind} is in progress. Its review opens on ${openingDate}.`}
      />
      <PeriodSummaryView summary={summary} />
    </Screen>
  );
}
