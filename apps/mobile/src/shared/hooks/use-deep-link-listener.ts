import { addEventListener } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` for each link that reaches the running app, but not for one that launches it. */
export function useDeepLinkListener(listener: (url: string) => void): void {
  const handleLink = useEffectEvent(listener);
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  }, []);
}
