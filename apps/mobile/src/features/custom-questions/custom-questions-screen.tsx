import { LayoutTransition } from './layout-transition';
import { useQuestionsWithUsage } from './question-editor-queries';
import { QuestionIdeas } from './question-ideas';
import { QuestionList } from './question-list';
import { QuestionSheets } from './question-sheets';
import { useQuestionEditor } from './use-question-editor';
import { AccessGate } from '../../application/components/access-gate';
import { ScreenHeader } from '../../application/components/screen-header';
import { useAccess } from '../../application/queries/entitlement-queries';
import type { CustomQuestionWithUsage } from '../../domain/custom-question';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconButton } from '../../shared/components/icon-button';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';

export function CustomQuestionsScreen() {
  const { isEntitled } = useAccess();
  const questions = useQuestionsWithUsage();
  return (
    <AccessGate isLocked={!isEntitled} path="/custom-questions" hasOpenForm>
      {questions ? <CustomQuestionsEditor questions={questions} /> : <Screen />}
    </AccessGate>
  );
}

function CustomQuestionsEditor({ questions }: { questions: CustomQuestionWithUsage[] }) {
  const editor = useQuestionEditor(questions);

  return (
    <Screen
      header={
        <ScreenHeader
          trailing={<IconButton icon="add" label="Add a question" onPress={editor.openAddSheet} />}
        />
      }
      footer={editor.hasSaveError && <SaveErrorNotice />}
    >
      <ScreenTitle overline="Yours to ask" title="Custom questions" />
      {questions.length > 0 ? (
        <QuestionList questions={questions} editor={editor} />
      ) : (
        <EmptyState
          icon="customQuestions"
          title="What else is worth asking?"
          message="Your own questions become the last step of each evening."
        >
          <Button label="Write a question" onPress={editor.openAddSheet} />
        </EmptyState>
      )}
      {!editor.isAtLimit && (
        <LayoutTransition>
          <QuestionIdeas existingQuestions={questions} onSelect={editor.addIdea} />
        </LayoutTransition>
      )}
      <QuestionSheets editor={editor} questions={questions} />
    </Screen>
  );
}
