import { router } from 'expo-router';

import { LockedRow } from './locked-row';
import { ReminderSetting } from './reminder-setting';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useUpdateProfile } from '../../../application/queries/profile-queries';
import { useHasReminderSyncError } from '../../../application/reminder-sync';
import type { Profile } from '../../../domain/profile';
import { REMINDER_KINDS } from '../../../domain/reminder';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { Notice } from '../../../shared/components/notice';
import { SaveErrorNotice } from '../../../shared/components/save-error-notice';
import { SwitchRow } from '../../../shared/components/switch-row';

const MENTOR_ROW = { icon: 'mentor', title: 'Mentor' } as const;
const CUSTOM_QUESTIONS_ROW = { icon: 'customQuestions', title: 'Custom questions' } as const;
const CUSTOM_QUESTIONS_PATH = '/custom-questions';

export function CheckInSettings({ profile }: { profile: Profile }) {
  const { isEntitled } = useAccess();
  const updateProfile = useUpdateProfile();
  const hasReminderSyncError = useHasReminderSyncError();

  return (
    <>
      {hasReminderSyncError && (
        <Notice variant="error" message="Couldn't update reminders — reopen the app to try again" />
      )}
      <ListCard>
        {REMINDER_KINDS.map((kind) => (
          <ReminderSetting key={kind} kind={kind} time={profile.reminders[kind]} />
        ))}
        {isEntitled || profile.mentorEnabled ? (
          <SwitchRow
            {...MENTOR_ROW}
            subtitle={isEntitled ? 'An AI reply, only when you ask' : 'Paused without Plus'}
            isOn={profile.mentorEnabled}
            onChange={(mentorEnabled) => updateProfile.mutate({ mentorEnabled })}
          />
        ) : (
          <LockedRow {...MENTOR_ROW} />
        )}
        {isEntitled ? (
          <ListRow
            {...CUSTOM_QUESTIONS_ROW}
            onPress={() => router.navigate(CUSTOM_QUESTIONS_PATH)}
          />
        ) : (
          <LockedRow {...CUSTOM_QUESTIONS_ROW} nextPath={CUSTOM_QUESTIONS_PATH} />
        )}
      </ListCard>
      {updateProfile.hasError && <SaveErrorNotice />}
    </>
  );
}
