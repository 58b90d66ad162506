import { Platform } from 'react-native';

import { BrowserDateTimePicker } from './browser/browser-date-time-picker';
import { browserJournalFiles } from './browser/browser-journal-files';
import { devMentorClient } from './dev-mentor-client';
import { createDevReminders } from './dev-reminders';
import { devSettings } from './dev-settings';
import { createDevWidgets } from './dev-widgets';
import { createFakeBilling } from './fake-billing';
import type { Services } from '../src/application/services';
import { systemClock } from '../src/infrastructure/clock/system-clock';
import { createDatabase, type Database } from '../src/infrastructure/database/database';
import { openExpoSqlConnection } from '../src/infrastructure/database/expo-sql-connection';
import { NativeDateTimePicker } from '../src/infrastructure/date-time-picker/native-date-time-picker';
import { nativeJournalFiles } from '../src/infrastructure/journal-files/native-journal-files';

const isBrowser = Platform.OS === 'web';

function addWriteFailureSetting(database: Database): Database {
  return {
    ...database,
    write: (task) =>
      devSettings.getState().areWritesFailing
        ? Promise.reject(new Error('areWritesFailing is set in the dev panel'))
        : database.write(task),
  };
}

export const devServices: Services = {
  database: addWriteFailureSetting(createDatabase(() => openExpoSqlConnection('firsthand-dev.db'))),
  clock: systemClock,
  billing: createFakeBilling(devSettings),
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  mentorClient: devMentorClient,
  journalFiles: isBrowser ? browserJournalFiles : nativeJournalFiles,
  reminders: createDevReminders(),
  crashReporter: { reportError: (error) => console.warn(error) },
  widgets: createDevWidgets(),
  DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
};
