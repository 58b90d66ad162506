import { registerRootComponent } from 'expo';

import { AppRoot } from './src/application/app-root';
import type { Services } from './src/application/services';
import { createNativeBilling } from './src/infrastructure/billing/native-billing';
import { systemClock } from './src/infrastructure/clock/system-clock';
import { createSentryCrashReporter } from './src/infrastructure/crash-reporter/sentry-crash-reporter';
import { createDatabase } from './src/infrastructure/database/database';
import { openExpoSqlConnection } from './src/infrastructure/database/expo-sql-connection';
import { NativeDateTimePicker } from './src/infrastructure/date-time-picker/native-date-time-picker';
import { readEnvironment } from './src/infrastructure/environment';
import { nativeJournalFiles } from './src/infrastructure/journal-files/native-journal-files';
import { createHttpMentorClient } from './src/infrastructure/mentor/http-mentor-client';
import { createNativeReminders } from './src/infrastructure/reminders/native-reminders';
import {
  createNativeWidgets,
  registerWidgetHandler,
} from './src/infrastructure/widgets/native-widgets';

const environment = readEnvironment();

const services: Services = {
  database: createDatabase(() => openExpoSqlConnection('firsthand.db')),
  clock: systemClock,
  billing: createNativeBilling(),
  legalUrls: environment.legalUrls,
  mentorClient: createHttpMentorClient(environment.mentorUrl),
  journalFiles: nativeJournalFiles,
  reminders: createNativeReminders(),
  crashReporter: createSentryCrashReporter(environment.sentryDsn),
  widgets: createNativeWidgets(),
  DateTimePicker: NativeDateTimePicker,
};

registerWidgetHandler();
registerRootComponent(() => <AppRoot services={services} />);
