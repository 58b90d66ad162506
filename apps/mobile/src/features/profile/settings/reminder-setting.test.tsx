import { act, screen } from '@testing-library/react-native';

import { changeStoreState } from '../../../../test/billing-state';
import { buildDay } from '../../../../test/builders';
import { SAVE_ERROR } from '../../../../test/constants';
import { createFakeReminders } from '../../../../test/fake-reminders';
import { getSwitch, openProfile, pressSwitch, readProfile } from '../../../../test/profile-helpers';
import { renderApp, setAppState } from '../../../../test/render-app';
import { fillField, flushUpdates, pressButton } from '../../../../test/user-actions';

const MORNING = 'Morning reminder';
const EVENING = 'Evening reminder';
const EMPTY_SCHEDULE = { morning: null, evening: null };
const FULL_SCHEDULE = { morning: '06:30', evening: '22:00' };

const createServices = (reminderState) => ({ reminders: createFakeReminders(reminderState) });

function openWithFullSchedule(reminderState) {
  return openProfile({
    profile: { reminders: FULL_SCHEDULE },
    isEntitled: true,
    services: createServices(reminderState),
  });
}

function openWithoutPermission(reminderState) {
  return openProfile({
    services: createServices({ isPermissionGranted: false, ...reminderState }),
  });
}

describe('turning a reminder on', () => {
  test('nothing is requested or scheduled beforehand', async () => {
    const { reminders } = await openWithoutPermission();

    expect(reminders).toMatchObject({ permissionRequestCount: 0, schedule: EMPTY_SCHEDULE });
  });

  test('schedules the default time once permission is granted', async () => {
    const { reminders } = await openWithoutPermission({ isPromptAccepted: true });
    await pressSwitch(MORNING);

    expect(getSwitch(MORNING)).toBeChecked();
    expect(reminders.schedule).toEqual({ morning: '07:00', evening: null });
  });

  test('a denial leaves it off', async () => {
    const app = await openWithoutPermission();
    await pressSwitch(MORNING);

    expect(getSwitch(MORNING)).not.toBeChecked();
    expect((await readProfile(app)).reminders).toEqual(EMPTY_SCHEDULE);
  });

  test('a denial links to the system settings', async () => {
    const { reminders } = await openWithoutPermission();
    await pressSwitch(MORNING);
    await pressButton('Open Settings');

    expect(reminders.settingsOpenCount).toBe(1);
  });

  test('the link disappears when permission is granted in the system settings', async () => {
    const { reminders } = await openWithoutPermission();
    await pressSwitch(MORNING);
    reminders.isPermissionGranted = true;
    await setAppState('active');

    expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
  });

  test('a failed write is shown and schedules nothing', async () => {
    const { database, reminders } = await openProfile();
    database.failNextCommits(Infinity);
    await pressSwitch(MORNING);

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(reminders.schedule).toEqual(EMPTY_SCHEDULE);
  });
});

describe('changing a reminder', () => {
  test('the last of two immediate changes is scheduled', async () => {
    const { reminders } = await openWithFullSchedule();
    await pressButton(`${MORNING}: Every day at 06:30`);
    fillField(`${MORNING} picker`, '07:30');
    fillField(`${MORNING} picker`, '08:00');
    await flushUpdates();

    expect(reminders.schedule).toEqual({ ...FULL_SCHEDULE, morning: '08:00' });
  });

  test('turning one off keeps the other', async () => {
    const { reminders } = await openWithFullSchedule();
    await pressSwitch(MORNING);

    expect(reminders.schedule).toEqual({ ...FULL_SCHEDULE, morning: null });
  });
});

describe('reconciling', () => {
  test('a restored profile is scheduled at launch', async () => {
    const { reminders } = await openWithFullSchedule();

    expect(reminders.schedule).toEqual(FULL_SCHEDULE);
  });

  test('a restored profile shows as off when permission is gone', async () => {
    await openWithFullSchedule({ isPermissionGranted: false });

    expect(getSwitch(MORNING)).not.toBeChecked();
  });

  test('granting permission again schedules the kept times', async () => {
    const { reminders } = await openWithFullSchedule({
      isPermissionGranted: false,
      isPromptAccepted: true,
    });
    await pressSwitch(MORNING);

    expect(reminders.schedule).toEqual(FULL_SCHEDULE);
  });

  test('a scheduling failure is shown', async () => {
    await openWithFullSchedule({ isSchedulingFailing: true });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't update reminders/);
  });

  test('a failed schedule is retried on foreground', async () => {
    const { reminders } = await openWithFullSchedule({ isSchedulingFailing: true });
    reminders.isSchedulingFailing = false;
    await setAppState('active');

    expect(reminders.schedule).toEqual(FULL_SCHEDULE);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a missing profile cancels every reminder', async () => {
    const { reminders } = await renderApp({
      journal: null,
      services: createServices({ schedule: FULL_SCHEDULE }),
    });

    expect(reminders.schedule).toEqual(EMPTY_SCHEDULE);
  });
});

describe('after Plus lapses', () => {
  async function openAfterLapse() {
    const app = await openWithFullSchedule();
    await changeStoreState(app, { ownedPlan: null });
    return app;
  }

  test('the evening reminder is suspended and shows its time', async () => {
    const { reminders } = await openAfterLapse();

    expect(reminders.schedule).toEqual({ ...FULL_SCHEDULE, evening: null });
    expect(screen.getByText('22:00, paused without Plus')).toBeVisible();
  });

  test('a new purchase resumes the evening reminder', async () => {
    const app = await openAfterLapse();
    await changeStoreState(app, { ownedPlan: 'month' });

    expect(app.reminders.schedule).toEqual(FULL_SCHEDULE);
  });

  test('the evening reminder can be turned off', async () => {
    const app = await openAfterLapse();
    await pressSwitch(EVENING);

    expect((await readProfile(app)).reminders.evening).toBeNull();
  });
});

describe('tapping a reminder', () => {
  const morningTap = { kind: 'morning', deliveredAt: new Date('2027-01-12T07:00:00Z') };

  test('opens its check-in from a cold start, above Today', async () => {
    const app = await renderApp({ services: createServices({ launchTap: morningTap }) });
    expect(app.getPathname()).toBe('/morning');
    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the text of that check-in when it is already open', async () => {
    const { reminders } = await renderApp({ url: '/morning' });
    fillField('What will you finish today?', 'Send the drawings');
    act(() => reminders.emitTap(morningTap));
    await flushUpdates();

    expect(screen.getByDisplayValue('Send the drawings')).toBeVisible();
  });

  test('the 21:00 reminder opens the day before at 00:20', async () => {
    const { reminders } = await renderApp({
      now: '2027-01-13T00:20:00Z',
      isEntitled: true,
      journal: { days: [buildDay('2027-01-12')] },
    });
    act(() =>
      reminders.emitTap({ kind: 'evening', deliveredAt: new Date('2027-01-12T21:00:00Z') }),
    );
    await flushUpdates();

    expect(screen.getByText('It’s past midnight. This is for Tuesday.')).toBeVisible();
  });
});
