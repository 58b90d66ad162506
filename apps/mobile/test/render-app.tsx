import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { buildJournal } from './builders';
import { TODAY } from './constants';
import { createTestServices } from './test-services';
import { flushUpdates } from './user-actions';
import { ServicesContext } from '../src/application/services';
import { saveEntitlement } from '../src/infrastructure/database/entitlement-repository';
import { replaceJournal } from '../src/infrastructure/database/journal-repository';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

const DEFAULT_NOW = `${TODAY}T09:00:00Z`;

const appStateListeners = new Set();

/**
 * Launches the real routes on real SQLite. `journal` holds the records to start with, or null for a
 * fresh install. `services` replaces single services.
 */
export async function renderApp({
  url = '/',
  now = DEFAULT_NOW,
  timeZone = 'UTC',
  journal = {},
  isEntitled = false,
  services: serviceOverrides = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  const services = { ...createTestServices(), ...serviceOverrides };
  services.clock.timeZone = timeZone;
  if (journal) await services.database.write((sql) => replaceJournal(sql, buildJournal(journal)));
  if (isEntitled) await grantEntitlement(services);

  let router = await launchApp(services, url);
  return {
    ...services,
    getPathname: () => router.getPathname(),
    /** Discards all in-memory state and launches again on the same services. */
    async restartApp(nextUrl = '/') {
      screen.unmount();
      router = await launchApp(services, nextUrl);
    },
  };
}

export async function setAppState(status) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await flushUpdates();
}

async function grantEntitlement({ billing, database }) {
  billing.store.setState({ ownedPlan: 'year' });
  const entitlement = { ...(await billing.getEntitlement()), checkedAt: new Date().toISOString() };
  await database.write((sql) => saveEntitlement(sql, entitlement));
}

async function launchApp(services, initialUrl) {
  const router = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return router;
}
