import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { SAVE_ERROR, TODAY } from '../../../test/constants';
import {
  AVOIDED_QUESTION,
  getChoice,
  MORNING,
  OBSTACLE_QUESTION,
  openEvening,
  pressChoice,
  readEntry,
  RULE_QUESTION,
} from '../../../test/evening-helpers';
import { listRerenderedFields } from '../../../test/rerendered-fields';
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressButton,
  pressRadio,
  pressTab,
  waitForDoubleTapGuard,
} from '../../../test/user-actions';
import { listCustomAnswers } from '../../infrastructure/database/custom-answer-repository';
import { TAB_ROLE } from '../../shared/components/tab-role';

const QUESTION = { id: 'q1', text: 'What did you enjoy?', active: true, order: 0 };

const getStepTab = (name) => screen.getByRole(TAB_ROLE, { name });

describe('questions', () => {
  test("the first quotes the morning's outcome, value and midday answer", async () => {
    await openEvening({ day: { middayStatus: 'yes' } });

    expect(screen.getByText('This morning · Craft · On it at midday')).toBeVisible();
    expect(screen.getByText(MORNING.outcome)).toBeVisible();
  });

  test("the second step quotes the morning's obstacle and rule", async () => {
    await openEvening();
    await pressButton('Next');

    expect(screen.getByText(MORNING.obstacle)).toBeVisible();
    expect(screen.getByText(MORNING.ifThen)).toBeVisible();
  });

  test('a switch at midday is quoted with its note', async () => {
    await openEvening({ day: { middayStatus: 'switched', middayNote: 'A leak on site' } });

    expect(screen.getByText('Switched at midday')).toBeVisible();
    expect(screen.getByText('A leak on site')).toBeVisible();
  });

  test('a morning without obstacle or rule gets general words and "Not applicable"', async () => {
    await openEvening({ day: { obstacle: '', ifThen: '' } });
    await pressTab('Obstacle');

    expect(screen.getByRole('heading', { name: 'Did something get in the way?' })).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Not applicable' })).toBeChecked();
  });

  test('nothing is preselected on the first step', async () => {
    await openEvening();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('pressing the selected choice clears it', async () => {
    await openEvening();
    await pressRadio('Partly');
    await pressRadio('Partly');

    expect(screen.getByRole('radio', { name: 'Partly' })).not.toBeChecked();
  });

  test('"Not applicable" is preselected once the obstacle did not appear', async () => {
    await openEvening();
    await pressTab('Obstacle');
    await pressChoice(OBSTACLE_QUESTION, 'No');

    expect(getChoice(RULE_QUESTION, 'Not applicable')).toBeChecked();
  });

  test('the hint links to the Evasion concept', async () => {
    const app = await openEvening();
    await pressTab('Avoided');
    await pressButton('Read about evasion');

    expect(app.getPathname()).toBe('/concept/evasion');
  });

  test('the hint follows the answers', async () => {
    await openEvening();
    await pressTab('Obstacle');
    await pressChoice(RULE_QUESTION, 'No');
    await pressButton('Next');

    expect(screen.getByText(/You set your rule aside/)).toBeVisible();
  });
});

describe('without a morning entry', () => {
  test('the day is stored with an empty outcome', async () => {
    const app = await openEvening({ journal: { days: [] } });
    expect(screen.getByText('No outcome set')).toBeVisible();
    await pressRadio('No');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ outcome: '', evDone: 'no' });
  });

  test('"Add one" returns with the outcome quoted and the typed text kept', async () => {
    await openEvening({ journal: { days: [] } });
    fillField('Work completed', 'Drew all day');
    await pressButton('Add one');
    fillField('What will you finish today?', 'Roof plan');
    await pressButton('Save');

    expect(screen.getByText('Roof plan')).toBeVisible();
    expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Drew all day');
  });
});

describe('steps', () => {
  test('screen-reader focus moves to the new question', async () => {
    await openEvening();
    await pressButton('Next');
    await advanceTime(300);

    const [element, eventName] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([element.props.children, eventName]).toEqual([OBSTACLE_QUESTION, 'focus']);
  });

  if (Platform.OS === 'android') {
    test('the back button goes to the previous step', async () => {
      const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
      await openEvening();
      await pressTab('Avoided');
      const [, handleBackPress] = addListenerSpy.mock.lastCall;
      act(() => void handleBackPress());

      expect(getStepTab('Obstacle')).toBeSelected();
    });
  }

  test('there is no Yours step without an active question', async () => {
    await openEvening({ journal: { customQuestions: [{ ...QUESTION, active: false }] } });

    expect(screen.queryByRole(TAB_ROLE, { name: 'Yours' })).toBeNull();
  });

  test('a draft is restored on the step where it was left', async () => {
    const app = await openEvening();
    await pressTab('Avoided');
    fillField(AVOIDED_QUESTION, 'The call');
    await app.restartApp('/evening');

    expect(screen.getByText('Draft restored.')).toBeVisible();
    expect(screen.getByLabelText(AVOIDED_QUESTION)).toHaveDisplayValue('The call');
  });

  test('moving between steps alone leaves no draft', async () => {
    const app = await openEvening();
    await pressTab('Avoided');
    await app.restartApp('/evening');

    expect(screen.queryByText('Draft restored.')).toBeNull();
  });

  test('a keystroke re-renders no other field', async () => {
    await openEvening();
    const rerenderedLabels = await listRerenderedFields(async () => {
      fillField('Work completed', 'D');
      await advanceTime(400);
    });

    expect(rerenderedLabels).toEqual(['Work completed']);
  });
});

