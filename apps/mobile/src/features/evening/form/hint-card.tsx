import { spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { FormDraft } from '../../../application/forms/form-draft';
import { getConceptPath } from '../../../application/navigation';
import { resolveFollowedRule, type EveningFields } from '../../../domain/check-in/evening-form';
import { getEveningHintKind, type EveningHintKind } from '../../../domain/check-in/evening-hint';
import type { DayEntry } from '../../../domain/day-entry';
import { Card } from '../../../shared/components/card';
import { Text } from '../../../shared/components/text';
import { TextButton } from '../../../shared/components/text-button';

const HINTS: Record<EveningHintKind, string> = {
  finished: 'You finished. Was there something harder that this outcome let you put off?',
  unfinishedWithRuleFollowed:
    'You kept your rule and it is still unfinished. What did the plan leave out?',
  ruleNotFollowed: 'You set your rule aside. What did you tell yourself at that moment?',
  unfinishedWithoutObstacle:
    'The obstacle never came, and it is unfinished. What did you turn to instead?',
  switched: 'You switched at midday. Was the new task more important, or only easier to face?',
  general: 'Which thought did you hurry past? Stay with it for one sentence.',
};

interface HintCardProps {
  form: FormDraft<EveningFields>;
  entry: DayEntry | null;
}

export function HintCard({ form, entry }: HintCardProps) {
  const hintKind = useStore(form.store, ({ fields }) =>
    getEveningHintKind({
      ...fields,
      followedRule: resolveFollowedRule(fields, entry),
      middayStatus: entry?.middayStatus ?? null,
    }),
  );
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="accentText">
        A way in
      </Text>
      <Text variant="proseItalic">{HINTS[hintKind]}</Text>
      <TextButton
        label="Read about evasion"
        align="start"
        onPress={() => router.navigate(getConceptPath('evasion'))}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  link: { alignSelf: 'flex-start', marginTop: -spacing.xs },
});
