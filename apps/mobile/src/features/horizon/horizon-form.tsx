import { MessageRing } from './message-ring';
import { LifespanFormFields } from '../../application/components/lifespan-form-fields';
import { useLifespanForm } from '../../application/forms/use-lifespan-form';
import type { Profile } from '../../domain/profile';
import { Button } from '../../shared/components/button';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';

/** The no-break space keeps the last word from wrapping alone. */
const QUESTION = 'How much time are you planning\u00A0for?';

export function HorizonForm({ profile }: { profile: Profile }) {
  const form = useLifespanForm(profile, { isBirthDateRequired: true });
  return (
    <>
      <MessageRing livedPercent={0} message={QUESTION} />
      <LifespanFormFields fields={form.fields} errors={form.errors} onChange={form.setFields} />
      {form.hasSaveError && <SaveErrorNotice />}
      <Button label="Show my horizon" onPress={form.submitFields} />
    </>
  );
}
