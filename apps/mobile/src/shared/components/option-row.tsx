import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../haptics';
import { Icon } from './icon';
import { ListRow } from './list-row';

interface OptionRowProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A row of a picker, with a tick when it is the chosen one. */
export function OptionRow({ title, detail, isSelected, onPress }: OptionRowProps) {
  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      titleVariant="heading"
      detail={detail}
      onPress={handlePress}
      trailing={
        <View style={styles.check}>{isSelected && <Icon name="check" color="primary" />}</View>
      }
    />
  );
}

const styles = StyleSheet.create({ check: { width: 22 } });
