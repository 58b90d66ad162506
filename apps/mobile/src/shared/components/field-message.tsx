import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { getTextLength } from '../../domain/text';
import { formatNumber } from '../format/number-format';
import { useAnnouncement } from '../hooks/use-announcement';

const COUNTER_THRESHOLD_RATIO = 0.9;

interface FieldMessageProps {
  error?: string;
  /** With `limit`, shows a counter once `text` comes near it. */
  text?: string;
  limit?: number;
}

/** The line under a field: its error and its length counter. */
export function FieldMessage({ error, text = '', limit = Infinity }: FieldMessageProps) {
  useAnnouncement(error);
  const length = getTextLength(text);
  const hasCounter = length >= limit * COUNTER_THRESHOLD_RATIO;
  if (!error && !hasCounter) return null;

  return (
    <View style={styles.row}>
      {!!error && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
      {hasCounter && (
        <Text variant="caption" color={length > limit ? 'danger' : 'textTertiary'}>
          {formatNumber(length)} / {formatNumber(limit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  error: { flex: 1 },
});
