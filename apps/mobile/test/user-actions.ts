import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/shared/components/double-tap-guard';
import { TAB_ROLE } from '../src/shared/components/tab-role';

/** Enough for the longest chain of a render, a read and another render. */
const FLUSH_ROUND_COUNT = 8;

/** Lets pending reads, writes and renders finish. It moves the clock by 1 ms a round. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export function waitForDoubleTapGuard() {
  return advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function pressTab(name) {
  return pressElement(screen.getByRole(TAB_ROLE, { name }));
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The system's back gesture. */
export async function goBack() {
  act(() => router.back());
  await flushUpdates();
}
