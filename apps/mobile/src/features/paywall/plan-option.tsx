import { radius, sizes, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { formatPrice, formatTrial } from './product-labels';
import type { Product } from '../../infrastructure/billing/billing';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { PLAN_LABELS } from '../../shared/format/plan-format';
import { playHaptic } from '../../shared/haptics';
import { createStylesHook } from '../../shared/theme/theme';

interface PlanOptionProps {
  product: Product;
  isCurrent: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  product,
  isCurrent,
  isSelected,
  disabled,
  onSelect,
}: PlanOptionProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  const name = PLAN_LABELS[product.plan];
  const note = isCurrent ? 'Current plan' : product.trial && formatTrial(product.trial);
  const price = formatPrice(product);

  function handlePress() {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, note, price].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.name}>
        <Text variant="label" color={color}>
          {name}
        </Text>
        {!!note && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      <Text variant="label" color={color}>
        {price}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.lg - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.lg - 2,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
