import { useMutation, useMutationState } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useAccess, useEntitlement } from './queries/entitlement-queries';
import { useNotificationPermission } from './queries/notification-permission-queries';
import { useProfile } from './queries/profile-queries';
import { useServices } from './services';
import { getActiveSchedule, type ReminderSchedule } from '../domain/reminder';
import { useAppStateListener } from '../shared/hooks/use-app-state-listener';

const SYNC_MUTATION_KEY = ['reminderSync'];

/**
 * The only writer of the phone's schedule. It derives the schedule from the profile, the entitlement
 * and the permission at launch, on foreground and whenever the result changes.
 */
export function useReminderSync(): void {
  const { reminders } = useServices();
  const profile = useProfile();
  const entitlement = useEntitlement();
  const { isEntitled } = useAccess();
  const { hasPermission, refreshPermission } = useNotificationPermission();
  const { mutate: replaceSchedule } = useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    mutationFn: (schedule: ReminderSchedule) => reminders.replaceSchedule(schedule),
  });

  const isLoaded =
    profile !== undefined && entitlement !== undefined && hasPermission !== undefined;
  const { morning, evening } = getActiveSchedule(profile ?? null, {
    isEntitled,
    hasPermission: hasPermission ?? false,
  });
  const syncSchedule = useCallback(() => {
    if (isLoaded) replaceSchedule({ morning, evening });
  }, [isLoaded, morning, evening, replaceSchedule]);

  useEffect(syncSchedule, [syncSchedule]);
  useAppStateListener((status) => {
    if (status !== 'active') return;
    void refreshPermission();
    // Android schedules an absolute instant, which is wrong after a change of time zone.
    syncSchedule();
  });
}

/** True while the latest attempt of `useReminderSync` has failed. */
export function useHasReminderSyncError(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SYNC_MUTATION_KEY },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
