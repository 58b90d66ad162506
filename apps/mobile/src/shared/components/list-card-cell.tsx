import { radius, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';
import { createStylesHook } from '../theme/theme';

interface ListCardCellProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive cells together look like a `ListCard`. */
export function ListCardCell({ children, isFirst, isLast }: ListCardCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
