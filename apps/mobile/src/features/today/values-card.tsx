import { router } from 'expo-router';

import { LinkCard } from './link-card';
import { getLeadingValue, type ValueWithUsage } from '../../domain/value';
import { formatCount } from '../../shared/format/number-format';

export function ValuesCard({ values }: { values: ValueWithUsage[] }) {
  const leadingValue = getLeadingValue(values);
  const status = leadingValue
    ? `${leadingValue.name}, ${formatCount(leadingValue.dayCount, 'day')}`
    : 'Name your first';
  return (
    <LinkCard
      icon="value"
      title="Values"
      status={status}
      onPress={() => router.navigate('/values')}
    />
  );
}
