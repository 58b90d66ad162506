import type { ColorName } from '@firsthand/design-tokens';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { DayStatus } from '../../domain/day-status';
import { useColors } from '../theme/theme';

interface DayStatusIconProps {
  status: DayStatus;
  size?: number;
  color?: ColorName;
}

/** Decorative: the row or chart that contains it speaks the status. */
export function DayStatusIcon({ status, size = 16, color = 'primary' }: DayStatusIconProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 16 16">
      <DayStatusShape status={status} fill={colors[color]} />
    </Svg>
  );
}

/** The icon's shape in a 16 by 16 box, for charts that draw many in one `Svg`. */
export function DayStatusShape({ status, fill }: { status: DayStatus; fill: string }) {
  const ring = <Circle cx={8} cy={8} r={7.2} fill="none" stroke={fill} strokeWidth={1.5} />;
  switch (status) {
    case 'done':
      return <Circle cx={8} cy={8} r={7.9} fill={fill} />;
    case 'partly':
      return (
        <>
          {ring}
          <Path d="M8 0.8a7.2 7.2 0 0 0 0 14.4z" fill={fill} />
        </>
      );
    case 'notDone':
      return ring;
    case 'notRecorded':
      return <Circle cx={8} cy={8} r={3} fill={fill} />;
    case 'noEntry':
      return <Rect x={5} y={7.25} width={6} height={1.5} rx={0.75} fill={fill} opacity={0.55} />;
    case 'future':
      return null;
  }
}
