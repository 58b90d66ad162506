import type { useProfileSetupForm } from './use-profile-setup-form';
import { LifespanFormFields } from '../../application/components/lifespan-form-fields';
import { FREE_HISTORY_DAY_COUNT } from '../../domain/access';
import { TEXT_LIMITS } from '../../domain/text';
import { ButtonRow } from '../../shared/components/button-row';
import { Footnote } from '../../shared/components/footnote';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Text } from '../../shared/components/text';
import { TextButton } from '../../shared/components/text-button';
import { TextField } from '../../shared/components/text-field';

interface ProfileSetupPageProps {
  form: ReturnType<typeof useProfileSetupForm>;
  onImport: () => void;
}

export function ProfileSetupPage({ form, onImport }: ProfileSetupPageProps) {
  const { fields, errors, setFields, submitFields, skipSetup, hasSaveError } = form;
  return (
    <Screen
      footer={
        <>
          {hasSaveError && <SaveErrorNotice />}
          <ButtonRow
            secondary={{ label: 'Skip', onPress: skipSetup }}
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
      <TextButton label="Import a journal" align="start" onPress={onImport} />
    </Screen>
  );
}
