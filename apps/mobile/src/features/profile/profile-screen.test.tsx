import { screen } from '@testing-library/react-native';

import { buildDay, buildGoal, buildReview, buildValue } from '../../../test/builders';
import { SAVE_ERROR } from '../../../test/constants';
import { getSwitch, openProfile, pressSwitch, readProfile } from '../../../test/profile-helpers';
import { fillField, pressButton, pressRadio, pressTab } from '../../../test/user-actions';

const JOURNAL = {
  values: [buildValue('Health'), buildValue('Craft')],
  goals: [buildGoal('practice')],
  days: [
    buildDay('2026-10-05', { valueId: 'craft' }),
    buildDay('2027-01-10', { valueId: 'craft' }),
    buildDay('2027-01-11', { valueId: 'health' }),
  ],
  reviews: [buildReview('week', '2026-10-05')],
};

describe('the atlas card', () => {
  test('names the leading value, counting locked days too', async () => {
    await openProfile({ journal: JOURNAL });

    expect(screen.getByText('Craft leads, with 2 days.')).toBeVisible();
  });

  test('names no value before one has a day', async () => {
    await openProfile({ journal: { values: JOURNAL.values } });

    expect(screen.getByText('The value you serve most will be named here.')).toBeVisible();
  });

  test('counts an entry that is saved while the tab is mounted', async () => {
    await openProfile();
    await pressTab('Today');
    await pressButton('Set the outcome');
    fillField('What will you finish today?', 'Send the drawings');
    await pressButton('Save');
    await pressTab('Profile');

    expect(screen.getByRole('button', { name: '1 entry' })).toBeVisible();
  });
});

test.each([
  ['3 entries', '/history'],
  ['2 values', '/values'],
  ['1 goal', '/goals'],
  ['1 review', '/reviews'],
  ['Values', '/values'],
  ['Goals', '/goals'],
  ['Custom questions', '/custom-questions'],
  ['Privacy', '/privacy'],
])('"%s" opens %s', async (buttonName, expectedPathname) => {
  const app = await openProfile({ journal: JOURNAL, isEntitled: true });
  await pressButton(buttonName);

  expect(app.getPathname()).toBe(expectedPathname);
});

test.each(['Evening reminder', 'Mentor', 'Custom questions'])(
  '"%s" opens the paywall for a free user',
  async (title) => {
    const app = await openProfile();
    await pressButton(`${title} · Needs Plus`);

    expect(app.getPathname()).toBe('/paywall');
  },
);

describe('editing the profile', () => {
  async function openEditor(profile) {
    const app = await openProfile({ profile });
    await pressButton('Edit profile');
    return app;
  }

  test('stores the trimmed name and the avatar', async () => {
    const app = await openEditor();
    fillField('Your name', ' Architect ');
    await pressRadio('Bridge');
    await pressButton('Save');

    expect(await readProfile(app)).toMatchObject({ name: 'Architect', avatarKey: 'bridge' });
  });

  test('a cleared name gives the default title', async () => {
    await openEditor({ name: 'Architect' });
    fillField('Your name', ' ');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Your journal' })).toBeVisible();
  });

  test('a name over 60 characters is rejected', async () => {
    const app = await openEditor();
    fillField('Your name', 'a'.repeat(61));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 60 characters. It has 61.')).toBeVisible();
    expect((await readProfile(app)).name).toBeNull();
  });

  test('a failed save is shown and keeps the typed name', async () => {
    const app = await openEditor();
    app.database.failNextCommits(Infinity);
    fillField('Your name', 'Architect');
    await pressButton('Save');

    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Architect');
  });

  test('an unknown avatar key shows the default', async () => {
    await openEditor({ avatarKey: 'constructor' });

    expect(screen.getByRole('radio', { name: 'Tower' })).toBeChecked();
  });
});

test('a change in the lifespan sheet shows on its row', async () => {
  await openProfile({ profile: { birthDate: '1990-03-14' } });
  await pressButton(/14 March 1990 · 85 years/);
  await pressButton('Clear birth date');
  await pressButton('Save');

  expect(screen.getByText('No birth date · 85 years')).toBeVisible();
});

describe('the mentor switch', () => {
  test('turns the mentor on for a subscriber', async () => {
    const app = await openProfile({ isEntitled: true });
    await pressSwitch('Mentor');

    expect((await readProfile(app)).mentorEnabled).toBe(true);
  });

  test('turns the mentor off without Plus', async () => {
    const app = await openProfile({ profile: { mentorEnabled: true } });
    await pressSwitch('Mentor');

    expect((await readProfile(app)).mentorEnabled).toBe(false);
  });

  test('stays off and shows the error when the write fails', async () => {
    const app = await openProfile({ isEntitled: true });
    app.database.failNextCommits(Infinity);
    await pressSwitch('Mentor');

    expect(getSwitch('Mentor')).not.toBeChecked();
    expect(screen.getByText(SAVE_ERROR)).toBeVisible();
  });
});
