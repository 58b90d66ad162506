import { sizes, spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';

interface ListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'
> {
  /** Stays above the list. */
  header?: ReactNode;
  /** Scrolls with the list, above its first item. */
  children: ReactNode;
  /** Scrolls with the list, below its last item. */
  listFooter?: ReactNode;
}

/** `Screen` for a list that grows with the journal and so must be virtualised. */
export function ListScreen<Item>({
  header,
  children,
  listFooter,
  ...listProps
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <FlatList
        {...listProps}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={[styles.block, !!header && styles.belowHeader]}>{children}</View>
        }
        ListFooterComponent={<View style={styles.block}>{listFooter}</View>}
        contentContainerStyle={{
          paddingHorizontal: sizes.screenMargin,
          paddingBottom: insets.bottom,
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  block: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  belowHeader: { paddingTop: spacing.xs },
}));
