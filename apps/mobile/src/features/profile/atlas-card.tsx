import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AtlasGlobe, GLOBE_SIZE } from './atlas-globe';
import { useDisplayVariant } from './use-display-variant';
import type { JournalCounts } from '../../domain/journal';
import { getLeadingValue, type ValueWithUsage } from '../../domain/value';
import { HeroCard } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatCount, formatNumber } from '../../shared/format/number-format';
import { useIsLargeFont } from '../../shared/hooks/use-is-large-font';

const COUNT_LINKS = [
  { countKey: 'entryCount', singular: 'entry', plural: 'entries', path: '/history' },
  { countKey: 'valueCount', singular: 'value', plural: 'values', path: '/values' },
  { countKey: 'goalCount', singular: 'goal', plural: 'goals', path: '/goals' },
  { countKey: 'reviewCount', singular: 'review', plural: 'reviews', path: '/reviews' },
] as const;

/** Above this, four counts in the display size do not fit one row. */
const MAX_DISPLAY_COUNT = 999;

interface AtlasCardProps {
  counts: JournalCounts;
  values: readonly ValueWithUsage[];
}

export function AtlasCard({ counts, values }: AtlasCardProps) {
  const isLargeFont = useIsLargeFont();
  const leadingValue = getLeadingValue(values);
  const countVariant = useDisplayVariant(counts.entryCount > MAX_DISPLAY_COUNT);

  return (
    <HeroCard style={styles.card}>
      <AtlasGlobe />
      <View style={[styles.headline, !isLargeFont && styles.besideGlobe]}>
        <Text variant="overline" color="heroLabel" style={isLargeFont && styles.besideGlobe}>
          Your atlas
        </Text>
        <Text variant="prose" color="heroText">
          {leadingValue?.dayCount
            ? `${leadingValue.name} leads, with ${formatCount(leadingValue.dayCount, 'day')}.`
            : 'The value you serve most will be named here.'}
        </Text>
      </View>
      <View style={styles.counts}>
        {COUNT_LINKS.map(({ countKey, singular, plural, path }) => (
          <Touchable
            key={countKey}
            aria-label={formatCount(counts[countKey], singular, plural)}
            onPress={() => router.navigate(path)}
            style={styles.count}
          >
            <Text variant={countVariant} color="heroText">
              {formatNumber(counts[countKey])}
            </Text>
            <Text variant="overline" color="heroTextSecondary">
              {counts[countKey] === 1 ? singular : plural}
            </Text>
          </Touchable>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  headline: { gap: spacing.xs },
  // Reserves the globe's corner, so that no text crosses it.
  besideGlobe: {
    minHeight: GLOBE_SIZE - spacing.xl - spacing.md,
    marginRight: GLOBE_SIZE - spacing.xl,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1 },
});
