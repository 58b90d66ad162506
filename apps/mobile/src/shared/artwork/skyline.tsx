import { skylineColors, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import {
  BACK_ROW_PATH,
  FRONT_ROW_PATH,
  HALO_OFFSETS,
  LIGHT_SOURCES,
  MOON_PATH,
  SKYLINE_BOX,
  TOWER_LINES_PATH,
  WINDOW_GROUP_PATHS,
} from './skyline-geometry';
import type { DayPart } from '../../domain/dates/local-time';
import { useColors } from '../theme/theme';

/** Room above and to the left of the buildings for the halo rings, in the geometry's units. */
const HALO_MARGIN = 70;

interface SkylineProps {
  dayPart: DayPart;
  /** The width of the buildings in points. */
  width?: number;
  /** Lights the evening's windows one group after another. */
  isAnimated?: boolean;
}

/** Fills its parent with the sky and stands the buildings at the bottom right, at a fixed size. */
export function Skyline({ dayPart, width = 172, isAnimated }: SkylineProps) {
  const { heroAccent, heroLabel } = useColors();
  const palette = skylineColors[dayPart];
  const light = LIGHT_SOURCES[dayPart];
  const isEvening = dayPart === 'evening';

  return (
    <View aria-hidden style={styles.layer}>
      <Sky topColor={palette.skyTop} bottomColor={palette.skyBottom} />
      <SkylineCanvas width={width}>
        {HALO_OFFSETS.map((offset, index) => (
          <Circle
            key={offset}
            cx={light.x}
            cy={light.y}
            r={light.radius + offset}
            fill="none"
            stroke={heroAccent}
            strokeWidth={SKYLINE_BOX.width / width}
            opacity={light.haloOpacity / (index + 1)}
          />
        ))}
        {isEvening ? (
          <Path d={MOON_PATH} fill={heroLabel} />
        ) : (
          <Circle cx={light.x} cy={light.y} r={light.radius} fill={heroAccent} />
        )}
        <Path d={BACK_ROW_PATH} fill={palette.backRow} />
        <Path d={FRONT_ROW_PATH} fill={palette.frontRow} />
        {!isEvening && (
          <Path d={TOWER_LINES_PATH} stroke={heroAccent} strokeWidth={0.6} opacity={0.55} />
        )}
      </SkylineCanvas>
      {isEvening &&
        WINDOW_GROUP_PATHS.map((path, index) => (
          <Animated.View
            key={path}
            entering={
              isAnimated
                ? FadeIn.duration(TRANSITION_DURATION_MS).delay(
                    (index + 1) * TRANSITION_DURATION_MS,
                  )
                : undefined
            }
            style={styles.layer}
          >
            <SkylineCanvas width={width}>
              <Path d={path} fill={heroAccent} />
            </SkylineCanvas>
          </Animated.View>
        ))}
    </View>
  );
}

function Sky({ topColor, bottomColor }: { topColor: string; bottomColor: string }) {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function SkylineCanvas({ width, children }: { width: number; children: ReactNode }) {
  const scale = width / SKYLINE_BOX.width;
  const boxWidth = SKYLINE_BOX.width + HALO_MARGIN;
  const boxHeight = SKYLINE_BOX.height + HALO_MARGIN;
  return (
    <Svg
      width={boxWidth * scale}
      height={boxHeight * scale}
      viewBox={`${-HALO_MARGIN} ${-HALO_MARGIN} ${boxWidth} ${boxHeight}`}
      style={styles.canvas}
    >
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  canvas: { position: 'absolute', right: 0, bottom: 0 },
});
