import { TextInput } from 'react-native';

import { createFakeJournalFiles } from './fake-journal-files';
import { createFakeMentorClient } from './fake-mentor-client';
import { createFakeReminders } from './fake-reminders';
import { createFakeWidgets } from './fake-widgets';
import { createTestDatabase } from './test-database';
import { createFakeBilling } from '../dev/fake-billing';

/** Tests pick a value with `fireEvent.changeText` on the element labelled "<label> picker". */
function FakeDateTimePicker({ label, onChange, ...pickerProps }) {
  return <TextInput {...pickerProps} aria-label={`${label} picker`} onChangeText={onChange} />;
}

export function createTestServices() {
  const clock = { timeZone: 'UTC', getNow: () => new Date(), getTimeZone: () => clock.timeZone };
  return {
    database: createTestDatabase(),
    clock,
    billing: createFakeBilling(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    mentorClient: createFakeMentorClient(),
    journalFiles: createFakeJournalFiles(),
    reminders: createFakeReminders(),
    crashReporter: { reportError: jest.fn() },
    widgets: createFakeWidgets(),
    DateTimePicker: FakeDateTimePicker,
  };
}
