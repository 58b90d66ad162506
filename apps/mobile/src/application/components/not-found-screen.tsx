import { router } from 'expo-router';

import { MessageScreen } from '../../shared/components/message-screen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon="notFound"
      title="There is no such page"
      message="The link may be mistyped, or what it led to has been deleted."
      action={{ label: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
