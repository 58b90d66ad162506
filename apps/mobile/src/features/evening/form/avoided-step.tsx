import { HintCard } from './hint-card';
import type { FormDraft } from '../../../application/forms/form-draft';
import { FormTextField } from '../../../application/forms/form-text-field';
import type { EveningFields } from '../../../domain/check-in/evening-form';
import type { DayEntry } from '../../../domain/day-entry';
import { TEXT_LIMITS } from '../../../domain/text';
import { BlockQuote } from '../../../shared/components/block-quote';
import { FocusedHeading } from '../../../shared/components/focused-heading';
import { Footnote } from '../../../shared/components/footnote';

const QUESTION = 'What did you avoid, or refuse to look at?';

interface AvoidedStepProps {
  form: FormDraft<EveningFields>;
  entry: DayEntry | null;
}

export function AvoidedStep({ form, entry }: AvoidedStepProps) {
  return (
    <>
      <FocusedHeading>{QUESTION}</FocusedHeading>
      {!!entry?.outcome && <BlockQuote label="You set out to" text={entry.outcome} />}
      <FormTextField
        form={form}
        name="avoided"
        label={QUESTION}
        isLabelHidden
        placeholder="A fact, a task, a conversation"
        variant="proseLarge"
        limit={TEXT_LIMITS.body}
        minLineCount={5}
      />
      <HintCard form={form} entry={entry} />
      <Footnote icon="lock" text="Kept on this phone as you type." />
    </>
  );
}
