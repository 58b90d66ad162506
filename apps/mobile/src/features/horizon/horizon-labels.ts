import { getStageIndex, type TimeUnit } from '../../domain/horizon';
import { formatCount } from '../../shared/format/number-format';

const STAGE_ORDINALS = ['First', 'Second', 'Third', 'Fourth'];

export function formatStage(livedPercent: number): string {
  return `${STAGE_ORDINALS[getStageIndex(livedPercent)]} quarter`;
}

/** The words after the figure: "day left", "weeks left". */
export function formatUnitLeft(count: number, unit: TimeUnit): string {
  return count === 1 ? `${unit} left` : `${unit}s left`;
}

/** `spokenText` omits the seconds, so that it does not change while a screen reader says it. */
export function formatCountdown(totalSeconds: number) {
  const days = Math.floor(totalSeconds / 86_400);
  const hours = Math.floor(totalSeconds / 3600) % 24;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const daysText = formatCount(days, 'day');
  return {
    daysText,
    clockText: [hours, minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':'),
    spokenText: `${daysText}, ${formatCount(hours, 'hour')}, ${formatCount(minutes, 'minute')}`,
  };
}
