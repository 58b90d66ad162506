import isDeepEqual from 'fast-deep-equal';

import { AvatarPicker } from './avatar-picker';
import { useUpdateProfile } from '../../../application/queries/profile-queries';
import { resolveAvatarKey, validateProfileName, type Profile } from '../../../domain/profile';
import { sanitizeOptionalText, TEXT_LIMITS } from '../../../domain/text';
import { FormSheet } from '../../../shared/components/form-sheet';
import { TextField } from '../../../shared/components/text-field';
import { playHaptic } from '../../../shared/haptics';
import { useValidatedFields } from '../../../shared/hooks/use-validated-fields';

interface EditProfileSheetProps {
  profile: Profile;
  onClose: () => void;
}

export function EditProfileSheet({ profile, onClose }: EditProfileSheetProps) {
  const updateProfile = useUpdateProfile();
  const savedFields = { name: profile.name ?? '', avatarKey: profile.avatarKey };
  const { fields, errors, setFields, submitFields } = useValidatedFields({
    initialFields: savedFields,
    validate: ({ name }) => ({ name: validateProfileName(name) }),
    onSubmit: ({ name, avatarKey }) =>
      updateProfile.mutate({ name: sanitizeOptionalText(name), avatarKey }, () => {
        playHaptic('success');
        onClose();
      }),
  });

  return (
    <FormSheet
      title="Edit profile"
      submitLabel="Save"
      isEdited={!isDeepEqual(fields, savedFields)}
      hasSaveError={updateProfile.hasError}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <TextField
        label="Your name"
        placeholder="Optional"
        value={fields.name}
        error={errors.name}
        limit={TEXT_LIMITS.name}
        onChangeText={(name) => setFields({ name })}
        autoCapitalize="words"
        autoComplete="name"
        isSingleParagraph
        isInset
      />
      <AvatarPicker
        value={resolveAvatarKey(fields.avatarKey)}
        onChange={(avatarKey) => setFields({ avatarKey })}
      />
    </FormSheet>
  );
}
