import { LinkCardRow } from './link-card';
import { MorningCard } from './morning-card';
import { ValuesCard } from './values-card';
import { useCurrentTime } from '../../application/current-time';
import { useDayEntry } from '../../application/queries/day-queries';
import { useValues } from '../../application/queries/value-queries';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { formatDate } from '../../shared/format/date-format';

export function TodayScreen() {
  const { today } = useCurrentTime();
  const entry = useDayEntry(today);
  const values = useValues();
  if (entry === undefined || !values) return <Screen />;

  return (
    <Screen>
      <ScreenTitle overline={formatDate(today, 'weekday')} title={formatDate(today, 'dayMonth')} />
      <MorningCard entry={entry} values={values} />
      <LinkCardRow>
        <ValuesCard values={values} />
      </LinkCardRow>
    </Screen>
  );
}
