import { router } from 'expo-router';

import { getDimFramework } from '../../../infrastructure/content/content-library';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';

export function FrameworkLink() {
  return (
    <ListCard>
      <ListRow
        icon="info"
        title={getDimFramework().title}
        subtitle="The comparisons’ framework"
        onPress={() => router.navigate('/framework')}
      />
    </ListCard>
  );
}
