import { useLocalSearchParams } from 'expo-router';

import { DimNotesSection } from './dim-notes-section';
import { DisagreementCard, PositionRow } from './disagreement-card';
import { FrameworkLink } from './framework-link';
import { AccessGate } from '../../../application/components/access-gate';
import { NotFoundScreen } from '../../../application/components/not-found-screen';
import { ScreenHeader } from '../../../application/components/screen-header';
import { getComparisonPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import type { Comparison } from '../../../domain/learn/comparison';
import { findComparison, listComparisons } from '../../../infrastructure/content/content-library';
import { Footnote } from '../../../shared/components/footnote';
import { ListCard } from '../../../shared/components/list-card';
import { Screen } from '../../../shared/components/screen';
import { Section } from '../../../shared/components/section';
import { ArticleTitle } from '../article-title';
import { NextArticleLink } from '../next-article-link';

export function ComparisonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isEntitled } = useAccess();
  const comparison = findComparison(id);
  if (!comparison) return <NotFoundScreen />;
  return (
    <AccessGate isLocked={!isEntitled} path={getComparisonPath(id)}>
      <ComparisonPage key={id} comparison={comparison} />
    </AccessGate>
  );
}

function ComparisonPage({ comparison }: { comparison: Comparison }) {
  const comparisons = listComparisons();
  const comparisonIndex = comparisons.indexOf(comparison);
  const nextComparison = comparisons[comparisonIndex + 1];
  return (
    <Screen
      header={<ScreenHeader title={`Comparison ${comparisonIndex + 1} of ${comparisons.length}`} />}
    >
      <ArticleTitle title={comparison.title} summary={comparison.summary} />
      <ListCard>
        <PositionRow
          label="Their position, first"
          labelColor="accentText"
          text={comparison.otherPosition}
        />
      </ListCard>
      <Section title="Where the two disagree">
        {comparison.disagreements.map((disagreement, index) => (
          <DisagreementCard
            key={disagreement.question}
            disagreement={disagreement}
            ordinal={index + 1}
            otherSideLabel={comparison.otherSideLabel}
          />
        ))}
      </Section>
      <DimNotesSection notes={comparison.dimNotes} />
      <FrameworkLink />
      <Section title="Read them first-hand">
        {comparison.primaryTexts.map((primaryText) => (
          <Footnote key={primaryText} icon="learn" text={primaryText} />
        ))}
      </Section>
      {nextComparison && (
        <NextArticleLink
          label="Next comparison"
          title={nextComparison.title}
          path={getComparisonPath(nextComparison.id)}
        />
      )}
    </Screen>
  );
}
