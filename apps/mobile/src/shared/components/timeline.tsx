import { spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { DayStatusIcon } from './day-status-icon';
import { Text } from './text';
import type { DayStatus } from '../../domain/day-status';
import { createStylesHook } from '../theme/theme';

export interface TimelineItem {
  label: string;
  text?: string | null;
  /** Replaces the item's dot on the rail. */
  dayStatus?: DayStatus;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }) {
  const styles = useStyles();
  return (
    <View>
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={index} style={styles.item}>
            <View style={styles.rail}>
              <DayStatusIcon status={item.dayStatus ?? 'notRecorded'} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.content, !isLast && styles.separated]}>
              <Text variant="overline" color="textTertiary">
                {item.label}
              </Text>
              {!!item.text && (
                <Text variant="prose" selectable>
                  {item.text}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  content: { flex: 1, gap: 2 },
  separated: { paddingBottom: spacing.md },
}));
