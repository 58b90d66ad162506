import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `hasPermission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { reminders } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
  });
  return { hasPermission: data, refreshPermission: refetch };
}

/** The mutation's result is whether permission is granted. */
export function useRequestNotificationPermission() {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: (isGranted) => queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted),
  });
}
