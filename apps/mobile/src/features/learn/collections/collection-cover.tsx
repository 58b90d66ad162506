import { coverColors } from '@firsthand/design-tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COVER_GEOMETRY, COVER_HEIGHT, COVER_WIDTH } from './cover-geometry';
import { useColors } from '../../../shared/theme/theme';

interface CollectionCoverProps {
  collectionId: string;
  style?: StyleProp<ViewStyle>;
}

export function CollectionCover({ collectionId, style }: CollectionCoverProps) {
  const { heroAccent } = useColors();
  const geometry = COVER_GEOMETRY[collectionId];
  if (!geometry) throw new Error(`COVER_GEOMETRY has no entry for collectionId "${collectionId}"`);

  const { color, strokePath, fillPath } = geometry;
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: coverColors[color] }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}>
        <Path d={strokePath} fill="none" stroke={heroAccent} strokeWidth={0.7} opacity={0.75} />
        <Path d={fillPath} fill={heroAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: COVER_WIDTH / COVER_HEIGHT, overflow: 'hidden' },
});
