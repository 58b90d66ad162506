import { useMemo } from 'react';

import { MessageRing } from './message-ring';
import { ProgressCard } from './progress-card';
import { TimeLeftRing } from './time-left-ring';
import { useLiveFigure } from './use-live-figure';
import { useCurrentTime } from '../../application/current-time';
import type { LocalDate } from '../../domain/dates/local-date';
import { createHorizon, getLivedPercent, isBeyondHorizon } from '../../domain/horizon';

interface HorizonFiguresProps {
  birthDate: LocalDate;
  lifespanYears: number;
}

export function HorizonFigures({ birthDate, lifespanYears }: HorizonFiguresProps) {
  const { timeZone } = useCurrentTime();
  const horizon = useMemo(
    () => createHorizon(birthDate, lifespanYears, timeZone),
    [birthDate, lifespanYears, timeZone],
  );
  const livedPercent = useLiveFigure(horizon, getLivedPercent);

  return (
    <>
      {isBeyondHorizon(livedPercent) ? (
        <MessageRing livedPercent={livedPercent} message="Beyond your chosen horizon" />
      ) : (
        <TimeLeftRing horizon={horizon} livedPercent={livedPercent} />
      )}
      <ProgressCard horizon={horizon} livedPercent={livedPercent} />
    </>
  );
}
