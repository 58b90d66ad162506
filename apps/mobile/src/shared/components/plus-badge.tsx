import { Badge } from './badge';

export function PlusBadge() {
  return <Badge icon="lock" label="Plus" />;
}
