import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { LockedRow } from './locked-row';
import { PermissionNotice } from './permission-notice';
import { useSaveReminderTime } from './reminder-queries';
import { ReminderTimeField } from './reminder-time-field';
import { useAccess } from '../../../application/queries/entitlement-queries';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../../application/queries/notification-permission-queries';
import { DAY_PART_LABELS } from '../../../domain/dates/local-time';
import type { TimeOfDay } from '../../../domain/profile';
import {
  DEFAULT_REMINDER_TIMES,
  isReminderLocked,
  type ReminderKind,
} from '../../../domain/reminder';
import { SaveErrorNotice } from '../../../shared/components/save-error-notice';
import { SwitchRow } from '../../../shared/components/switch-row';
import { formatTimeOfDay } from '../../../shared/format/time-format';

interface ReminderSettingProps {
  kind: ReminderKind;
  time: TimeOfDay | null;
}

export function ReminderSetting({ kind, time }: ReminderSettingProps) {
  const isLocked = isReminderLocked(kind, useAccess().isEntitled);
  const isPermissionMissing = useNotificationPermission().hasPermission === false;
  const permissionRequest = useRequestNotificationPermission();
  const saveTime = useSaveReminderTime(kind);
  const title = `${DAY_PART_LABELS[kind]} reminder`;
  const isOn = time !== null && !isPermissionMissing;
  if (isLocked && !isOn) return <LockedRow icon={kind} title={title} />;

  const isScheduled = isOn && !isLocked;
  const isDenied =
    isPermissionMissing && (permissionRequest.isSuccess || permissionRequest.isError);

  function enableReminder() {
    permissionRequest.mutate(undefined, {
      onSuccess(isGranted) {
        if (isGranted) saveTime.mutate(time ?? DEFAULT_REMINDER_TIMES[kind]);
      },
    });
  }

  function describePause() {
    if (time === null || isScheduled) return undefined;
    const reason = isLocked ? 'without Plus' : 'until notifications are allowed';
    return `${formatTimeOfDay(time)}, paused ${reason}`;
  }

  return (
    <View>
      <SwitchRow
        icon={kind}
        title={title}
        subtitle={describePause()}
        isOn={isOn}
        onChange={isOn ? () => saveTime.mutate(null) : enableReminder}
      />
      {(isScheduled || isDenied || saveTime.hasError) && (
        <View style={styles.details}>
          {isScheduled && (
            <ReminderTimeField label={title} time={time} onChange={saveTime.mutate} />
          )}
          {isDenied && <PermissionNotice />}
          {saveTime.hasError && <SaveErrorNotice />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm, paddingBottom: spacing.md } });
