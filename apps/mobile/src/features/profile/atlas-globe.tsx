import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { useColors } from '../../shared/theme/theme';

export const GLOBE_SIZE = 92;

const RADIUS = 60;
const MERIDIAN_RADII = [RADIUS, 43, 22];
const GRID_PATH = 'M0 -60V60M-60 0H60M-56 -21H56M-56 21H56M-44 -41H44M-44 41H44';

/** Fills a square of `GLOBE_SIZE` in its parent's top right corner. */
export function AtlasGlobe() {
  const { heroAccent } = useColors();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={GLOBE_SIZE} height={GLOBE_SIZE}>
        <G
          transform="translate(66 28) rotate(18)"
          fill="none"
          stroke={heroAccent}
          strokeWidth={0.8}
          opacity={0.55}
        >
          {MERIDIAN_RADII.map((meridianRadius) => (
            <Ellipse key={meridianRadius} rx={meridianRadius} ry={RADIUS} />
          ))}
          <Path d={GRID_PATH} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: 0 } });
