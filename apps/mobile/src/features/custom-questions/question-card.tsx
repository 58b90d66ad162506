import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import type { QuestionEditor } from './use-question-editor';
import { canDeleteQuestion, type CustomQuestionWithUsage } from '../../domain/custom-question';
import { Icon } from '../../shared/components/icon';
import { IconButton } from '../../shared/components/icon-button';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { TextButton } from '../../shared/components/text-button';
import { formatCount } from '../../shared/format/number-format';

interface QuestionCardProps {
  question: CustomQuestionWithUsage;
  editor: QuestionEditor;
  /** The position among the active questions. An inactive question has none. */
  position?: { index: number; isLast: boolean };
}

export function QuestionCard({ question, editor, position }: QuestionCardProps) {
  const { text, answerCount } = question;
  const usageLabel = answerCount > 0 ? formatCount(answerCount, 'answer') : 'No answers yet';
  const toggleLabel = question.active ? 'Deactivate' : 'Reactivate';

  return (
    <ListCard variant={question.active ? 'surface' : 'inset'}>
      <ListRow
        aria-label={`Edit: ${text} ${usageLabel}`}
        title={text}
        titleVariant={question.active ? 'heading' : 'proseSmall'}
        subtitle={usageLabel}
        trailing={<Icon name="edit" color="textTertiary" size={20} />}
        onPress={() => editor.openEditSheet(question)}
      />
      <View style={styles.actions}>
        <TextButton
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${text}`}
          align="start"
          onPress={() => editor.toggleQuestion(question)}
        />
        {canDeleteQuestion(question) && (
          <TextButton
            label="Delete"
            accessibilityLabel={`Delete: ${text}`}
            color="textSecondary"
            align="start"
            onPress={() => editor.openDeleteSheet(question)}
          />
        )}
        {position && <MoveButtons question={question} editor={editor} position={position} />}
      </View>
    </ListCard>
  );
}

function MoveButtons({ question, editor, position }: Required<QuestionCardProps>) {
  const isFirst = position.index === 0;
  if (isFirst && position.isLast) return null;
  return (
    <View style={styles.moveButtons}>
      <IconButton
        icon="arrowUp"
        label={`Move up: ${question.text}`}
        variant="plain"
        disabled={isFirst}
        onPress={() => editor.moveQuestion(question, position.index - 1)}
      />
      <IconButton
        icon="arrowDown"
        label={`Move down: ${question.text}`}
        variant="plain"
        disabled={position.isLast}
        onPress={() => editor.moveQuestion(question, position.index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  // The negative margin aligns the last arrow with the edit icon above it.
  moveButtons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
});
