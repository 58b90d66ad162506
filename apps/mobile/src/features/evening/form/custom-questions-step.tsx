import type { FormDraft } from '../../../application/forms/form-draft';
import { FormTextField } from '../../../application/forms/form-text-field';
import {
  getAnswerFieldName,
  type AskedQuestion,
  type EveningFields,
} from '../../../domain/check-in/evening-form';
import { TEXT_LIMITS } from '../../../domain/text';
import { FocusedHeading } from '../../../shared/components/focused-heading';

interface CustomQuestionsStepProps {
  form: FormDraft<EveningFields>;
  questions: AskedQuestion[];
}

export function CustomQuestionsStep({ form, questions }: CustomQuestionsStepProps) {
  return (
    <>
      <FocusedHeading>
        {questions.length === 1 ? 'Your own question' : 'Your own questions'}
      </FocusedHeading>
      {questions.map(({ questionId, questionText }) => (
        <FormTextField
          key={questionId}
          form={form}
          name={getAnswerFieldName(questionId)}
          label={questionText}
          labelVariant="heading"
          placeholder="Your answer"
          limit={TEXT_LIMITS.body}
          minLineCount={3}
        />
      ))}
    </>
  );
}
