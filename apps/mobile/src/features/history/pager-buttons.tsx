import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';

interface PagerButtonsProps {
  unit: 'day' | 'month';
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function PagerButtons({ unit, hasNext, onPrevious, onNext }: PagerButtonsProps) {
  return (
    <View style={styles.row}>
      <IconButton icon="chevronLeft" label={`Previous ${unit}`} onPress={onPrevious} />
      <IconButton icon="chevronRight" label={`Next ${unit}`} disabled={!hasNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
