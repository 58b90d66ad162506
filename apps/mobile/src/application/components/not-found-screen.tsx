import { Redirect, router } from 'expo-router';

import { MessageScreen } from '../../shared/components/message-screen';
import { useProfile } from '../queries/profile-queries';

export function NotFoundScreen() {
  const profile = useProfile();
  // Today is not a route until onboarding has created the profile.
  if (profile === null) return <Redirect href="/onboarding" />;
  return (
    <MessageScreen
      icon="notFound"
      title="There is no such page"
      message="The link may be mistyped, or what it led to has been deleted."
      action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
