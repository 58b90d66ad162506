import { StyleSheet, View } from 'react-native';

import { formatCountdown } from './horizon-labels';
import { useLiveFigure } from './use-live-figure';
import { countSecondsToNextPercent, type Horizon } from '../../domain/horizon';
import { Text } from '../../shared/components/text';
import { formatNumber } from '../../shared/format/number-format';

/** The only component of the screen that renders every second. */
export function Countdown({ horizon, nextPercent }: { horizon: Horizon; nextPercent: number }) {
  const secondCount = useLiveFigure(horizon, countSecondsToNextPercent);
  const { daysText, clockText, spokenText } = formatCountdown(secondCount);
  const label = `${formatNumber(nextPercent)}% arrives in`;

  return (
    <View accessible role="timer" aria-label={`${label} ${spokenText}`} style={styles.countdown}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Text variant="title">{daysText}</Text>
      <Text variant="overline" color="accentText" style={styles.clock}>
        {clockText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: 2 },
  clock: { fontSize: 13, lineHeight: 18 },
});
