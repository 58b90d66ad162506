import { spacing } from '@firsthand/design-tokens';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRANCH_LABELS } from './concept-labels';
import { ConceptRow } from './concept-row';
import { useConceptsRead } from '../../../application/queries/reading-queries';
import { BRANCHES, filterConceptsByBranch, type Concept } from '../../../domain/learn/concept';
import { buildConceptIndex, searchConcepts } from '../../../domain/learn/concept-search';
import { listConcepts } from '../../../infrastructure/content/content-library';
import { EmptyState } from '../../../shared/components/empty-state';
import { ListCard } from '../../../shared/components/list-card';
import { SearchField } from '../../../shared/components/search-field';
import { Text } from '../../../shared/components/text';
import { formatCount } from '../../../shared/format/number-format';

export function ConceptList() {
  const concepts = listConcepts();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={`Search ${formatCount(concepts.length, 'concept')}`}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() ? (
        <SearchResults query={query} />
      ) : (
        BRANCHES.map((branch) => (
          <ConceptGroup
            key={branch}
            title={BRANCH_LABELS[branch]}
            concepts={filterConceptsByBranch(concepts, branch)}
          />
        ))
      )}
    </>
  );
}

function SearchResults({ query }: { query: string }) {
  const index = useMemo(() => buildConceptIndex(listConcepts()), []);
  const matches = searchConcepts(index, query);
  if (matches.length === 0)
    return (
      <EmptyState
        icon="search"
        title="No concept matches"
        message="Try one word, such as work or guilt."
      />
    );
  return (
    <ConceptGroup title={formatCount(matches.length, 'match', 'matches')} concepts={matches} />
  );
}

function ConceptGroup({ title, concepts }: { title: string; concepts: Concept[] }) {
  const conceptsRead = useConceptsRead();
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" color="accentText">
        {title}
      </Text>
      <ListCard>
        {concepts.map((concept) => (
          <ConceptRow key={concept.id} concept={concept} isRead={concept.id in conceptsRead} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm, marginTop: spacing.xs } });
