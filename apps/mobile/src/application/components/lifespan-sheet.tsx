import { LifespanFormFields } from './lifespan-form-fields';
import type { Profile } from '../../domain/profile';
import { FormSheet } from '../../shared/components/form-sheet';
import { useLifespanForm } from '../forms/use-lifespan-form';

interface LifespanSheetProps {
  profile: Profile;
  /** Called after a save as well as on Cancel. */
  onClose: () => void;
}

export function LifespanSheet({ profile, onClose }: LifespanSheetProps) {
  const form = useLifespanForm(profile, { onSaved: onClose });
  return (
    <FormSheet
      title="Your horizon"
      submitLabel="Save"
      isEdited={form.isEdited}
      hasSaveError={form.hasSaveError}
      onSubmit={form.submitFields}
      onClose={onClose}
    >
      <LifespanFormFields fields={form.fields} errors={form.errors} onChange={form.setFields} />
    </FormSheet>
  );
}
