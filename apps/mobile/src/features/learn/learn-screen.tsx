import { useState } from 'react';

import { CollectionGrid } from './collections/collection-grid';
import { ComparisonList } from './comparisons/comparison-list';
import { ConceptList } from './concepts/concept-list';
import { QuoteList } from './quotes/quote-list';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { SegmentedControl } from '../../shared/components/segmented-control';

const SEGMENTS = [
  { value: 'concepts', label: 'Concepts' },
  { value: 'collections', label: 'Collections' },
  { value: 'comparisons', label: 'Comparisons' },
  { value: 'quotes', label: 'Quotes' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

export function LearnScreen() {
  const [segment, setSegment] = useState<Segment>('concepts');
  return (
    <Screen>
      <ScreenTitle overline="Ideas to act on" title="Learn" />
      <SegmentedControl label="Library" segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'concepts' && <ConceptList />}
      {segment === 'collections' && <CollectionGrid />}
      {segment === 'comparisons' && <ComparisonList />}
      {segment === 'quotes' && <QuoteList />}
    </Screen>
  );
}
