import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormDraft } from '../../../application/forms/form-draft';
import { DAY_STATUS_LABELS } from '../../../domain/day-status';
import { groupByMonth, type PeriodSummary } from '../../../domain/reviews/period-summary';
import type { ReviewFields } from '../../../domain/reviews/review-fields';
import {
  applyFillItems,
  listFillItems,
  type FillItem,
  type FillTarget,
} from '../../../domain/reviews/review-fill';
import { BottomSheet } from '../../../shared/components/bottom-sheet';
import { ButtonRow } from '../../../shared/components/button-row';
import { Chip, ChipRow } from '../../../shared/components/chip';
import { Divider } from '../../../shared/components/divider';
import { Footnote } from '../../../shared/components/footnote';
import { IconButton } from '../../../shared/components/icon-button';
import { ListCard } from '../../../shared/components/list-card';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';
import { joinLabels } from '../../../shared/format/label-format';
import { formatCount } from '../../../shared/format/number-format';

const FILL_TARGETS: FillTarget[] = ['done', 'notDone'];

interface FillSheetProps {
  form: FormDraft<ReviewFields>;
  summary: PeriodSummary;
  onClose: () => void;
}

/** A year is added one month at a time, because all of its outcomes can exceed a field's limit. */
export function FillSheet({ form, summary: { period, entries }, onClose }: FillSheetProps) {
  const [items, setItems] = useState(() => listFillItems(entries.readable));
  const [monthIndex, setMonthIndex] = useState(0);
  const months = period.kind === 'year' ? groupByMonth(items) : [];
  const month = months[monthIndex];
  const visibleItems = month?.items ?? items;
  const selectedCount = visibleItems.filter((item) => item.target !== null).length;

  function updateItem(nextItem: FillItem) {
    setItems(items.map((item) => (item.date === nextItem.date ? nextItem : item)));
  }

  function addOutcomes() {
    form.setFields(applyFillItems(form.getFields(), visibleItems));
    onClose();
  }

  return (
    <BottomSheet
      title="Fill from my days"
      onClose={onClose}
      footer={
        <>
          <Divider />
          <ButtonRow
            secondary={{ label: 'Cancel', onPress: onClose }}
            primary={{
              label:
                selectedCount > 0 ? `Add ${formatCount(selectedCount, 'outcome')}` : 'Add outcomes',
              disabled: selectedCount === 0,
              onPress: addOutcomes,
            }}
          />
        </>
      }
    >
      <Text color="textSecondary">
        Sort each outcome. It is added below what you have written; an unsorted one is left out.
      </Text>
      {month && months.length > 1 && (
        <View style={styles.monthRow}>
          <IconButton
            icon="chevronLeft"
            label="Previous month"
            disabled={monthIndex === 0}
            onPress={() => setMonthIndex(monthIndex - 1)}
          />
          <Text role="heading" variant="heading" style={styles.monthName}>
            {formatDate(month.monthStart, 'month')}
          </Text>
          <IconButton
            icon="chevronRight"
            label="Next month"
            disabled={monthIndex === months.length - 1}
            onPress={() => setMonthIndex(monthIndex + 1)}
          />
        </View>
      )}
      <ListCard variant="inset">
        {visibleItems.map((item) => (
          <FillRow key={item.date} item={item} onChange={updateItem} />
        ))}
      </ListCard>
      {entries.lockedCount > 0 && (
        <Footnote
          icon="lock"
          text={`Firsthand Plus also lists ${formatCount(entries.lockedCount, 'earlier day')}.`}
        />
      )}
    </BottomSheet>
  );
}

function FillRow({ item, onChange }: { item: FillItem; onChange: (item: FillItem) => void }) {
  const date = formatDate(item.date, 'weekdayDayMonthShort');
  return (
    <View role="radiogroup" aria-label={item.outcome} style={styles.row}>
      <View>
        <Text variant="overline" color="textTertiary">
          {joinLabels(date, item.isPartlyDone && DAY_STATUS_LABELS.partly)}
        </Text>
        <Text variant="proseSmall">{item.outcome}</Text>
      </View>
      <ChipRow>
        {FILL_TARGETS.map((target) => (
          <Chip
            key={target}
            label={DAY_STATUS_LABELS[target]}
            accessibilityLabel={joinLabels(DAY_STATUS_LABELS[target], date)}
            isSelected={item.target === target}
            onPress={() => onChange({ ...item, target: item.target === target ? null : target })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, textAlign: 'center' },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
