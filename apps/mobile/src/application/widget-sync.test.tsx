import { changeStoreState } from '../../test/billing-state';
import { buildCustomAnswer, buildCustomQuestion, buildDay } from '../../test/builders';
import { renderApp, setAppState } from '../../test/render-app';
import { advanceTime, fillField, pressButton, pressRadio } from '../../test/user-actions';
import { buildSnapshot, MONDAY_MORNING } from '../../test/widget-snapshots';

const MONDAY = '2027-01-11';
const UPDATE_DELAY_MS = 1000;

async function launchAndSync(options = {}) {
  const app = await renderApp({ now: MONDAY_MORNING, isEntitled: true, ...options });
  await advanceTime(UPDATE_DELAY_MS);
  return app;
}

test('nothing is sent while the first screen loads', async () => {
  const app = await renderApp({ isEntitled: true });

  expect(app.widgets.snapshots).toEqual([]);
});

test('a launch sends one snapshot, which has no journal text', async () => {
  const app = await launchAndSync({
    journal: { profile: { birthDate: '1991-11-13' }, days: [buildDay(MONDAY)] },
  });

  expect(app.widgets.snapshots).toEqual([buildSnapshot()]);
});

test('leaving the app straight after a save sends the check-in without the delay', async () => {
  const app = await launchAndSync({ url: '/midday', journal: { days: [buildDay(MONDAY)] } });
  await pressRadio('Yes');
  await pressButton('Save');
  await setAppState('background');

  expect(app.widgets.snapshots.at(-1).isCheckInDone.midday).toBe(true);
});

test('a save that changes only text sends nothing', async () => {
  const app = await launchAndSync({
    url: '/midday',
    journal: { days: [buildDay(MONDAY, { middayStatus: 'no' })] },
  });
  fillField('Note', 'Email');
  await pressButton('Save');
  await advanceTime(UPDATE_DELAY_MS);

  expect(app.getPathname()).toBe('/');
  expect(app.widgets.snapshots).toHaveLength(1);
});

test('an evening with only a custom answer counts as done', async () => {
  const app = await launchAndSync({
    journal: {
      days: [buildDay(MONDAY, { outcome: '' })],
      customQuestions: [buildCustomQuestion('1')],
      customAnswers: [buildCustomAnswer('1', MONDAY)],
    },
  });

  expect(app.widgets.snapshots.at(-1).isCheckInDone).toEqual({
    morning: false,
    midday: false,
    evening: true,
  });
});

test('returning to the app on a later day sends that day', async () => {
  const app = await launchAndSync({ journal: { days: [buildDay(MONDAY)] } });
  jest.setSystemTime(new Date('2027-01-14T09:00:00Z'));
  await setAppState('active');
  await advanceTime(UPDATE_DELAY_MS);

  expect(app.widgets.snapshots.at(-1)).toMatchObject({
    date: '2027-01-14',
    isCheckInDone: { morning: false },
  });
});

test('a lapse locks the widgets', async () => {
  const app = await launchAndSync();
  await changeStoreState(app, { ownedPlan: null });
  await advanceTime(UPDATE_DELAY_MS);

  expect(app.widgets.snapshots.map(({ isEntitled }) => isEntitled)).toEqual([true, false]);
});

test('without a profile the widget data is cleared', async () => {
  const app = await launchAndSync({ journal: null });

  expect(app.widgets.snapshots).toEqual([null]);
});

test('a failed update is reported', async () => {
  const error = new Error('No space left on device');
  const app = await launchAndSync({
    services: {
      widgets: { setSnapshot: () => Promise.reject(error) },
      crashReporter: { reportError: jest.fn() },
    },
  });

  expect(app.crashReporter.reportError).toHaveBeenCalledWith(error);
});
