import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { getCheckbox, listVisibleActions, swipeAction } from '../../../test/action-helpers';
import { buildAction, buildGoal } from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { renderApp } from '../../../test/render-app';
import { readActions } from '../../../test/test-database';
import { advanceTime, flushUpdates, pressButton } from '../../../test/user-actions';

const ALL_ACTIONS = ['Draw', 'Run', 'Call'];

const queryUndoButton = () => screen.queryByRole('button', { name: 'Undo' });

function openToday() {
  const actions = [buildAction('Draw'), buildAction('Run', { done: true }), buildAction('Call')];
  return renderApp({ journal: { goals: [buildGoal('practice')], actions } });
}

function fireRemoveAction(text) {
  fireEvent(getCheckbox(text), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

test('acceptance 4: Undo returns a swiped action, and without Undo it is gone after a restart', async () => {
  const app = await openToday();
  await swipeAction('Run');
  expect(listVisibleActions()).toEqual(['Draw', 'Call']);
  await advanceTime(4900);
  await pressButton('Undo');
  expect(listVisibleActions()).toEqual(ALL_ACTIONS);

  await swipeAction('Run');
  await advanceTime(5000);
  expect(queryUndoButton()).toBeNull();
  await app.restartApp();
  expect(listVisibleActions()).toEqual(['Draw', 'Call']);
});

test.each([
  ['is short', { translationX: -40 }],
  ['goes right', { translationX: 200 }],
  ['is cancelled by the system', { state: State.CANCELLED }],
])('a swipe that %s removes nothing', async (_condition, endEvent) => {
  await openToday();
  await swipeAction('Run', endEvent);

  expect(listVisibleActions()).toEqual(ALL_ACTIONS);
});

test('a short, fast swipe removes the action', async () => {
  await openToday();
  await swipeAction('Run', { translationX: -60, velocityX: -1200 });

  expect(listVisibleActions()).toEqual(['Draw', 'Call']);
});

test('Undo restores the same record at the same position', async () => {
  const app = await openToday();
  const expectedActions = await readActions(app.database);
  await swipeAction('Run');
  await pressButton('Undo');

  expect(await readActions(app.database)).toEqual(expectedActions);
});

test('the accessibility action removes and announces it', async () => {
  await openToday();
  AccessibilityInfo.announceForAccessibility.mockClear();
  fireRemoveAction('Run');
  await flushUpdates();

  expect(listVisibleActions()).toEqual(['Draw', 'Call']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Action removed. Undo is available.',
  );
});

test('a restart before the timeout keeps the removal', async () => {
  const app = await openToday();
  await swipeAction('Run');
  await app.restartApp();

  expect(listVisibleActions()).toEqual(['Draw', 'Call']);
});

describe('several removals', () => {
  test('are all restored by one Undo, also when their writes overlap', async () => {
    await openToday();
    fireRemoveAction('Call');
    fireRemoveAction('Draw');
    await flushUpdates();
    expect(screen.getByText('2 actions removed')).toBeVisible();
    await pressButton('Undo');

    expect(listVisibleActions()).toEqual(ALL_ACTIONS);
  });

  test('each restart the timeout', async () => {
    await openToday();
    await swipeAction('Draw');
    await advanceTime(4000);
    await swipeAction('Run');
    await advanceTime(4000);

    expect(queryUndoButton()).toBeVisible();
  });

  test('leave out one whose timeout has passed', async () => {
    await openToday();
    await swipeAction('Draw');
    await advanceTime(5000);
    await swipeAction('Run');
    await pressButton('Undo');

    expect(listVisibleActions()).toEqual(['Run', 'Call']);
  });
});

describe('after leaving the screen', () => {
  test('Undo still works on return', async () => {
    await openToday();
    await swipeAction('Run');
    await pressButton('Goals');
    await pressButton('Back');
    await pressButton('Undo');

    expect(listVisibleActions()).toEqual(ALL_ACTIONS);
  });

  test('Undo is not offered once the goal is deleted', async () => {
    const app = await openToday();
    await swipeAction('Run');
    await pressButton('Goals');
    await pressButton('Goal practice');
    await pressButton('Delete');
    await pressButton('Delete goal');
    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
    expect(queryUndoButton()).toBeNull();
  });
});

test('a failed removal keeps the action and shows the error', async () => {
  const app = await openToday();
  app.database.failNextCommits(2);
  await swipeAction('Run');

  expect(listVisibleActions()).toEqual(ALL_ACTIONS);
  expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  expect(queryUndoButton()).toBeNull();
});

describe('a failed Undo', () => {
  async function failUndo() {
    const app = await openToday();
    await swipeAction('Run');
    app.database.failNextCommits(2);
    await pressButton('Undo');
  }

  test('shows the error and can be retried after the timeout', async () => {
    await failUndo();
    await advanceTime(10_000);
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    await pressButton('Undo');

    expect(listVisibleActions()).toEqual(ALL_ACTIONS);
  });

  test('can be dismissed', async () => {
    await failUndo();
    await pressButton('Dismiss');

    expect(queryUndoButton()).toBeNull();
  });
});
