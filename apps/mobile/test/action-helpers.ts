import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, pressElement } from './user-actions';

export function listVisibleActions() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function pressCheckbox(name) {
  return pressElement(getCheckbox(name));
}

/** `endEvent` overrides fields of the gesture's last event. */
export async function swipeAction(actionId, endEvent = {}) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`action-${actionId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX: -200, velocityX: 0, ...endEvent },
    ]),
  );
  await flushUpdates();
}
