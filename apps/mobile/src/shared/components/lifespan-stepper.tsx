import { spacing } from '@firsthand/design-tokens';
import { useWindowDimensions, View } from 'react-native';

import { MAX_LIFESPAN_YEARS, MIN_LIFESPAN_YEARS, parseLifespanYears } from '../../domain/lifespan';
import { DEFAULT_LIFESPAN_YEARS } from '../../domain/profile';
import { playHaptic } from '../haptics';
import { Card } from './card';
import { FieldLabel } from './field-label';
import { FieldMessage } from './field-message';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput } from './text-input';
import { useIsLargeFont } from '../hooks/use-is-large-font';
import { createStylesHook } from '../theme/theme';

const LABEL = 'Lifespan to plan for';

/** Fits three digits at the default font size. */
const INPUT_WIDTH = 48;

interface LifespanStepperProps {
  value: string;
  error?: string;
  onChange: (lifespanText: string) => void;
}

/** A number of years that can be typed or stepped. */
export function LifespanStepper({ value, error, onChange }: LifespanStepperProps) {
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const { fontScale } = useWindowDimensions();

  function addYears(yearCount: number) {
    const years = (parseLifespanYears(value) || DEFAULT_LIFESPAN_YEARS) + yearCount;
    playHaptic('selection');
    onChange(String(Math.min(MAX_LIFESPAN_YEARS, Math.max(MIN_LIFESPAN_YEARS, years))));
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={LABEL} />
      <Card style={[styles.box, !!error && styles.invalid]}>
        <IconButton icon="subtract" label="One year less" onPress={() => addYears(-1)} />
        <View style={[styles.value, !isLargeFont && styles.inlineValue]}>
          <TextInput
            aria-label={LABEL}
            value={value}
            onChangeText={onChange}
            variant="title"
            multiline={false}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={{ width: INPUT_WIDTH * fontScale, textAlign: isLargeFont ? 'center' : 'right' }}
          />
          <Text variant="title" style={!isLargeFont && styles.inlineUnit}>
            years
          </Text>
        </View>
        <IconButton icon="add" label="One year more" onPress={() => addYears(1)} />
      </Card>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, alignItems: 'center' },
  inlineValue: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6 },
  inlineUnit: { marginRight: spacing.lg },
}));
