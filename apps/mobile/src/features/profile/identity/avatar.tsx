import { coverColors, radius, skylineColors } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AVATAR_DESIGNS } from './avatar-designs';
import type { AvatarKey } from '../../../domain/profile';
import { useColors } from '../../../shared/theme/theme';

/** A circle as wide as its parent. */
export function Avatar({ avatarKey }: { avatarKey: AvatarKey }) {
  const { heroAccent } = useColors();
  const { color, disc, silhouettePath, strokePath } = AVATAR_DESIGNS[avatarKey];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: coverColors[color] }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={42} fill="none" stroke={heroAccent} opacity={0.45} />
        <Circle {...disc} fill={heroAccent} />
        <Path d={silhouettePath} fill={skylineColors.evening.frontRow} fillRule="evenodd" />
        <Path d={strokePath} fill="none" stroke={heroAccent} strokeWidth={1.2} opacity={0.85} />
        <Circle cx={50} cy={50} r={50} fill="none" stroke={coverColors[color]} strokeWidth={5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: '100%', aspectRatio: 1, borderRadius: radius.pill, overflow: 'hidden' },
});
