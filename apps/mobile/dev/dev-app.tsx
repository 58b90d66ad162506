import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { readLaunchParameters } from './browser/launch-parameters';
import { DevMenu } from './dev-menu';
import { devServices } from './dev-services';
import { devSettings } from './dev-settings';
import { seedDatabase } from './seed-data/seed-database';
import { AppRoot } from '../src/application/app-root';
import { saveEntitlement } from '../src/infrastructure/database/entitlement-repository';
import { findProfile } from '../src/infrastructure/database/profile-repository';

const launchParameters = Platform.OS === 'web' ? readLaunchParameters() : {};

async function applyLaunchParameters() {
  const { database, billing, clock } = devServices;
  const { tier, seed } = launchParameters;
  if (tier) {
    devSettings.setState({ ownedPlan: tier === 'plus' ? 'year' : null });
    // Cached as after an earlier launch, so that a deep link does not open the paywall first.
    const entitlement = {
      ...(await billing.getEntitlement()),
      checkedAt: clock.getNow().toISOString(),
    };
    await database.write((sql) => saveEntitlement(sql, entitlement));
  }
  if (seed && !(await database.read(findProfile))) await seedDatabase(devServices, seed);
}

/** The app on stand-in services. It relaunches after the dev panel replaces the journal. */
export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    function launchAfter(preparation: Promise<void>) {
      void preparation.catch(console.warn).then(() => setLaunchCount((count) => count + 1));
    }

    launchAfter(applyLaunchParameters());
    return devSettings.subscribe(({ seedRequest }, previousSettings) => {
      if (seedRequest && seedRequest.requestedAt !== previousSettings.seedRequest?.requestedAt) {
        launchAfter(seedDatabase(devServices, seedRequest.name));
      }
    });
  }, []);

  if (launchCount === 0) return null;
  return (
    <>
      <AppRoot key={launchCount} services={devServices} />
      {Platform.OS !== 'web' && <DevMenu />}
    </>
  );
}
