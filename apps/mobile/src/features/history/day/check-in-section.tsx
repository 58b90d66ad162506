import { DAY_PART_LABELS, type DayPart } from '../../../domain/dates/local-time';
import { Card } from '../../../shared/components/card';
import { Notice } from '../../../shared/components/notice';
import { Section } from '../../../shared/components/section';
import { Timeline, type TimelineItem } from '../../../shared/components/timeline';

interface CheckInSectionProps {
  dayPart: DayPart;
  items: TimelineItem[];
  hasDraft: boolean;
  /** Absent for a future date, which cannot be written. */
  onEdit?: () => void;
}

export function CheckInSection({ dayPart, items, hasDraft, onEdit }: CheckInSectionProps) {
  return (
    <Section
      title={DAY_PART_LABELS[dayPart]}
      action={onEdit && { label: 'Edit', accessibilityLabel: `Edit ${dayPart}`, onPress: onEdit }}
    >
      {hasDraft && (
        <Notice
          icon="draft"
          message="Unsaved draft"
          action={
            onEdit && {
              label: 'Continue',
              accessibilityLabel: `Continue ${dayPart}`,
              onPress: onEdit,
            }
          }
        />
      )}
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}
