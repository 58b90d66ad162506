import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../../application/services';
import { Notice } from '../../../shared/components/notice';
import { useAnnouncement } from '../../../shared/hooks/use-announcement';

const DENIED_MESSAGE = 'Notifications are off for Firsthand.';

export function PermissionNotice() {
  const { reminders } = useServices();
  const openSettings = useMutation({ mutationFn: () => reminders.openSystemSettings() });
  useAnnouncement(DENIED_MESSAGE);

  if (openSettings.isError)
    return (
      <Notice
        variant="error"
        message="Couldn't open Settings — allow notifications there yourself"
      />
    );
  return (
    <Notice
      message={DENIED_MESSAGE}
      action={{
        label: 'Settings',
        accessibilityLabel: 'Open Settings',
        onPress: () => openSettings.mutate(),
      }}
    />
  );
}
