import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { LayoutTransition } from './layout-transition';
import { QuestionCard } from './question-card';
import type { QuestionEditor } from './use-question-editor';
import { listActiveQuestions, type CustomQuestionWithUsage } from '../../domain/custom-question';
import { Section } from '../../shared/components/section';
import { Text } from '../../shared/components/text';
import { formatNumber } from '../../shared/format/number-format';

interface QuestionListProps {
  questions: CustomQuestionWithUsage[];
  editor: QuestionEditor;
}

export function QuestionList({ questions, editor }: QuestionListProps) {
  const activeQuestions = listActiveQuestions(questions);
  const inactiveQuestions = questions.filter((question) => !question.active);

  return (
    <View style={styles.list}>
      <Text color="textSecondary">{describeActiveCount(activeQuestions.length)}</Text>
      {activeQuestions.map((question, index) => (
        <LayoutTransition key={question.id}>
          <QuestionCard
            question={question}
            editor={editor}
            position={{ index, isLast: index === activeQuestions.length - 1 }}
          />
        </LayoutTransition>
      ))}
      {inactiveQuestions.length > 0 && (
        <LayoutTransition>
          <Section title="Inactive">
            <Text color="textSecondary">No longer asked. Their answers are kept.</Text>
          </Section>
        </LayoutTransition>
      )}
      {inactiveQuestions.map((question) => (
        <LayoutTransition key={question.id}>
          <QuestionCard question={question} editor={editor} />
        </LayoutTransition>
      ))}
    </View>
  );
}

function describeActiveCount(activeCount: number): string {
  if (activeCount === 0) return 'None of your questions is active.';
  if (activeCount === 1) return 'Each evening ends with this question.';
  return `Each evening ends with these ${formatNumber(activeCount)} questions.`;
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
