import { useLocalSearchParams } from 'expo-router';

import { findConcept } from '../../infrastructure/content/content-library';
import { BlockQuote } from '../../shared/components/block-quote';
import { joinLabels } from '../../shared/format/label-format';

/** The question of the concept that the `conceptId` route parameter names. */
export function ConceptQuestion() {
  const { conceptId } = useLocalSearchParams<{ conceptId?: string }>();
  const concept = conceptId ? findConcept(conceptId) : undefined;
  if (!concept) return null;
  return <BlockQuote label={joinLabels('To act on', concept.title)} text={concept.actQuestion} />;
}
