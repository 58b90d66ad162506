import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FormChoiceGroup } from '../../../application/forms/form-choice-group';
import type { FormDraft } from '../../../application/forms/form-draft';
import { resolveFollowedRule, type EveningFields } from '../../../domain/check-in/evening-form';
import type { DayEntry, FollowedRuleAnswer } from '../../../domain/day-entry';
import { BlockQuote } from '../../../shared/components/block-quote';
import { ChoiceGroup, type Choice } from '../../../shared/components/choice-group';
import { Divider } from '../../../shared/components/divider';
import { FocusedHeading } from '../../../shared/components/focused-heading';
import { Text } from '../../../shared/components/text';

const OBSTACLE_CHOICES: Choice<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const FOLLOWED_RULE_CHOICES: Choice<FollowedRuleAnswer>[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'na', label: 'Not applicable' },
];

interface ObstacleStepProps {
  form: FormDraft<EveningFields>;
  entry: DayEntry | null;
}

export function ObstacleStep({ form, entry }: ObstacleStepProps) {
  const followedRule = useStore(form.store, (state) => resolveFollowedRule(state.fields, entry));
  const obstacleQuestion = entry?.obstacle
    ? 'Did the obstacle appear?'
    : 'Did something get in the way?';
  const ifThenQuestion = entry?.ifThen
    ? 'Did you follow your own rule?'
    : 'Did you follow a rule of your own?';

  return (
    <>
      <FocusedHeading>{obstacleQuestion}</FocusedHeading>
      {!!entry?.obstacle && <BlockQuote label="You expected" text={entry.obstacle} />}
      <FormChoiceGroup
        form={form}
        name="obstacleAppeared"
        label={obstacleQuestion}
        choices={OBSTACLE_CHOICES}
      />
      <View style={styles.divider}>
        <Divider />
      </View>
      <Text role="heading" variant="title">
        {ifThenQuestion}
      </Text>
      {!!entry?.ifThen && <BlockQuote label="Your rule" text={entry.ifThen} />}
      <ChoiceGroup
        label={ifThenQuestion}
        choices={FOLLOWED_RULE_CHOICES}
        value={followedRule}
        onChange={(choice) => form.setFields({ followedRule: choice })}
      />
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginTop: spacing.md, marginBottom: spacing.sm } });
