import { router } from 'expo-router';

import { ActionChips } from './action-chips';
import { useCurrentTime } from '../../../application/current-time';
import { FormChoiceGroup } from '../../../application/forms/form-choice-group';
import type { FormDraft } from '../../../application/forms/form-draft';
import { FormTextField } from '../../../application/forms/form-text-field';
import { getCheckInPath } from '../../../application/navigation';
import type { EveningFields } from '../../../domain/check-in/evening-form';
import type { DoneAnswer } from '../../../domain/day-entry';
import { TEXT_LIMITS } from '../../../domain/text';
import { BlockQuote } from '../../../shared/components/block-quote';
import { Card } from '../../../shared/components/card';
import type { Choice } from '../../../shared/components/choice-group';
import { FocusedHeading } from '../../../shared/components/focused-heading';
import { Text } from '../../../shared/components/text';
import { TrailingButtonRow } from '../../../shared/components/trailing-button-row';
import { getMiddayLabel, NO_OUTCOME_LABEL } from '../../../shared/format/answer-labels';
import { joinLabels } from '../../../shared/format/label-format';
import type { EveningDay } from '../use-evening-day';

const DONE_CHOICES: Choice<DoneAnswer>[] = [
  { value: 'yes', label: 'Yes', dayStatus: 'done' },
  { value: 'partly', label: 'Partly', dayStatus: 'partly' },
  { value: 'no', label: 'No', dayStatus: 'notDone' },
];

interface OutcomeStepProps {
  form: FormDraft<EveningFields>;
  day: EveningDay;
}

export function OutcomeStep({ form, day }: OutcomeStepProps) {
  const question = day.entry?.outcome ? 'Did you finish it?' : 'Did you do what you meant to do?';
  return (
    <>
      <FocusedHeading>{question}</FocusedHeading>
      <EarlierCheckInQuotes day={day} />
      <FormChoiceGroup form={form} name="evDone" label={question} choices={DONE_CHOICES} />
      <FormTextField
        form={form}
        name="workDone"
        label="Work completed"
        hint="what you did"
        placeholder="Where did the hours go?"
        limit={TEXT_LIMITS.body}
      />
      <ActionChips form={form} actions={day.completedActions} />
      <FormTextField
        form={form}
        name="result"
        label="Result achieved"
        hint="what is different now"
        placeholder="What exists that did not before?"
        limit={TEXT_LIMITS.body}
        minLineCount={2}
      />
    </>
  );
}

/** The midday answer joins the morning's label, unless it has a note to quote. */
function EarlierCheckInQuotes({ day: { date, entry, valueName } }: { day: EveningDay }) {
  const morningLabel = useCurrentTime().today === date ? 'This morning' : 'That morning';
  const middayLabel = entry?.middayStatus && getMiddayLabel(entry.middayStatus);
  return (
    <>
      {entry?.outcome ? (
        <BlockQuote
          label={joinLabels(morningLabel, valueName, !entry.middayNote && middayLabel)}
          text={entry.outcome}
        />
      ) : (
        <Card variant="dashed">
          <TrailingButtonRow
            action={{
              label: 'Add one',
              onPress: () => router.navigate(getCheckInPath('morning', date)),
            }}
          >
            {!!middayLabel && !entry.middayNote && (
              <Text variant="overline" color="textTertiary">
                {middayLabel}
              </Text>
            )}
            <Text variant="proseItalic" color="textSecondary">
              {NO_OUTCOME_LABEL}
            </Text>
          </TrailingButtonRow>
        </Card>
      )}
      {!!entry?.middayNote && (
        <BlockQuote label={middayLabel ?? 'At midday'} text={entry.middayNote} />
      )}
    </>
  );
}
