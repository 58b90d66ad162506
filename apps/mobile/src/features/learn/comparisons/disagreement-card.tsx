import { spacing, type ColorName } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { Disagreement } from '../../../domain/learn/comparison';
import { ListCard } from '../../../shared/components/list-card';
import { Text } from '../../../shared/components/text';
import { Paragraphs } from '../paragraphs';

interface DisagreementCardProps {
  disagreement: Disagreement;
  ordinal: number;
  otherSideLabel: string;
}

export function DisagreementCard({ disagreement, ordinal, otherSideLabel }: DisagreementCardProps) {
  const { question, otherView, objectivistView, otherReply } = disagreement;
  return (
    <ListCard>
      <View style={[styles.row, styles.heading]}>
        <Text variant="label" color="accentText">
          {ordinal}
        </Text>
        <Text role="heading" variant="label" style={styles.question}>
          {question}
        </Text>
      </View>
      <PositionRow label={otherSideLabel} text={otherView} />
      <PositionRow label="Objectivism" labelColor="accentText" text={objectivistView} />
      <PositionRow label="How they might reply" text={otherReply} />
    </ListCard>
  );
}

interface PositionRowProps {
  label: string;
  labelColor?: ColorName;
  text: string;
}

export function PositionRow({ label, labelColor = 'textTertiary', text }: PositionRowProps) {
  return (
    <View style={styles.row}>
      <Text variant="overline" color={labelColor}>
        {label}
      </Text>
      <Paragraphs text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, paddingVertical: 14 },
  heading: { flexDirection: 'row', columnGap: spacing.sm },
  question: { flex: 1 },
});
