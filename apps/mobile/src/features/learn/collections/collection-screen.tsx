import { heroRadius } from '@firsthand/design-tokens';
import { useLocalSearchParams } from 'expo-router';

import { CollectionCover } from './collection-cover';
import { formatReadCount } from './collection-labels';
import { NextReadingAction } from './next-reading-action';
import { AccessGate } from '../../../application/components/access-gate';
import { NotFoundScreen } from '../../../application/components/not-found-screen';
import { ScreenHeader } from '../../../application/components/screen-header';
import { getCollectionPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useConceptsRead, useReadingProgress } from '../../../application/queries/reading-queries';
import {
  isCollectionLocked,
  isStarterCollection,
  type Collection,
} from '../../../domain/learn/collection';
import {
  findCollection,
  listCollectionConcepts,
} from '../../../infrastructure/content/content-library';
import { ListCard } from '../../../shared/components/list-card';
import { ProgressBar } from '../../../shared/components/progress-bar';
import { Screen } from '../../../shared/components/screen';
import { Section } from '../../../shared/components/section';
import { ArticleTitle } from '../article-title';
import { ConceptRow } from '../concepts/concept-row';
import { Paragraphs } from '../paragraphs';

export function CollectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const access = useAccess();
  const collection = findCollection(id);
  if (!collection) return <NotFoundScreen />;
  return (
    <AccessGate isLocked={isCollectionLocked(collection, access)} path={getCollectionPath(id)}>
      <CollectionPage key={id} collection={collection} />
    </AccessGate>
  );
}

function CollectionPage({ collection }: { collection: Collection }) {
  const conceptsRead = useConceptsRead();
  const progress = useReadingProgress(collection.conceptIds);
  const concepts = listCollectionConcepts(collection);
  const nextConcept = concepts[progress.nextIndex];
  return (
    <Screen
      header={<ScreenHeader title="Collection" />}
      footer={
        nextConcept && (
          <NextReadingAction
            collection={collection}
            progress={progress}
            nextConcept={nextConcept}
          />
        )
      }
    >
      <CollectionCover collectionId={collection.id} style={heroRadius} />
      <ArticleTitle title={collection.title} summary={collection.summary} />
      <Paragraphs text={collection.introduction} />
      <Section title={formatReadCount(collection, progress)}>
        {progress.readCount > 0 && <ProgressBar ratio={progress.readCount / concepts.length} />}
      </Section>
      <ListCard>
        {concepts.map((concept, index) => (
          <ConceptRow
            key={concept.id}
            concept={concept}
            collectionId={collection.id}
            overline={isStarterCollection(collection) ? `Day ${index + 1}` : undefined}
            isRead={concept.id in conceptsRead}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
