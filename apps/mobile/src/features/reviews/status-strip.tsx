import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { DatedStatus } from '../../domain/day-status';
import { DayStatusShape } from '../../shared/components/day-status-icon';
import { useColors } from '../../shared/theme/theme';

const SHAPE_SIZE = 16;
const COLUMN_WIDTH = 21;

interface StatusStripProps {
  statuses: readonly DatedStatus[];
  columnCount?: number;
  /** Sets the width. The shapes scale to fill it. */
  style: StyleProp<ViewStyle>;
}

/** A line of small status icons in one `Svg`. Decorative: its row or chart speaks the counts. */
export function StatusStrip({ statuses, columnCount = statuses.length, style }: StatusStripProps) {
  const colors = useColors();
  const width = (columnCount - 1) * COLUMN_WIDTH + SHAPE_SIZE;
  return (
    <View aria-hidden style={[style, { aspectRatio: width / SHAPE_SIZE }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${SHAPE_SIZE}`}>
        {statuses.map(({ date, status }, index) => (
          <G key={date} transform={`translate(${index * COLUMN_WIDTH} 0)`}>
            <DayStatusShape status={status} fill={colors.primary} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
