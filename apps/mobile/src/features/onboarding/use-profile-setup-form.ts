import { useCurrentTime } from '../../application/current-time';
import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { parseLifespanYears, validateLifespan, type LifespanFields } from '../../domain/lifespan';
import {
  createDefaultProfile,
  DEFAULT_LIFESPAN_YEARS,
  validateProfileName,
  type Profile,
} from '../../domain/profile';
import { sanitizeOptionalText } from '../../domain/text';
import { saveProfile } from '../../infrastructure/database/profile-repository';
import { createRecordId } from '../../infrastructure/record-id';
import { useValidatedFields } from '../../shared/hooks/use-validated-fields';

interface SetupFields extends LifespanFields {
  name: string;
}

const INITIAL_FIELDS: SetupFields = {
  name: '',
  birthDate: null,
  lifespanText: String(DEFAULT_LIFESPAN_YEARS),
};

/** Creating the profile ends onboarding: the root navigator then shows Today. */
export function useProfileSetupForm() {
  const { today } = useCurrentTime();
  const createProfile = useDatabaseMutation<Partial<Profile>>({
    tables: ['profile'],
    write: (sql, details, now) =>
      saveProfile(sql, { ...createDefaultProfile(createRecordId(), now), ...details }),
  });
  const form = useValidatedFields({
    initialFields: INITIAL_FIELDS,
    validate: (setup) => ({
      name: validateProfileName(setup.name),
      ...validateLifespan(setup, today),
    }),
    onSubmit: ({ name, birthDate, lifespanText }) =>
      createProfile.mutate({
        name: sanitizeOptionalText(name),
        birthDate,
        lifespanYears: parseLifespanYears(lifespanText),
      }),
  });

  return {
    ...form,
    skipSetup: () => createProfile.mutate({}),
    hasSaveError: createProfile.hasError,
  };
}
