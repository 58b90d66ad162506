import { screen } from '@testing-library/react-native';

import { openProfile } from '../../../test/profile-helpers';
import { pressButton } from '../../../test/user-actions';
import { TAB_ROLE } from '../../shared/components/tab-role';

const RENDER_ERROR = new TypeError('DateTimePicker failed to render');

function ThrowingDateTimePicker() {
  throw RENDER_ERROR;
}

async function triggerRenderError() {
  const app = await openProfile({
    profile: { reminders: { morning: '07:00', evening: null } },
    services: { DateTimePicker: ThrowingDateTimePicker },
  });
  await pressButton(/^Morning reminder: /);
  return app;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.mocked(console.error).mockImplementation(() => undefined));

test('a render error is reported once', async () => {
  const { crashReporter } = await triggerRenderError();

  expect(crashReporter.reportError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('the recovery screen leads back to the journal', async () => {
  await triggerRenderError();
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await pressButton('Retry');

  expect(screen.getByRole(TAB_ROLE, { name: 'Today' })).toBeVisible();
});
