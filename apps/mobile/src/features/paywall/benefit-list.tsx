import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { FREE_HISTORY_DAY_COUNT } from '../../domain/access';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';

const BENEFITS = [
  'Midday and evening check-ins',
  'All 12 collections and 19 comparisons',
  'The mentor, when you ask for it',
  'Your own evening questions',
  'Home-screen widgets',
  `History older than ${FREE_HISTORY_DAY_COUNT} days`,
];

export function BenefitList() {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon name="check" color="accentText" size={20} />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 7, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
