import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CollectionCover } from './collection-cover';
import { formatCollectionStatus } from './collection-labels';
import { getCollectionPath, openRoute } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useReadingProgress } from '../../../application/queries/reading-queries';
import { isCollectionLocked, type Collection } from '../../../domain/learn/collection';
import { listCollections } from '../../../infrastructure/content/content-library';
import { Card } from '../../../shared/components/card';
import { PlusBadge } from '../../../shared/components/plus-badge';
import { Text } from '../../../shared/components/text';

/** Gives two columns on the narrowest phone, and one when the font is enlarged. */
const MIN_COLUMN_WIDTH = 134;

export function CollectionGrid() {
  return (
    <View style={styles.grid}>
      {listCollections().map((collection) => (
        <CollectionCard key={collection.id} collection={collection} />
      ))}
    </View>
  );
}

function CollectionCard({ collection }: { collection: Collection }) {
  const { fontScale } = useWindowDimensions();
  const isLocked = isCollectionLocked(collection, useAccess());
  const progress = useReadingProgress(collection.conceptIds);
  const path = getCollectionPath(collection.id);
  return (
    <Card
      onPress={() => openRoute(path, { isLocked })}
      style={[styles.card, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
    >
      <CollectionCover collectionId={collection.id} />
      <View style={styles.text}>
        <Text variant="heading" style={styles.title}>
          {collection.title}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {collection.summary}
        </Text>
        <View style={styles.status}>
          <Text variant="caption" color="textTertiary">
            {formatCollectionStatus(collection, progress)}
          </Text>
          {isLocked && <PlusBadge />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexShrink: 1, padding: 0, overflow: 'hidden' },
  text: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  title: { fontSize: 18, lineHeight: 22 },
  summary: { flexGrow: 1 },
  status: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
