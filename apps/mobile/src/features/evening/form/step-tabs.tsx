import { radius, sizes, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import type { EveningStep } from '../../../domain/check-in/evening-form';
import { TAB_ROLE } from '../../../shared/components/tab-role';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { createStylesHook } from '../../../shared/theme/theme';

const STEP_LABELS: Record<EveningStep, string> = {
  outcome: 'Outcome',
  obstacle: 'Obstacle',
  avoided: 'Avoided',
  customQuestions: 'Yours',
};

interface StepTabsProps {
  steps: EveningStep[];
  currentStep: EveningStep;
  onSelect: (step: EveningStep) => void;
}

export function StepTabs({ steps, currentStep, onSelect }: StepTabsProps) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Steps" style={styles.tabs}>
      {steps.map((step, index) => (
        <Touchable
          key={step}
          role={TAB_ROLE}
          aria-selected={step === currentStep}
          onPress={() => onSelect(step)}
          style={styles.tab}
        >
          <View style={[styles.bar, index <= steps.indexOf(currentStep) && styles.reachedBar]} />
          <Text
            variant="overline"
            color={step === currentStep ? 'accentText' : 'textTertiary'}
            style={styles.label}
          >
            {STEP_LABELS[step]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: sizes.screenMargin,
  },
  tab: { flexGrow: 1, gap: 6, paddingTop: spacing.xs },
  bar: { height: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
  // The longest label's width, which makes the tabs equal until an enlarged font wraps them.
  label: { minWidth: 64 },
}));
