import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCurrentTime } from './current-time';
import { useCustomAnswers } from './queries/custom-question-queries';
import { useDayEntry } from './queries/day-queries';
import { useAccess } from './queries/entitlement-queries';
import { useProfile } from './queries/profile-queries';
import { useServices } from './services';
import { isEveningSaved } from '../domain/check-in/evening';
import { createHorizon } from '../domain/horizon';
import type { WidgetSnapshot } from '../domain/widget-content';
import { LOCALE } from '../shared/format/locale';

/** Keeps the update's work out of the first paint and out of the transition after a save. */
const UPDATE_DELAY_MS = 1000;

/**
 * Updates the widgets at launch and when what they show changes. It shares Today's queries, and is
 * a component so that they do not re-render its parent. Mount it once the entitlement is read.
 */
export function WidgetSync(): null {
  const { widgets, crashReporter } = useServices();
  const { today, timeZone } = useCurrentTime();
  const { isEntitled } = useAccess();
  const profile = useProfile();
  const entry = useDayEntry(today);
  const customAnswers = useCustomAnswers(today);

  const isLoaded = profile !== undefined && entry !== undefined && customAnswers !== undefined;
  const { birthDate, lifespanYears } = profile ?? {};
  const isMorningDone = !!entry?.outcome;
  const isMiddayDone = !!(entry?.middayStatus || entry?.middayNote);
  const isEveningDone = isLoaded && isEveningSaved(entry, customAnswers);

  useEffect(() => {
    if (!isLoaded) return;

    function createSnapshot(): WidgetSnapshot | null {
      const hasProfile = lifespanYears !== undefined;
      if (!hasProfile) return null;
      return {
        isEntitled,
        locale: LOCALE,
        horizon: birthDate ? createHorizon(birthDate, lifespanYears, timeZone) : null,
        date: today,
        isCheckInDone: { morning: isMorningDone, midday: isMiddayDone, evening: isEveningDone },
      };
    }
    return scheduleUpdate(() => {
      widgets
        .setSnapshot(createSnapshot())
        .catch((error: Error) => crashReporter.reportError(error));
    });
  }, [
    widgets,
    crashReporter,
    isLoaded,
    isEntitled,
    birthDate,
    lifespanYears,
    timeZone,
    today,
    isMorningDone,
    isMiddayDone,
    isEveningDone,
  ]);

  return null;
}

/**
 * Runs `update` after the delay, or at once when the app leaves the foreground, where timers stop.
 * Returns a function that cancels it.
 */
function scheduleUpdate(update: () => void): () => void {
  const timer = setTimeout(runUpdate, UPDATE_DELAY_MS);
  const subscription = AppState.addEventListener('change', runUpdate);

  function cancelUpdate() {
    clearTimeout(timer);
    subscription.remove();
  }
  function runUpdate() {
    cancelUpdate();
    update();
  }
  return cancelUpdate;
}
