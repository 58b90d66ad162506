import { spacing } from '@firsthand/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface DisclosureProps extends Pick<ListRowProps, 'title' | 'titleVariant' | 'detail' | 'icon'> {
  children: ReactNode;
}

/** A row of a `ListCard` that expands. `children` mount only while it is expanded. */
export function Disclosure({ children, ...rowProps }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="textTertiary" size={20} />
        }
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
