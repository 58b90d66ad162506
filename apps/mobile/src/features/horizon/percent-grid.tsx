import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedPercent } from './use-animated-percent';
import { useColors } from '../../shared/theme/theme';

const COLUMN_COUNT = 10;
const CELL_COUNT = COLUMN_COUNT * COLUMN_COUNT;
const CELL_SIZE = 14;
const CELL_GAP = 3;
const CELL_PITCH = CELL_SIZE + CELL_GAP;
const CORNER_RADIUS = 3;
const GRID_SIZE = COLUMN_COUNT * CELL_PITCH;

/** A rounded square, clockwise from the start of its top edge. */
function buildCellPath(index: number): string {
  const left = (index % COLUMN_COUNT) * CELL_PITCH + CELL_GAP / 2;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_PITCH + CELL_GAP / 2;
  const edgeLength = CELL_SIZE - 2 * CORNER_RADIUS;
  const arc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  return [
    `M${left + CORNER_RADIUS} ${top}`,
    `h${edgeLength}${arc} ${CORNER_RADIUS} ${CORNER_RADIUS}`,
    `v${edgeLength}${arc} -${CORNER_RADIUS} ${CORNER_RADIUS}`,
    `h-${edgeLength}${arc} -${CORNER_RADIUS} -${CORNER_RADIUS}`,
    `v-${edgeLength}${arc} ${CORNER_RADIUS} -${CORNER_RADIUS}z`,
  ].join('');
}

const CELL_PATHS = Array.from({ length: CELL_COUNT }, (_, index) => buildCellPath(index));
const GRID_PATH = CELL_PATHS.join('');

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The filled cells are one path that gains a cell at a time, so only one node is animated. */
export function PercentGrid({ filledCount }: { filledCount: number }) {
  const colors = useColors();
  const animatedCount = useAnimatedPercent(filledCount);
  const filledProps = useAnimatedProps(() => ({
    d: CELL_PATHS.slice(0, Math.round(animatedCount.get())).join(''),
  }));
  const nextCellPath = CELL_PATHS[filledCount];

  return (
    <View
      accessible
      role="img"
      aria-label={`${filledCount} of ${CELL_COUNT} cells filled`}
      style={styles.grid}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        <Path d={GRID_PATH} fill={colors.surfaceMuted} />
        <AnimatedPath testID="filled-cells" fill={colors.primary} animatedProps={filledProps} />
        {!!nextCellPath && (
          <Path d={nextCellPath} fill={colors.surface} stroke={colors.accent} strokeWidth={1.2} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { width: '100%', aspectRatio: 1 } });
