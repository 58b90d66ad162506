import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { formatOutcomeNumber } from './review-labels';
import { Text } from '../../shared/components/text';

interface OutcomeListProps {
  outcomes: readonly string[];
  isOnHero?: boolean;
}

export function OutcomeList({ outcomes, isOnHero }: OutcomeListProps) {
  return (
    <View style={styles.list}>
      {outcomes.map((outcome, index) => (
        <View key={index} style={styles.row}>
          <Text aria-hidden variant="overline" color={isOnHero ? 'heroLabel' : 'accentText'}>
            {formatOutcomeNumber(index)}
          </Text>
          <Text
            selectable
            variant={isOnHero ? 'proseLarge' : 'prose'}
            color={isOnHero ? 'heroText' : 'text'}
            style={styles.outcome}
          >
            {outcome}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  outcome: { flex: 1 },
});
