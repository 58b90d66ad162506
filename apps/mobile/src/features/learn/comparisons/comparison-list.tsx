import { FrameworkLink } from './framework-link';
import { getComparisonPath } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useOpenPaidRoute } from '../../../application/use-open-paid-route';
import { listComparisons } from '../../../infrastructure/content/content-library';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { PlusBadge } from '../../../shared/components/plus-badge';

export function ComparisonList() {
  const { isEntitled } = useAccess();
  const openPaidRoute = useOpenPaidRoute();
  return (
    <>
      <FrameworkLink />
      <ListCard>
        {listComparisons().map(({ id, title, summary }) => (
          <ListRow
            key={id}
            title={title}
            titleVariant="heading"
            subtitle={summary}
            badge={!isEntitled && <PlusBadge />}
            onPress={() => openPaidRoute(getComparisonPath(id))}
          />
        ))}
      </ListCard>
    </>
  );
}
