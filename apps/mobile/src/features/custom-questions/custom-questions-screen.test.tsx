import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildCustomAnswer,
  buildCustomQuestion,
  buildCustomQuestions,
  buildDay,
} from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { listCustomAnswers } from '../../infrastructure/database/custom-answer-repository';
import { listCustomQuestions } from '../../infrastructure/database/custom-question-repository';

const ANSWER_DATE = '2027-01-11';
const LIMIT_MESSAGE = /^Up to 10 questions can be active/;
const INACTIVE_QUESTION = buildCustomQuestion('old', { active: false });
const ANSWER_RECORDS = {
  days: [buildDay(ANSWER_DATE)],
  customAnswers: [buildCustomAnswer('1', ANSWER_DATE)],
};

const openEditor = (customQuestions = [], records = {}) =>
  renderApp({
    url: '/custom-questions',
    isEntitled: true,
    journal: { customQuestions, ...records },
  });
const getButton = (name) => screen.getByRole('button', { name });
const readQuestions = (app) => app.database.read(listCustomQuestions);

async function readActiveTexts(app) {
  return (await readQuestions(app)).filter(({ active }) => active).map(({ text }) => text);
}

async function addQuestion(text) {
  await pressButton('Add a question');
  fillField('Question', text);
  await pressButton('Add question');
}

test("a free user's deep link opens the paywall", async () => {
  const app = await renderApp({ url: '/custom-questions' });

  expect(app.getPathname()).toBe('/paywall');
});

test('the empty state offers to write a question', async () => {
  await openEditor();
  await pressButton('Write a question');

  expect(screen.getByRole('heading', { name: 'New question' })).toBeVisible();
});

describe('adding', () => {
  test('appends the question', async () => {
    const app = await openEditor(buildCustomQuestions(1));
    await addQuestion('What did you learn?');

    expect(await readActiveTexts(app)).toEqual(['Question 1?', 'What did you learn?']);
  });

  test('rejects a duplicate', async () => {
    await openEditor(buildCustomQuestions(1));
    await addQuestion('question 1?');

    expect(screen.getByText('You already ask this question.')).toBeVisible();
  });

  test('shows a write failure and keeps the text', async () => {
    const app = await openEditor();
    app.database.failNextCommits(Infinity);
    await addQuestion('What did you learn?');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What did you learn?');
  });
});

describe('an idea', () => {
  test('moves from the ideas to the questions when pressed', async () => {
    await openEditor();
    await pressButton(/^Add idea: Rationality/);

    expect(getButton(/^Edit: Which fact changed your mind/)).toBeVisible();
    expect(screen.queryByText('Rationality')).toBeNull();
  });

  test('is added once by a double tap', async () => {
    const app = await openEditor();
    fireEvent.press(getButton(/^Add idea: Rationality/));
    await pressButton(/^Add idea: Rationality/);

    expect(await readQuestions(app)).toHaveLength(1);
  });
});

describe('editing', () => {
  async function editFirstQuestion(text) {
    await pressButton(/^Edit: Question 1/);
    fillField('Question', text);
    await pressButton('Save');
  }

  test('changes the text and keeps the position', async () => {
    const app = await openEditor(buildCustomQuestions(2));
    await editFirstQuestion('Why?');

    expect(await readActiveTexts(app)).toEqual(['Why?', 'Question 2?']);
  });

  test('accepts a change of letter case only', async () => {
    const app = await openEditor(buildCustomQuestions(1));
    await editFirstQuestion('QUESTION 1?');

    expect(await readActiveTexts(app)).toEqual(['QUESTION 1?']);
  });

  test('leaves the question text of past answers unchanged', async () => {
    const app = await openEditor(buildCustomQuestions(1), ANSWER_RECORDS);
    await editFirstQuestion('Why?');

    const answers = await app.database.read((sql) => listCustomAnswers(sql, ANSWER_DATE));
    expect(answers).toMatchObject([{ questionText: 'Question 1?' }]);
  });
});

describe('reordering', () => {
  test.each(['Move down: Question 1?', 'Move up: Question 2?'])(
    '"%s" swaps two active questions across an inactive one',
    async (buttonName) => {
      const app = await openEditor([...buildCustomQuestions(2), INACTIVE_QUESTION]);
      await pressButton(buttonName);

      expect(await readActiveTexts(app)).toEqual(['Question 2?', 'Question 1?']);
    },
  );

  test('is disabled beyond the ends of the list', async () => {
    await openEditor(buildCustomQuestions(2));

    expect(getButton('Move up: Question 1?')).toBeDisabled();
    expect(getButton('Move down: Question 2?')).toBeDisabled();
  });

  test('announces the new position', async () => {
    await openEditor(buildCustomQuestions(3));
    await pressButton('Move down: Question 2?');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Moved to position 3',
    );
  });

  test('shows a write failure', async () => {
    const app = await openEditor(buildCustomQuestions(2));
    app.database.failNextCommits(Infinity);
    await pressButton('Move down: Question 1?');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});

describe('activation', () => {
  test('Deactivate keeps the question and its answers', async () => {
    const app = await openEditor(buildCustomQuestions(1), ANSWER_RECORDS);
    await pressButton('Deactivate: Question 1?');

    expect(await readQuestions(app)).toMatchObject([{ id: '1', active: false }]);
    expect(screen.getByText('1 answer')).toBeVisible();
  });

  test('Reactivate appends the question to the active ones', async () => {
    const app = await openEditor([INACTIVE_QUESTION, ...buildCustomQuestions(2)]);
    await pressButton('Reactivate: Question old?');

    expect(await readActiveTexts(app)).toEqual(['Question 1?', 'Question 2?', 'Question old?']);
  });
});

describe('deleting', () => {
  test('removes an unanswered question after confirmation', async () => {
    const app = await openEditor(buildCustomQuestions(2));
    await pressButton('Delete: Question 1?');
    await pressButton('Delete question');

    expect(await readQuestions(app)).toMatchObject([{ id: '2' }]);
  });

  test('is offered only for a question without answers', async () => {
    await openEditor(buildCustomQuestions(2), ANSWER_RECORDS);

    expect(getButton(/^Delete/)).toHaveAccessibleName('Delete: Question 2?');
  });

  test('shows a write failure', async () => {
    const app = await openEditor(buildCustomQuestions(1));
    app.database.failNextCommits(Infinity);
    await pressButton('Delete: Question 1?');
    await pressButton('Delete question');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});

describe('the active limit', () => {
  test.each(['Add a question', 'Reactivate: Question old?'])(
    'is explained on "%s"',
    async (buttonName) => {
      await openEditor([...buildCustomQuestions(10), INACTIVE_QUESTION]);
      await pressButton(buttonName);

      expect(screen.getByText(LIMIT_MESSAGE)).toBeVisible();
    },
  );

  test('hides the ideas once reached', async () => {
    await openEditor(buildCustomQuestions(9));
    await pressButton(/^Add idea: Pride/);

    expect(screen.queryByText('Ideas')).toBeNull();
  });

  test('applies to two additions that are queued together', async () => {
    const app = await openEditor(buildCustomQuestions(9));
    fireEvent.press(getButton(/^Add idea: Justice/));
    await pressButton(/^Add idea: Pride/);

    expect(await readActiveTexts(app)).toHaveLength(10);
  });

  test('leaves an import of 12 questions active', async () => {
    await openEditor(buildCustomQuestions(12));

    expect(screen.getAllByRole('button', { name: /^Deactivate/ })).toHaveLength(12);
  });
});
