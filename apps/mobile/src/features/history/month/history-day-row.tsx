import { DAY_STATUS_LABELS, getEntryStatus } from '../../../domain/day-status';
import type { HistoryDay } from '../../../domain/history/history';
import { ListRow } from '../../../shared/components/list-row';
import { NO_OUTCOME_LABEL } from '../../../shared/format/answer-labels';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';

interface HistoryDayRowProps {
  day: HistoryDay;
  valueName: string | null;
  onPress: () => void;
}

export function HistoryDayRow({
  day: { date, entry, hasDraft },
  valueName,
  onPress,
}: HistoryDayRowProps) {
  const overline = joinLabels(
    `${formatDate(date, 'weekdayShort')} ${formatDate(date, 'day')}`,
    valueName,
  );
  const title = entry ? entry.outcome || NO_OUTCOME_LABEL : DAY_STATUS_LABELS.noEntry;
  const subtitle = hasDraft ? 'Unsaved draft' : undefined;
  return (
    <ListRow
      aria-label={joinLabels(
        overline,
        title,
        subtitle,
        entry && DAY_STATUS_LABELS[getEntryStatus(entry)],
      )}
      overline={overline}
      title={title}
      titleVariant={entry?.outcome ? 'proseSmall' : 'proseItalicSmall'}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
