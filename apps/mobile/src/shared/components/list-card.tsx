import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Divider } from './divider';

interface ListCardProps {
  children: ReactNode;
  variant?: 'surface' | 'inset';
}

/** A card with a divider between its children. It renders nothing when it has none. */
export function ListCard({ children, variant }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card variant={variant} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
