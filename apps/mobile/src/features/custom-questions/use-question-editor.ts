import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useChangeQuestion, type QuestionChange } from './question-editor-queries';
import { isActiveLimitReached, type CustomQuestion } from '../../domain/custom-question';
import { playHaptic } from '../../shared/haptics';

type OpenSheet =
  | { type: 'add' }
  | { type: 'limit' }
  | { type: 'edit'; question: CustomQuestion }
  | { type: 'delete'; question: CustomQuestion };

export type QuestionEditor = ReturnType<typeof useQuestionEditor>;

/** The editor's actions, and the sheet that one of them has opened. */
export function useQuestionEditor(questions: readonly CustomQuestion[]) {
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const changeQuestion = useChangeQuestion();
  const isAtLimit = isActiveLimitReached(questions);

  function applyChange(change: QuestionChange, announcement: string) {
    changeQuestion.mutate(change, () => {
      playHaptic('selection');
      AccessibilityInfo.announceForAccessibility(announcement);
    });
  }

  return {
    openSheet,
    isAtLimit,
    hasSaveError: changeQuestion.hasError,
    closeSheet: () => setOpenSheet(null),
    openAddSheet: () => setOpenSheet({ type: isAtLimit ? 'limit' : 'add' }),
    openEditSheet: (question: CustomQuestion) => setOpenSheet({ type: 'edit', question }),
    openDeleteSheet: (question: CustomQuestion) => setOpenSheet({ type: 'delete', question }),
    addIdea: (text: string) => applyChange({ type: 'add', text }, 'Question added'),
    moveQuestion(question: CustomQuestion, targetIndex: number) {
      applyChange({ type: 'move', question, targetIndex }, `Moved to position ${targetIndex + 1}`);
    },
    toggleQuestion(question: CustomQuestion) {
      if (question.active) applyChange({ type: 'deactivate', question }, 'Question deactivated');
      else if (isAtLimit) setOpenSheet({ type: 'limit' });
      else applyChange({ type: 'reactivate', question }, 'Question reactivated');
    },
  };
}
