import { spacing } from '@firsthand/design-tokens';
import { View, type AccessibilityProps } from 'react-native';

import { playHaptic } from '../haptics';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { createStylesHook } from '../theme/theme';

interface CheckboxProps extends AccessibilityProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange, ...accessibilityProps }: CheckboxProps) {
  const styles = useStyles();

  function toggleChecked() {
    playHaptic('toggle');
    onChange(!isChecked);
  }

  return (
    <Touchable
      {...accessibilityProps}
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" color="onPrimary" size={18} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
