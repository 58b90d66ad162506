import { CompletedActionsDisclosure } from './completed-actions-disclosure';
import { NestedReview } from './nested-review';
import { WindowedDisclosure } from './windowed-disclosure';
import { useCompletedActionCount } from '../../../application/queries/action-queries';
import type { DayEntry } from '../../../domain/day-entry';
import type { PeriodSummary } from '../../../domain/reviews/period-summary';
import { listNextOutcomes } from '../../../domain/reviews/review';
import { BlockQuote } from '../../../shared/components/block-quote';
import { Disclosure } from '../../../shared/components/disclosure';
import { ListCard } from '../../../shared/components/list-card';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { formatCount, formatNumber } from '../../../shared/format/number-format';
import { OutcomeList } from '../outcome-list';

/** One expandable row for each kind of record. A row with nothing to count is left out. */
export function SummaryDetails({ summary }: { summary: PeriodSummary }) {
  const { period, previousCommitments, obstacle, ifThen, avoided, nestedReviews } = summary;
  const plannedOutcomes = previousCommitments ? listNextOutcomes(previousCommitments) : [];
  const actionCount = useCompletedActionCount(period) ?? 0;

  return (
    <ListCard>
      {plannedOutcomes.length > 0 && (
        <Disclosure title="You planned" detail={formatCount(plannedOutcomes.length, 'outcome')}>
          <OutcomeList outcomes={plannedOutcomes} />
        </Disclosure>
      )}
      {nestedReviews.totalCount > 0 && (
        <WindowedDisclosure
          title={period.kind === 'month' ? 'Weekly reviews' : 'Monthly reviews'}
          detail={formatCount(nestedReviews.totalCount, 'review')}
          list={nestedReviews}
          itemNoun="review"
          renderItem={(review) => <NestedReview key={review.id} review={review} />}
        />
      )}
      {actionCount > 0 && <CompletedActionsDisclosure range={period} totalCount={actionCount} />}
      {obstacle.appeared.totalCount > 0 && (
        <WindowedDisclosure
          title="Obstacle appeared"
          detail={formatDayRatio(obstacle.appeared.totalCount, obstacle.answeredCount)}
          list={obstacle.appeared}
          itemNoun="day"
          renderItem={(entry) => renderQuote(entry, entry.obstacle || 'No obstacle named')}
        />
      )}
      {ifThen.answered.totalCount > 0 && (
        <WindowedDisclosure
          title="Rule followed"
          detail={formatDayRatio(ifThen.followedCount, ifThen.answered.totalCount)}
          list={ifThen.answered}
          itemNoun="day"
          renderItem={(entry) =>
            renderQuote(
              entry,
              entry.ifThen || 'No rule set',
              entry.followedRule === 'yes' ? 'Followed' : 'Not followed',
            )
          }
        />
      )}
      {avoided.totalCount > 0 && (
        <WindowedDisclosure
          title="What you avoided"
          detail={formatCount(avoided.totalCount, 'answer')}
          list={avoided}
          itemNoun="answer"
          renderItem={(entry) => renderQuote(entry, entry.avoided ?? '')}
        />
      )}
    </ListCard>
  );
}

function formatDayRatio(dayCount: number, totalCount: number): string {
  return `${formatNumber(dayCount)} of ${formatCount(totalCount, 'day')}`;
}

function renderQuote({ date }: DayEntry, text: string, answerLabel?: string) {
  const label = joinLabels(formatDate(date, 'weekdayDayMonthShort'), answerLabel);
  return <BlockQuote key={date} label={label} text={text} />;
}
