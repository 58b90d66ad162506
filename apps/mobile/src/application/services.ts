import { createContext, use, type ComponentType } from 'react';

import type { Billing } from '../infrastructure/billing/billing';
import type { Clock } from '../infrastructure/clock/clock';
import type { CrashReporter } from '../infrastructure/crash-reporter/crash-reporter';
import type { Database } from '../infrastructure/database/database';
import type { DateTimePickerProps } from '../infrastructure/date-time-picker/date-time-picker';
import type { LegalUrls } from '../infrastructure/environment';
import type { JournalFiles } from '../infrastructure/journal-files/journal-files';
import type { MentorClient } from '../infrastructure/mentor/mentor-client';
import type { Reminders } from '../infrastructure/reminders/reminders';
import type { Widgets } from '../infrastructure/widgets/widgets';

/** Everything that differs between a phone, the dev entry and a test. An entry point builds it. */
export interface Services {
  database: Database;
  clock: Clock;
  billing: Billing;
  legalUrls: LegalUrls;
  mentorClient: MentorClient;
  journalFiles: JournalFiles;
  reminders: Reminders;
  crashReporter: CrashReporter;
  widgets: Widgets;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
