import { Fragment } from 'react';

import { PeriodRow } from './period-row';
import { usePendingOverviews } from './review-list-queries';
import { useCurrentTime } from '../../../application/current-time';
import { getReviewPath } from '../../../application/navigation';
import { isSamePeriod, type ReviewSchedule } from '../../../domain/reviews/review-schedule';
import { Disclosure } from '../../../shared/components/disclosure';
import { Divider } from '../../../shared/components/divider';
import { ListCard } from '../../../shared/components/list-card';
import { Section } from '../../../shared/components/section';
import { Text } from '../../../shared/components/text';
import { TextButton } from '../../../shared/components/text-button';

export function PendingSection({ schedule }: { schedule: ReviewSchedule }) {
  if (schedule.pending.length === 0 && !schedule.hasEarlierEntries) return null;
  return (
    <Section title="Pending">
      <ListCard>
        {schedule.pending.map((overview) => (
          <PeriodRow key={getReviewPath(overview.period)} overview={overview} />
        ))}
        {schedule.hasEarlierEntries && (
          <Disclosure title="Earlier" detail="Check older periods">
            <EarlierPeriods schedule={schedule} />
          </Disclosure>
        )}
      </ListCard>
    </Section>
  );
}

/** Its query scans the journal, so it mounts only while "Earlier" is expanded. */
function EarlierPeriods({ schedule }: { schedule: ReviewSchedule }) {
  const { items, hasNextPage, loadNextPage } = usePendingOverviews(useCurrentTime().today);
  if (!items) return null;

  const listedOverviews = [schedule.featuredWeek, ...schedule.pending];
  const overviews = items.filter(
    ({ period }) => !listedOverviews.some((listed) => isSamePeriod(listed.period, period)),
  );
  if (overviews.length === 0)
    return <Text color="textSecondary">No earlier review is pending.</Text>;

  return (
    <>
      {overviews.map((overview) => (
        <Fragment key={getReviewPath(overview.period)}>
          <Divider />
          <PeriodRow overview={overview} />
        </Fragment>
      ))}
      {hasNextPage && <TextButton label="Show more" align="start" onPress={loadNextPage} />}
    </>
  );
}
