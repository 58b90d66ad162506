import { useChangeQuestion, useDeleteQuestion } from './question-editor-queries';
import type { QuestionEditor } from './use-question-editor';
import {
  MAX_ACTIVE_QUESTION_COUNT,
  validateQuestionText,
  type CustomQuestion,
} from '../../domain/custom-question';
import { TEXT_LIMITS } from '../../domain/text';
import { BottomSheet } from '../../shared/components/bottom-sheet';
import { Button } from '../../shared/components/button';
import { ConfirmSheet } from '../../shared/components/confirm-sheet';
import { Footnote } from '../../shared/components/footnote';
import { Text } from '../../shared/components/text';
import { TextPromptSheet } from '../../shared/components/text-prompt-sheet';

interface QuestionSheetsProps {
  editor: QuestionEditor;
  questions: CustomQuestion[];
}

export function QuestionSheets({
  editor: { openSheet, closeSheet },
  questions,
}: QuestionSheetsProps) {
  if (!openSheet) return null;
  switch (openSheet.type) {
    case 'add':
      return <QuestionTextSheet questions={questions} onClose={closeSheet} />;
    case 'edit':
      return (
        <QuestionTextSheet
          question={openSheet.question}
          questions={questions}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return <DeleteQuestionSheet question={openSheet.question} onClose={closeSheet} />;
    case 'limit':
      return <ActiveLimitSheet onClose={closeSheet} />;
  }
}

interface QuestionTextSheetProps {
  /** The question to edit. Without it the sheet adds one. */
  question?: CustomQuestion;
  questions: CustomQuestion[];
  onClose: () => void;
}

function QuestionTextSheet({ question, questions, onClose }: QuestionTextSheetProps) {
  const changeQuestion = useChangeQuestion();
  const otherQuestions = questions.filter(({ id }) => id !== question?.id);

  function saveText(text: string) {
    changeQuestion.mutate(
      question ? { type: 'edit', question, text } : { type: 'add', text },
      onClose,
    );
  }

  return (
    <TextPromptSheet
      title={question ? 'Edit question' : 'New question'}
      label="Question"
      placeholder="One you want to face every evening"
      initialText={question?.text}
      limit={TEXT_LIMITS.title}
      validate={(text) => validateQuestionText(text, otherQuestions)}
      submitLabel={question ? 'Save' : 'Add question'}
      hasSaveError={changeQuestion.hasError}
      onSubmit={saveText}
      onClose={onClose}
    >
      {question && <Footnote icon="info" text="Past answers keep the question as it was asked." />}
    </TextPromptSheet>
  );
}

function DeleteQuestionSheet({
  question,
  onClose,
}: {
  question: CustomQuestion;
  onClose: () => void;
}) {
  const deleteQuestion = useDeleteQuestion();
  return (
    <ConfirmSheet
      title="Delete this question?"
      message={`“${question.text}” has no saved answers. An answer still in a draft goes with it. This cannot be undone.`}
      confirmLabel="Delete question"
      hasSaveError={deleteQuestion.hasError}
      onConfirm={() => deleteQuestion.mutate(question.id, onClose)}
      onClose={onClose}
    />
  );
}

function ActiveLimitSheet({ onClose }: { onClose: () => void }) {
  return (
    <BottomSheet
      title="The evening is full"
      onClose={onClose}
      footer={<Button label="Back to my questions" onPress={onClose} />}
    >
      <Text color="textSecondary">
        Up to {MAX_ACTIVE_QUESTION_COUNT} questions can be active. To make room, deactivate those
        you no longer need. Their answers are kept.
      </Text>
    </BottomSheet>
  );
}
