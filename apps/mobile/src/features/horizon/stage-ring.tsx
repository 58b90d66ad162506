import { sizes } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAnimatedPercent } from './use-animated-percent';
import { useColors } from '../../shared/theme/theme';

/** The ring grows with the font size up to this factor, which also limits the text inside it. */
export const MAX_RING_SCALE = 1.4;

const VIEW_BOX_SIZE = 248;
const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = 112;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: 13, fill: 'none' };

/** A cross in the background colour, which divides the ring into its four stages. */
const STAGE_GAPS_PATH = `M${CENTER} 0V${VIEW_BOX_SIZE}M0 ${CENTER}H${VIEW_BOX_SIZE}`;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface StageRingProps {
  livedPercent: number;
  /** The spoken summary, which replaces `children` for a screen reader. */
  label: string;
  /** At the default font size. */
  diameter?: number;
  children: ReactNode;
}

export function StageRing({
  livedPercent,
  label,
  diameter = VIEW_BOX_SIZE,
  children,
}: StageRingProps) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(MAX_RING_SCALE, Math.max(1, fontScale));
  const size = Math.min(diameter * scale, width - 2 * sizes.screenMargin);

  const animatedPercent = useAnimatedPercent(livedPercent);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedPercent.get() / 100),
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(animatedPercent.get() / 100) * 360}deg` }],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle {...RING_PROPS} stroke={colors.border} />
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          <AnimatedCircle
            {...RING_PROPS}
            stroke={colors.primary}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
        <Path d={STAGE_GAPS_PATH} stroke={colors.background} strokeWidth={7} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, markerStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle
            cx={CENTER}
            cy={CENTER - RADIUS}
            r={10}
            fill={colors.accent}
            stroke={colors.background}
            strokeWidth={3}
          />
        </Svg>
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The rotated marker layer's corners would otherwise take touches from neighbouring controls.
  ring: { alignSelf: 'center', overflow: 'hidden' },
  content: { alignItems: 'center', justifyContent: 'center' },
});
