import { registerRootComponent } from 'expo';

import { AppRoot } from './src/application/app-root';
import type { Services } from './src/application/services';
import { createNativeBilling } from './src/infrastructure/billing/native-billing';
import { systemClock } from './src/infrastructure/clock/system-clock';
import { createDatabase } from './src/infrastructure/database/database';
import { openExpoSqlConnection } from './src/infrastructure/database/expo-sql-connection';
import { NativeDateTimePicker } from './src/infrastructure/date-time-picker/native-date-time-picker';
import { readEnvironment } from './src/infrastructure/environment';

const environment = readEnvironment();

const services: Services = {
  database: createDatabase(() => openExpoSqlConnection('firsthand.db')),
  clock: systemClock,
  billing: createNativeBilling(),
  legalUrls: environment.legalUrls,
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => <AppRoot services={services} />);
