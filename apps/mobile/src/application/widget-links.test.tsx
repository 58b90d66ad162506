import { act, screen } from '@testing-library/react-native';

import { renderApp, setAppState } from '../../test/render-app';
import { fillField, flushUpdates } from '../../test/user-actions';
import { MONDAY_MORNING } from '../../test/widget-snapshots';

const THURSDAY_MORNING = new Date('2027-01-14T09:00:00Z');

const linkListeners = new Set();

jest.requireMock('expo-linking').addEventListener = (_eventName, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
};

/** A suspended app receives the link before the foreground event. */
async function tapWidget(url) {
  act(() => linkListeners.forEach((listener) => listener({ url })));
  await flushUpdates();
  await setAppState('active');
}

test.each([
  ['/', 'firsthand://morning'],
  ['/', 'firsthand://midday'],
  ['/', 'firsthand://evening'],
  ['/morning', 'firsthand://morning'],
  ['/evening', 'firsthand://evening'],
  ['/evening?date=2027-01-11', 'firsthand://evening'],
])('suspended on Monday at %s, a tap on %s opens Thursday', async (url, widgetUrl) => {
  const app = await renderApp({ url, now: MONDAY_MORNING, isEntitled: true });
  jest.setSystemTime(THURSDAY_MORNING);
  await tapWidget(widgetUrl);

  expect(`firsthand:/${app.getPathname()}`).toBe(widgetUrl);
  expect(screen.getByText(/Thu 14 Jan/)).toBeVisible();
});

test('a tap on the check-in that is already open keeps the typed text', async () => {
  await renderApp({ url: '/midday', isEntitled: true });
  fillField('Note', 'Email');
  await tapWidget('firsthand://midday');

  expect(screen.getByDisplayValue('Email')).toBeVisible();
});
