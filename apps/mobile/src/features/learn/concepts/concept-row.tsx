import { router } from 'expo-router';

import { getConceptPath } from '../../../application/navigation';
import type { Concept } from '../../../domain/learn/concept';
import { Icon } from '../../../shared/components/icon';
import { ListRow } from '../../../shared/components/list-row';

interface ConceptRowProps {
  concept: Concept;
  isRead: boolean;
  overline?: string;
  collectionId?: string;
}

export function ConceptRow({ concept, isRead, overline, collectionId }: ConceptRowProps) {
  const { id, title, summary } = concept;
  return (
    <ListRow
      aria-label={[overline, title, isRead && 'read', summary].filter(Boolean).join(', ')}
      overline={overline}
      title={title}
      titleVariant="heading"
      subtitle={summary}
      trailing={isRead ? <Icon name="check" color="primary" size={20} /> : undefined}
      onPress={() => router.navigate(getConceptPath(id, collectionId))}
    />
  );
}
