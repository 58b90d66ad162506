import { radius } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { TAB_ROLE } from './tab-role';
import { playHaptic } from '../haptics';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from '../hooks/use-is-narrow-window';
import { createStylesHook } from '../theme/theme';

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Four labels fit on one line of a narrow window only in a smaller font.
  const isCompact = useIsNarrowWindow();

  function selectSegment(nextValue: Value) {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => selectSegment(segment.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <Text
              variant="bodyMedium"
              color={isSelected ? 'text' : 'textSecondary'}
              style={[styles.label, isCompact && styles.compactLabel]}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: radius.card - THUMB_INSET,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 14, paddingHorizontal: 5 },
  compactLabel: { fontSize: 12 },
}));
