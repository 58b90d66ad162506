import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCurrentTime } from '../../../application/current-time';
import { getCheckInPath, getReviewPath } from '../../../application/navigation';
import type { LocalDate } from '../../../domain/dates/local-date';
import { listDayStatuses } from '../../../domain/day-status';
import {
  getOverviewStatus,
  isReviewWritable,
  type PeriodOverview,
} from '../../../domain/reviews/review-schedule';
import { Button } from '../../../shared/components/button';
import { HeroCard } from '../../../shared/components/hero-card';
import { Text } from '../../../shared/components/text';
import { joinLabels } from '../../../shared/format/label-format';
import { formatPeriod, getReviewTitle } from '../../../shared/format/period-format';
import { describeEntryCount } from '../review-labels';
import { WeekChart } from '../week-chart';

const STAGE_LABELS = {
  ready: { status: 'Ready', action: 'Start the review' },
  draft: { status: 'Draft', action: 'Continue the review' },
  complete: { status: 'Complete', action: 'Read the review' },
};

interface CardContent {
  overline: string;
  message?: string;
  actionLabel: string;
  path: string;
}

export function FeaturedWeekCard({ overview }: { overview: PeriodOverview }) {
  const { today } = useCurrentTime();
  const { period, weekEntries } = overview;
  const { overline, message, actionLabel, path } = isReviewWritable(overview, today)
    ? describeWritableWeek(overview)
    : describeWeekInProgress(overview, today);

  return (
    <HeroCard>
      <Text variant="overline" color="heroLabel">
        {overline}
      </Text>
      <Text role="heading" variant="title" color="heroText">
        {formatPeriod(period, today)}
      </Text>
      <WeekChart statuses={listDayStatuses(period, weekEntries, today)} isOnHero />
      {!!message && <Text color="heroTextSecondary">{message}</Text>}
      <Button
        variant="hero"
        label={actionLabel}
        onPress={() => router.navigate(path)}
        style={styles.action}
      />
    </HeroCard>
  );
}

function describeWritableWeek(overview: PeriodOverview): CardContent {
  const labels = STAGE_LABELS[getOverviewStatus(overview) ?? 'ready'];
  return {
    overline: joinLabels(getReviewTitle('week'), labels.status),
    actionLabel: labels.action,
    path: getReviewPath(overview.period),
  };
}

function describeWeekInProgress(
  { period, entryCount }: PeriodOverview,
  today: LocalDate,
): CardContent {
  const overline = joinLabels('This week', 'In progress');
  if (entryCount === 0) {
    return {
      overline,
      message: 'Set one outcome each morning. On Sunday, the review reads your days back to you.',
      actionLabel: 'Set today’s outcome',
      path: getCheckInPath('morning', today),
    };
  }
  return {
    overline,
    message: `${describeEntryCount(entryCount)}. The review opens on Sunday.`,
    actionLabel: 'Read the week so far',
    path: getReviewPath(period),
  };
}

const styles = StyleSheet.create({ action: { marginTop: spacing.xs } });
