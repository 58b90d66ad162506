import { useState, type ReactNode } from 'react';

import { AvoidedStep } from './avoided-step';
import { CustomQuestionsStep } from './custom-questions-step';
import { ObstacleStep } from './obstacle-step';
import { OutcomeStep } from './outcome-step';
import { StepTabs } from './step-tabs';
import { StepTransition } from './step-transition';
import { useEveningSteps } from './use-evening-steps';
import { useEveningSubmit } from './use-evening-submit';
import { CheckInHeader } from '../../../application/components/check-in-header';
import type { FormDraft } from '../../../application/forms/form-draft';
import { FormErrorNotice } from '../../../application/forms/form-error-notice';
import { RestoredDraftNotice } from '../../../application/forms/restored-draft-notice';
import { useFormDraft } from '../../../application/forms/use-form-draft';
import {
  findFirstInvalidStep,
  listAskedQuestions,
  toEveningFields,
  validateEvening,
  type EveningFields,
} from '../../../domain/check-in/evening-form';
import { ButtonRow } from '../../../shared/components/button-row';
import { DoubleTapGuard } from '../../../shared/components/double-tap-guard';
import { Screen } from '../../../shared/components/screen';
import { TextButton } from '../../../shared/components/text-button';
import { useIsLargeFont } from '../../../shared/hooks/use-is-large-font';
import type { EveningDay } from '../use-evening-day';

interface EveningEditorProps {
  day: EveningDay;
  dateNotice: ReactNode;
  onSaved: () => void;
}

export function EveningEditor(props: EveningEditorProps) {
  const { day } = props;
  const form = useFormDraft({ kind: 'evening', date: day.date }, toEveningFields(day), {
    validate: (fields) => validateEvening(fields, day.customQuestions),
    viewFieldNames: ['step'],
  });
  return form ? <EveningForm {...props} form={form} /> : <Screen />;
}

function EveningForm({
  day,
  form,
  dateNotice,
  onSaved,
}: EveningEditorProps & { form: FormDraft<EveningFields> }) {
  // Fixed on opening, so that a deactivated question does not vanish when its answer is emptied.
  const [askedQuestions] = useState(() => listAskedQuestions(form.getFields(), day));
  const { steps, step, previousStep, nextStep, showStep, scrollRef } = useEveningSteps(
    form,
    askedQuestions.length > 0,
  );
  const { submitForm, hasSaveError } = useEveningSubmit(form, day, onSaved);
  const isLargeFont = useIsLargeFont();
  const stepTabs = <StepTabs steps={steps} currentStep={step} onSelect={showStep} />;

  function saveEvening() {
    submitForm();
    const invalidStep = findFirstInvalidStep(form.store.getState().errors);
    if (invalidStep) showStep(invalidStep);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <CheckInHeader
            dayPart="evening"
            date={day.date}
            trailing={<TextButton label="Save" onPress={saveEvening} />}
          />
          {!isLargeFont && stepTabs}
        </>
      }
      // With a large font the tabs take two lines, so they scroll with the page.
      banner={isLargeFont && stepTabs}
      footer={
        <>
          <FormErrorNotice form={form} hasSaveError={hasSaveError} />
          <DoubleTapGuard key={step} isEnabled={!nextStep}>
            <ButtonRow
              secondary={previousStep && { label: 'Back', onPress: () => showStep(previousStep) }}
              primary={
                nextStep
                  ? { label: 'Next', onPress: () => showStep(nextStep) }
                  : { label: 'Close the day', onPress: saveEvening }
              }
            />
          </DoubleTapGuard>
        </>
      }
    >
      {step === 'outcome' && dateNotice}
      <RestoredDraftNotice form={form} />
      <StepTransition stepIndex={steps.indexOf(step)}>
        {step === 'outcome' && <OutcomeStep form={form} day={day} />}
        {step === 'obstacle' && <ObstacleStep form={form} entry={day.entry} />}
        {step === 'avoided' && <AvoidedStep form={form} entry={day.entry} />}
        {step === 'customQuestions' && (
          <CustomQuestionsStep form={form} questions={askedQuestions} />
        )}
      </StepTransition>
    </Screen>
  );
}
