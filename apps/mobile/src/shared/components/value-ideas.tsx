import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from './chip';
import { Text } from './text';
import { findValueByName, type Value } from '../../domain/value';

const IDEAS = [
  'Craft',
  'Health',
  'Family',
  'Independence',
  'Learning',
  'Friendship',
  'Wealth',
  'Art',
];

interface ValueIdeasProps {
  existingValues: readonly Value[];
  onSelect: (name: string) => void;
}

/** Names to start from, without those that the user already has. */
export function ValueIdeas({ existingValues, onSelect }: ValueIdeasProps) {
  const names = IDEAS.filter((name) => !findValueByName(existingValues, name));
  if (names.length === 0) return null;
  return (
    <View style={styles.ideas}>
      <Text variant="overline" color="textTertiary">
        Ideas
      </Text>
      <ChipRow>
        {names.map((name) => (
          <Chip key={name} label={name} onPress={() => onSelect(name)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ ideas: { gap: spacing.sm, marginTop: spacing.xs } });
