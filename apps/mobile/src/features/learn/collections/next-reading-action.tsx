import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { getConceptPath } from '../../../application/navigation';
import {
  isStarterCollection,
  type Collection,
  type ReadingProgress,
} from '../../../domain/learn/collection';
import type { Concept } from '../../../domain/learn/concept';
import { Button } from '../../../shared/components/button';
import { Text } from '../../../shared/components/text';

interface NextReadingActionProps {
  collection: Collection;
  progress: ReadingProgress;
  nextConcept: Concept;
}

export function NextReadingAction({ collection, progress, nextConcept }: NextReadingActionProps) {
  const openConcept = () => router.navigate(getConceptPath(nextConcept.id, collection.id));

  if (isStarterCollection(collection) && progress.status === 'doneToday')
    return (
      <>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Today’s concept is read. Tomorrow: {nextConcept.title}.
        </Text>
        <Button label="Read ahead" variant="secondary" onPress={openConcept} />
      </>
    );

  const verb = progress.status === 'notStarted' ? 'Start' : 'Continue';
  return <Button label={`${verb} with ${nextConcept.title}`} onPress={openConcept} />;
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
