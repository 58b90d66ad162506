import { screen } from '@testing-library/react-native';

import { SAVE_ERROR } from '../../../../test/constants';
import { EVENING, MORNING, openEvening, readEntry } from '../../../../test/evening-helpers';
import { MENTOR_REPLY } from '../../../../test/fake-mentor-client';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  waitForDoubleTapGuard,
} from '../../../../test/user-actions';
import { deleteJournal } from '../../../infrastructure/database/journal-repository';

const FAILURE_TITLE = 'The mentor did not answer';

function openSummary({ day, mentorEnabled = true } = {}) {
  return openEvening({
    day: { ...EVENING, middayNote: 'Private note', ...day },
    journal: { profile: { mentorEnabled } },
  });
}

async function askMentor() {
  await pressButton('Ask mentor');
  await pressButton('Send this day');
}

function makeRequestsHang(app) {
  app.mentorClient.requestReply.mockReturnValue(new Promise(() => undefined));
}

describe('"Ask mentor"', () => {
  test('is absent while the toggle is off', async () => {
    await openSummary({ mentorEnabled: false });

    expect(screen.queryByRole('button', { name: 'Ask mentor' })).toBeNull();
  });

  test('disappears when Plus lapses', async () => {
    const app = await openSummary();
    app.billing.store.setState({ ownedPlan: null });
    await flushUpdates();

    expect(screen.queryByRole('button', { name: 'Ask mentor' })).toBeNull();
  });

  test('shows every field before anything is sent', async () => {
    const app = await openSummary();
    await pressButton('Ask mentor');

    // Each text is also in the summary behind the sheet.
    for (const text of [
      MORNING.outcome,
      MORNING.obstacle,
      MORNING.ifThen,
      EVENING.workDone,
      EVENING.result,
      EVENING.avoided,
    ]) {
      expect(screen.getAllByText(text)).toHaveLength(2);
    }
    expect(screen.getByText('Craft')).toBeVisible();
    expect(screen.getByText('Partly done. Obstacle came. Rule not followed.')).toBeVisible();
    expect(app.mentorClient.requestReply).not.toHaveBeenCalled();
  });
});

describe('the request', () => {
  test("holds only the day's nine fields and the value name", async () => {
    const app = await openSummary();
    await askMentor();

    const { outcome, obstacle, ifThen } = MORNING;
    expect(app.mentorClient.requestReply).toHaveBeenCalledWith(
      { day: { outcome, obstacle, ifThen, ...EVENING }, valueName: 'Craft' },
      'dev-purchase-proof',
      expect.anything(),
    );
  });

  test('acceptance 9: offline, the message shows and the day is unchanged', async () => {
    const app = await openSummary();
    const entryBefore = await readEntry(app);
    app.mentorClient.isOnline.mockResolvedValue(false);
    await pressButton('Ask mentor');

    expect(screen.getByText('Mentor needs a connection')).toBeVisible();
    expect(await readEntry(app)).toEqual(entryBefore);
  });

  test('cannot be sent while imported text is over its limit', async () => {
    await openSummary({ day: { outcome: 'a'.repeat(201) } });
    await pressButton('Ask mentor');

    expect(screen.getByText(/over its length limit/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send this day' })).toBeDisabled();
  });

  test('times out after 30 s', async () => {
    makeRequestsHang(await openSummary());
    await askMentor();

    await advanceTime(29_000);
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  });

  test('can be retried after a refusal', async () => {
    const app = await openSummary();
    app.mentorClient.requestReply.mockRejectedValueOnce(new Error('status 429'));
    await askMentor();
    await pressButton('Try again');

    expect(screen.getByText(MENTOR_REPLY)).toBeVisible();
  });

  test('is aborted when the sheet closes', async () => {
    const app = await openSummary();
    makeRequestsHang(app);
    await askMentor();
    await waitForDoubleTapGuard();
    await pressButton('Cancel');

    const [, , signal] = app.mentorClient.requestReply.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});

describe('the reply', () => {
  test('is stored by "Save to this day"', async () => {
    const app = await openSummary();
    await askMentor();
    await pressButton('Save to this day');

    expect(await readEntry(app)).toMatchObject({ ...EVENING, mentorReply: MENTOR_REPLY });
  });

  test('is not stored by "Discard"', async () => {
    const app = await openSummary();
    await askMentor();
    await pressButton('Discard');

    expect(await readEntry(app)).toMatchObject({ mentorReply: null });
  });

  test('replaces a saved one only after a confirmation', async () => {
    const app = await openSummary({ day: { mentorReply: 'Earlier reply' } });
    await askMentor();

    await pressButton('Save to this day');
    expect(await readEntry(app)).toMatchObject({ mentorReply: 'Earlier reply' });
    await waitForDoubleTapGuard();
    await pressButton('Replace');
    expect(await readEntry(app)).toMatchObject({ mentorReply: MENTOR_REPLY });
  });

  test('does not replace a saved one on the second tap of a double tap', async () => {
    const app = await openSummary({ day: { mentorReply: 'Earlier reply' } });
    await askMentor();
    await pressButton('Save to this day');
    await pressButton('Replace');

    expect(await readEntry(app)).toMatchObject({ mentorReply: 'Earlier reply' });
  });

  test('stays on screen when saving fails', async () => {
    const app = await openSummary();
    await askMentor();
    app.database.failNextCommits(2);
    await pressButton('Save to this day');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByText(MENTOR_REPLY)).toBeVisible();
  });

  test('does not recreate a day that was deleted meanwhile', async () => {
    const app = await openSummary();
    await askMentor();
    await app.database.write(deleteJournal);
    await pressButton('Save to this day');

    expect(await readEntry(app)).toBeNull();
  });
});
