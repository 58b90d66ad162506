import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatStage, formatUnitLeft } from './horizon-labels';
import { MAX_RING_SCALE, StageRing } from './stage-ring';
import { useCurrentTime } from '../../application/current-time';
import { getTimeLeft, type Horizon, type TimeUnit } from '../../domain/horizon';
import { SegmentedControl } from '../../shared/components/segmented-control';
import { Text } from '../../shared/components/text';
import { formatNumber } from '../../shared/format/number-format';

const UNIT_SEGMENTS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'year', label: 'Years' },
] as const;

/** Keeps five digits inside the ring on a screen 320 points wide. */
const MAX_FIGURE_SCALE = 1.2;

interface TimeLeftRingProps {
  horizon: Horizon;
  livedPercent: number;
}

export function TimeLeftRing({ horizon, livedPercent }: TimeLeftRingProps) {
  const { today } = useCurrentTime();
  const [unit, setUnit] = useState<TimeUnit>('day');
  const timeLeft = getTimeLeft(horizon, today, unit);
  const stageText = formatStage(livedPercent);
  const figureText = formatNumber(timeLeft);
  const unitText = formatUnitLeft(timeLeft, unit);

  return (
    <>
      <StageRing livedPercent={livedPercent} label={`${stageText}, ${figureText} ${unitText}`}>
        <Text variant="overline" color="accentText" maxFontSizeMultiplier={MAX_RING_SCALE}>
          {stageText}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={MAX_FIGURE_SCALE} style={styles.figure}>
          {figureText}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_RING_SCALE}>
          {unitText}
        </Text>
      </StageRing>
      <SegmentedControl
        label="Time left in"
        segments={UNIT_SEGMENTS}
        value={unit}
        onChange={setUnit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: spacing.sm, fontSize: 56, lineHeight: 62, letterSpacing: -1 },
});
