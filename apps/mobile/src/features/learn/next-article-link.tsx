import { router } from 'expo-router';

import { Icon } from '../../shared/components/icon';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';

interface NextArticleLinkProps {
  label: string;
  title: string;
  path: string;
}

/** Replaces the current page, so that Back returns to the list however many pages were read. */
export function NextArticleLink({ label, title, path }: NextArticleLinkProps) {
  return (
    <ListCard>
      <ListRow
        overline={label}
        title={title}
        titleVariant="heading"
        trailing={<Icon name="arrowRight" color="textSecondary" size={20} />}
        onPress={() => router.replace(path)}
      />
    </ListCard>
  );
}
