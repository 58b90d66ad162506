import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAY_STATUS_LABELS, getEntryStatus } from '../../../domain/day-status';
import type { MentorRequest } from '../../../infrastructure/mentor/mentor-client';
import { ListCard } from '../../../shared/components/list-card';
import { Text } from '../../../shared/components/text';
import { FOLLOWED_RULE_LABELS, getObstacleLabel } from '../../../shared/format/answer-labels';

const LABEL_WIDTH = 74;
const MIN_TEXT_WIDTH = 150;

/** Shows the request itself, so what the user agrees to cannot differ from what is sent. */
export function MentorConsent({ request }: { request: MentorRequest }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Text color="textSecondary">
        This day, and only this day, goes through our server to an outside AI service, which writes
        a reply. Our server checks your purchase and keeps none of your words.
      </Text>
      <ListCard variant="inset">
        {listSentFields(request).map(([label, text]) => (
          <View key={label} style={styles.row}>
            <Text
              variant="overline"
              color="textTertiary"
              style={{ width: LABEL_WIDTH * fontScale }}
            >
              {label}
            </Text>
            <Text
              variant="proseSmall"
              style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
            >
              {text}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
}

function listSentFields({ day, valueName }: MentorRequest) {
  const answers = [
    day.evDone && DAY_STATUS_LABELS[getEntryStatus(day)],
    day.obstacleAppeared !== null && getObstacleLabel(day.obstacleAppeared),
    day.followedRule && FOLLOWED_RULE_LABELS[day.followedRule],
  ];
  return Object.entries({
    Outcome: day.outcome,
    Value: valueName,
    Obstacle: day.obstacle,
    Rule: day.ifThen,
    Answers: answers.flatMap((answer) => (answer ? `${answer}.` : [])).join(' '),
    Work: day.workDone,
    Result: day.result,
    Avoided: day.avoided,
  }).filter(([, text]) => text);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
