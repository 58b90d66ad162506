import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FillSheet } from './fill-sheet';
import { FormChoiceGroup } from '../../../application/forms/form-choice-group';
import type { FormDraft } from '../../../application/forms/form-draft';
import { FormInlineTextField, FormTextField } from '../../../application/forms/form-text-field';
import type { PeriodKind } from '../../../domain/dates/period';
import type { PeriodSummary } from '../../../domain/reviews/period-summary';
import type { ReviewCause } from '../../../domain/reviews/review';
import {
  countMissingAnswers,
  OUTCOME_FIELD_NAMES,
  type ReviewFields,
} from '../../../domain/reviews/review-fields';
import { listFillItems } from '../../../domain/reviews/review-fill';
import { TEXT_LIMITS } from '../../../domain/text';
import type { Choice } from '../../../shared/components/choice-group';
import { ListCard } from '../../../shared/components/list-card';
import { Notice } from '../../../shared/components/notice';
import { Section } from '../../../shared/components/section';
import { COMMITMENT_LABELS, formatOutcomeNumber } from '../review-labels';

const CAUSE_QUESTION = 'Was the fault in the plan, or in you?';

const CAUSE_CHOICES: Choice<ReviewCause>[] = [
  { value: 'plan', label: 'The plan' },
  { value: 'self', label: 'Me' },
  { value: 'both', label: 'Both' },
];

const OUTCOME_FIELD_TEXT = {
  firstOutcome: { label: 'First outcome', placeholder: 'The one that matters most' },
  secondOutcome: { label: 'Second outcome', placeholder: 'A second outcome' },
  thirdOutcome: { label: 'Third outcome', placeholder: 'A third outcome' },
};

const MISSING_OUTCOME_LABELS = ['one more outcome', 'two more outcomes', 'three outcomes'];

interface FormProps {
  form: FormDraft<ReviewFields>;
}

export function ReviewQuestions({ form, summary }: FormProps & { summary: PeriodSummary }) {
  const { kind } = summary.period;
  return (
    <View style={styles.questions}>
      <DoneField form={form} summary={summary} />
      <FormTextField
        form={form}
        name="notDone"
        label="What did not?"
        placeholder="Name it plainly"
        limit={TEXT_LIMITS.body}
      />
      <Section title={CAUSE_QUESTION}>
        <FormChoiceGroup form={form} name="cause" label={CAUSE_QUESTION} choices={CAUSE_CHOICES} />
      </Section>
      {kind === 'week' ? (
        <NextOutcomeFields form={form} />
      ) : (
        <StrategyFields form={form} kind={kind} />
      )}
      <MissingAnswersNotice form={form} kind={kind} />
    </View>
  );
}

function DoneField({ form, summary }: FormProps & { summary: PeriodSummary }) {
  const [isFilling, setIsFilling] = useState(false);
  const canFill = listFillItems(summary.entries.readable).length > 0;

  function openFillSheet() {
    Keyboard.dismiss();
    setIsFilling(true);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="done"
        label="What got done?"
        placeholder="Results, not effort"
        limit={TEXT_LIMITS.body}
        action={canFill ? { label: 'Fill from my days', onPress: openFillSheet } : undefined}
      />
      {isFilling && <FillSheet form={form} summary={summary} onClose={() => setIsFilling(false)} />}
    </>
  );
}

function NextOutcomeFields({ form }: FormProps) {
  return (
    <Section title={COMMITMENT_LABELS.week}>
      <ListCard>
        {OUTCOME_FIELD_NAMES.map((name, index) => (
          <FormInlineTextField
            key={name}
            {...OUTCOME_FIELD_TEXT[name]}
            form={form}
            name={name}
            prefix={formatOutcomeNumber(index)}
            limit={TEXT_LIMITS.title}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function StrategyFields({ form, kind }: FormProps & { kind: PeriodKind }) {
  return (
    <>
      <FormTextField
        form={form}
        name="drop"
        label="What will you drop?"
        labelVariant="heading"
        placeholder="What no longer serves you"
        limit={TEXT_LIMITS.body}
      />
      <FormTextField
        form={form}
        name="strategy"
        label={COMMITMENT_LABELS[kind]}
        labelVariant="heading"
        placeholder="What you will do differently"
        limit={TEXT_LIMITS.body}
        minLineCount={2}
      />
    </>
  );
}

function MissingAnswersNotice({ form, kind }: FormProps & { kind: PeriodKind }) {
  const missingCount = useStore(form.store, ({ fields }) => countMissingAnswers(kind, fields));
  if (missingCount === 0) return null;
  const missingLabel = kind === 'week' ? MISSING_OUTCOME_LABELS[missingCount - 1] : 'a strategy';
  return (
    <Notice
      icon="draft"
      message={`Add ${missingLabel} to complete this review. Until then it is a draft.`}
    />
  );
}

const styles = StyleSheet.create({ questions: { gap: spacing.lg, paddingTop: spacing.md } });
