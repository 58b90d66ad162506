import { LifespanFormFields } from '../../application/components/lifespan-form-fields';
import { useCurrentTime } from '../../application/current-time';
import { useDatabaseMutation } from '../../application/queries/use-database-mutation';
import { FREE_HISTORY_DAY_COUNT } from '../../domain/access';
import { parseLifespanYears, validateLifespan, type LifespanFields } from '../../domain/lifespan';
import { createDefaultProfile, DEFAULT_LIFESPAN_YEARS, type Profile } from '../../domain/profile';
import { sanitizeOptionalText, TEXT_LIMITS, validateText } from '../../domain/text';
import { saveProfile } from '../../infrastructure/database/profile-repository';
import { createRecordId } from '../../infrastructure/record-id';
import { ButtonRow } from '../../shared/components/button-row';
import { Footnote } from '../../shared/components/footnote';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Text } from '../../shared/components/text';
import { TextField } from '../../shared/components/text-field';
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
export function ProfileSetupPage() {
  const { today } = useCurrentTime();
  const createProfile = useDatabaseMutation<Partial<Profile>>({
    tables: ['profile'],
    write: (sql, details, now) =>
      saveProfile(sql, { ...createDefaultProfile(createRecordId(), now), ...details }),
  });
  const { fields, errors, setFields, submitFields } = useValidatedFields({
    initialFields: INITIAL_FIELDS,
    validate: (setup) => ({
      name: validateText(setup.name, { limit: TEXT_LIMITS.name }),
      ...validateLifespan(setup, today),
    }),
    onSubmit: ({ name, birthDate, lifespanText }) =>
      createProfile.mutate({
        name: sanitizeOptionalText(name),
        birthDate,
        lifespanYears: parseLifespanYears(lifespanText),
      }),
  });

  return (
    <Screen
      footer={
        <>
          {createProfile.hasError && <SaveErrorNotice />}
          <ButtonRow
            secondary={{ label: 'Skip', onPress: () => createProfile.mutate({}) }}
            primary={{ label: 'Start my journal', onPress: submitFields }}
          />
        </>
      }
    >
      <ScreenTitle overline="All optional" title="About you" />
      <Text color="textSecondary">
        A birth date and a lifespan draw your Life horizon: a planning estimate of the time you
        have, not a prediction.
      </Text>
      <TextField
        label="Your name"
        placeholder="Shown on your profile"
        value={fields.name}
        onChangeText={(name) => setFields({ name })}
        limit={TEXT_LIMITS.name}
        error={errors.name}
        autoCapitalize="words"
        autoComplete="name"
        isSingleParagraph
      />
      <LifespanFormFields fields={fields} errors={errors} onChange={setFields} />
      <Footnote
        icon="lock"
        text={`Everything you write stays on this phone. The free tier shows the last ${FREE_HISTORY_DAY_COUNT} days.`}
      />
    </Screen>
  );
}
