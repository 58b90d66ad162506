import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import { useServices } from './services';
import type { LocalDate } from '../domain/dates/local-date';
import { getLocalTime } from '../domain/dates/local-time';
import { useAppStateListener } from '../shared/hooks/use-app-state-listener';
import { useDeepLinkListener } from '../shared/hooks/use-deep-link-listener';

const MINUTE_MS = 60_000;

interface CurrentTime {
  today: LocalDate;
  hour: number;
  timeZone: string;
  /** For an event that can arrive before the foreground event. */
  refreshTime: () => void;
}

const CurrentTimeContext = createContext<CurrentTime | null>(null);

/** Reads the clock on each minute and on return to the foreground. Consumers re-render once an hour. */
export function CurrentTimeProvider({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const refreshTime = useCallback(() => setNow(clock.getNow()), [clock]);

  useAppStateListener((status) => {
    if (status === 'active') refreshTime();
  });
  // A widget's link arrives before the foreground event, and its check-in must open on today.
  useDeepLinkListener(refreshTime);
  useEffect(() => {
    const timer = setTimeout(refreshTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [refreshTime, now]);

  const timeZone = clock.getTimeZone();
  const { date: today, hour } = getLocalTime(now, timeZone);
  const currentTime = useMemo(
    () => ({ today, hour, timeZone, refreshTime }),
    [today, hour, timeZone, refreshTime],
  );
  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}

export function useCurrentTime(): CurrentTime {
  const currentTime = use(CurrentTimeContext);
  if (!currentTime) throw new Error('useCurrentTime requires a CurrentTimeProvider');
  return currentTime;
}
