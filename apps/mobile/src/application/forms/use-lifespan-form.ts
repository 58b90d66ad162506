import isDeepEqual from 'fast-deep-equal';

import type { FieldErrors } from '../../domain/field-errors';
import { parseLifespanYears, validateLifespan, type LifespanFields } from '../../domain/lifespan';
import type { Profile } from '../../domain/profile';
import { playHaptic } from '../../shared/haptics';
import { useValidatedFields } from '../../shared/hooks/use-validated-fields';
import { useCurrentTime } from '../current-time';
import { useUpdateProfile } from '../queries/profile-queries';

interface LifespanFormOptions {
  isBirthDateRequired?: boolean;
  onSaved?: () => void;
}

/** Edits the birth date and lifespan of `profile`. */
export function useLifespanForm(
  profile: Profile,
  { isBirthDateRequired, onSaved }: LifespanFormOptions,
) {
  const { today } = useCurrentTime();
  const updateProfile = useUpdateProfile();
  const savedFields: LifespanFields = {
    birthDate: profile.birthDate,
    lifespanText: String(profile.lifespanYears),
  };

  function validateFields(fields: LifespanFields): FieldErrors<LifespanFields> {
    if (isBirthDateRequired && !fields.birthDate) return { birthDate: 'Choose your birth date.' };
    // A saved lifespan may since have been reached; it stays valid until a field changes.
    return isDeepEqual(fields, savedFields) ? {} : validateLifespan(fields, today);
  }

  function saveFields({ birthDate, lifespanText }: LifespanFields) {
    updateProfile.mutate({ birthDate, lifespanYears: parseLifespanYears(lifespanText) }, () => {
      playHaptic('success');
      onSaved?.();
    });
  }

  const form = useValidatedFields({
    initialFields: savedFields,
    validate: validateFields,
    onSubmit: saveFields,
  });
  return {
    ...form,
    isEdited: !isDeepEqual(form.fields, savedFields),
    hasSaveError: updateProfile.hasError,
  };
}
