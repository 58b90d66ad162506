import { router } from 'expo-router';

import { getCollectionPath, getConceptPath } from '../../application/navigation';
import { useReadingProgress } from '../../application/queries/reading-queries';
import { STARTER_COLLECTION_ID } from '../../domain/learn/collection';
import { STARTER_INDEX } from '../../infrastructure/content/starter-index';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { joinLabels } from '../../shared/format/label-format';

/** The thirty-day starter's next concept, from its first day until its last has been read. */
export function StarterRow() {
  const { status, nextIndex } = useReadingProgress(STARTER_INDEX.map(({ id }) => id));
  const nextConcept = STARTER_INDEX[nextIndex];
  if (status === 'notStarted' || !nextConcept) return null;

  const isDue = status === 'due';
  const path = isDue
    ? getConceptPath(nextConcept.id, STARTER_COLLECTION_ID)
    : getCollectionPath(STARTER_COLLECTION_ID);
  return (
    <ListCard>
      <ListRow
        icon="learn"
        title={`${isDue ? 'Today’s concept' : 'Tomorrow'}: ${nextConcept.title}`}
        subtitle={joinLabels('Thirty days', `Day ${nextIndex + 1}`)}
        onPress={() => router.navigate(path)}
      />
    </ListCard>
  );
}
