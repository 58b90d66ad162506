import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Countdown } from './countdown';
import { PercentGrid } from './percent-grid';
import {
  countFilledCells,
  getNextPercent,
  isBeyondHorizon,
  type Horizon,
} from '../../domain/horizon';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { formatNumber } from '../../shared/format/number-format';

/** Fits "100% arrives in" at the default font size. A larger font wraps the figures below the grid. */
const FIGURES_WIDTH = 120;

interface ProgressCardProps {
  horizon: Horizon;
  livedPercent: number;
}

export function ProgressCard({ horizon, livedPercent }: ProgressCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        <PercentGrid filledCount={countFilledCells(livedPercent)} />
      </View>
      <View style={[styles.figures, { width: FIGURES_WIDTH * fontScale }]}>
        <View accessible style={styles.lived}>
          <Text variant="overline" color="textTertiary">
            Lived
          </Text>
          <Text variant="title">{formatNumber(livedPercent)}%</Text>
        </View>
        {isBeyondHorizon(livedPercent) ? (
          <Text color="textSecondary">Choose a longer lifespan to plan further.</Text>
        ) : (
          <Countdown horizon={horizon} nextPercent={getNextPercent(livedPercent)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  grid: { flexGrow: 1, flexBasis: 108 },
  figures: { maxWidth: '100%', gap: spacing.lg },
  lived: { gap: 2 },
});
