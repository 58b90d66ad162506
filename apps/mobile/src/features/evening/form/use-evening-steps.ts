import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormDraft } from '../../../application/forms/form-draft';
import { useFormField } from '../../../application/forms/use-form-field';
import { useAndroidBack } from '../../../application/use-android-back';
import type { EveningFields, EveningStep } from '../../../domain/check-in/evening-form';

const FIXED_STEPS: EveningStep[] = ['outcome', 'obstacle', 'avoided'];

/** Movement between steps. The current step is a form field, so a draft reopens where it was left. */
export function useEveningSteps(form: FormDraft<EveningFields>, hasCustomQuestions: boolean) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const stepField = useFormField(form, 'step');
  const steps: EveningStep[] = hasCustomQuestions
    ? [...FIXED_STEPS, 'customQuestions']
    : FIXED_STEPS;
  // A draft can have been left on custom questions that no longer exist.
  const step = steps.includes(stepField.value) ? stepField.value : 'avoided';
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];

  function showStep(targetStep: EveningStep) {
    if (targetStep === step) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    stepField.setValue(targetStep);
  }

  useAndroidBack(previousStep !== undefined, () => showStep(previousStep ?? step));
  return { steps, step, previousStep, nextStep, showStep, scrollRef };
}
