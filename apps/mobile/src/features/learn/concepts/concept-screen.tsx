import { spacing } from '@firsthand/design-tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { formatConceptContext, VIRTUE_LABELS } from './concept-labels';
import { ReadingRecorder } from './reading-recorder';
import { NotFoundScreen } from '../../../application/components/not-found-screen';
import { ScreenHeader } from '../../../application/components/screen-header';
import { getConceptPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { isCollectionLocked, type Collection } from '../../../domain/learn/collection';
import { sortConceptsByBranch, type Concept } from '../../../domain/learn/concept';
import {
  findCollection,
  findConcept,
  listCollectionConcepts,
  listConcepts,
} from '../../../infrastructure/content/content-library';
import { Badge } from '../../../shared/components/badge';
import { Button } from '../../../shared/components/button';
import { HeroCard } from '../../../shared/components/hero-card';
import { Screen } from '../../../shared/components/screen';
import { Text } from '../../../shared/components/text';
import { ArticleTitle } from '../article-title';
import { NextArticleLink } from '../next-article-link';
import { Paragraphs } from '../paragraphs';

export function ConceptScreen() {
  const { id, collectionId } = useLocalSearchParams<{ id: string; collectionId?: string }>();
  const collection = useParentCollection(id, collectionId);
  const concept = findConcept(id);
  if (!concept) return <NotFoundScreen />;

  const sequence = collection
    ? listCollectionConcepts(collection)
    : sortConceptsByBranch(listConcepts());
  const nextConcept = sequence[sequence.indexOf(concept) + 1];
  return (
    <Screen key={id} header={<ScreenHeader title={formatConceptContext(concept, collection)} />}>
      <ReadingRecorder conceptId={id} />
      <ArticleTitle title={concept.title} summary={concept.summary} />
      <View style={styles.tags}>
        {concept.virtueTags.map((virtue) => (
          <Badge key={virtue} label={VIRTUE_LABELS[virtue]} />
        ))}
      </View>
      <Paragraphs text={concept.body} />
      <ActQuestionCard concept={concept} />
      {nextConcept && (
        <NextArticleLink
          label="Next concept"
          title={nextConcept.title}
          path={getConceptPath(nextConcept.id, collection?.id)}
        />
      )}
    </Screen>
  );
}

/** Ignores a `collectionId` that is unknown, locked or does not contain `conceptId`. */
function useParentCollection(conceptId: string, collectionId?: string): Collection | undefined {
  const access = useAccess();
  const collection = collectionId ? findCollection(collectionId) : undefined;
  if (!collection?.conceptIds.includes(conceptId)) return undefined;
  return isCollectionLocked(collection, access) ? undefined : collection;
}

function ActQuestionCard({ concept }: { concept: Concept }) {
  return (
    <HeroCard style={styles.separated}>
      <Text role="heading" variant="overline" color="heroLabel">
        A question to act on
      </Text>
      <Text variant="proseLarge" color="heroText">
        {concept.actQuestion}
      </Text>
      <Button
        label="Take it into today"
        variant="hero"
        onPress={() => router.navigate(`/morning?conceptId=${concept.id}`)}
        style={styles.separated}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  separated: { marginTop: spacing.sm },
});