describe('saving', () => {
  test('the three choices take six taps from Today', async () => {
    const app = await openEvening({ url: '/' });
    await pressButton('Close the day');
    await pressRadio('Partly');
    await pressButton('Next');
    await pressChoice(OBSTACLE_QUESTION, 'Yes');
    await pressChoice(RULE_QUESTION, 'No');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({
      ...MORNING,
      evDone: 'partly',
      obstacleAppeared: true,
      followedRule: 'no',
    });
  });

  test('work completed is stored apart from the result', async () => {
    const app = await openEvening();
    fillField('Work completed', ' Drew the plans ');
    fillField('Result achieved', 'Nine sheets');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({
      workDone: 'Drew the plans',
      result: 'Nine sheets',
    });
  });

  test('needs at least one answer', async () => {
    const app = await openEvening({ journal: { days: [] } });
    await pressButton('Save');

    expect(screen.getByText(/Answer this, or any other question/)).toBeVisible();
    expect(await readEntry(app)).toBeNull();
  });

  test('a custom answer is stored with its question', async () => {
    const app = await openEvening({ journal: { customQuestions: [QUESTION] } });
    await pressTab('Yours');
    fillField(QUESTION.text, 'The walk');
    await waitForDoubleTapGuard();
    await pressButton('Close the day');

    expect(await app.database.read((sql) => listCustomAnswers(sql, TODAY))).toMatchObject([
      { questionText: QUESTION.text, text: 'The walk' },
    ]);
  });

  test('10,000 characters are stored whole', async () => {
    const app = await openEvening();
    fillField('Work completed', '😀'.repeat(10_000));
    await pressButton('Save');

    expect((await readEntry(app)).workDone).toBe('😀'.repeat(10_000));
  });

  test('text over the limit on another step is shown and kept', async () => {
    await openEvening();
    await pressTab('Avoided');
    fillField(AVOIDED_QUESTION, 'a'.repeat(10_001));
    await pressTab('Outcome');
    await pressButton('Save');

    expect(screen.getByText(/^Keep this to 10,000 characters/)).toBeVisible();
    expect(screen.getByLabelText(AVOIDED_QUESTION)).toHaveDisplayValue('a'.repeat(10_001));
  });

  test('a failed save shows the error and keeps the answers', async () => {
    const app = await openEvening();
    app.database.failNextCommits(Infinity);
    await pressRadio('Yes');
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
  });

  test('a double tap on Save writes once', async () => {
    const app = await openEvening();
    await pressRadio('Yes');
    await advanceTime(400);
    const writeSpy = jest.spyOn(app.database, 'write');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(writeSpy).toHaveBeenCalledTimes(1);
  });

  test('the second tap of a double tap does not dismiss the summary', async () => {
    await openEvening();
    await pressRadio('Yes');
    await pressTab('Avoided');
    await waitForDoubleTapGuard();
    await pressButton('Close the day');
    await pressButton('Done');

    expect(screen.getByText('Day closed.')).toBeVisible();
  });

  test('an Evening lower in the stack does not overwrite one opened above it', async () => {
    const app = await openEvening();
    await pressRadio('Yes');
    act(() => router.push(`/evening?date=${TODAY}`));
    await flushUpdates();
    fillField('Work completed', 'Drew the plans');
    await pressButton('Save');
    await waitForDoubleTapGuard();
    await pressButton('Done');
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ evDone: 'yes', workDone: 'Drew the plans' });
  });

  test('a draft can be reopened after Plus lapses', async () => {
    const app = await openEvening();
    fillField('Work completed', 'Drew the plans');
    await pressButton('Close');
    app.billing.store.setState({ ownedPlan: null });
    await flushUpdates();
    await pressButton(/^Evening/);

    expect(screen.getByLabelText('Work completed')).toHaveDisplayValue('Drew the plans');
  });

  test('an open form still saves after Plus lapses', async () => {
    const app = await openEvening();
    await pressRadio('Yes');
    app.billing.store.setState({ ownedPlan: null });
    await flushUpdates();
    await pressButton('Save');

    expect(await readEntry(app)).toMatchObject({ evDone: 'yes' });
  });
});
