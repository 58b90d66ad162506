import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../../application/services';
import type { Horizon } from '../../domain/horizon';

const SECOND_MS = 1000;

/**
 * Evaluates `getFigure` on each clock second while the screen is focused. The caller re-renders
 * only when the result changes. Both arguments must keep their identity between renders.
 */
export function useLiveFigure(
  horizon: Horizon,
  getFigure: (horizon: Horizon, now: Date) => number,
): number {
  const { clock } = useServices();
  const [figure, setFigure] = useState(() => getFigure(horizon, clock.getNow()));

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function updateFigure() {
        const now = clock.getNow();
        setFigure(getFigure(horizon, now));
        timer = setTimeout(updateFigure, SECOND_MS - (now.getTime() % SECOND_MS));
      }
      updateFigure();
      return () => clearTimeout(timer);
    }, [clock, getFigure, horizon]),
  );

  return figure;
}
