import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { readLaunchParameters } from './browser/launch-parameters';
import { DevMenu } from './dev-menu';
import { devServices } from './dev-services';
import { devSettings, type DevSettings } from './dev-settings';
import { seedDatabase, type SeedName } from './seed-data/seed-database';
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
  const [seedRequest, setSeedRequest] = useState<DevSettings['seedRequest']>(null);

  useEffect(
    () =>
      devSettings.subscribe((settings, previousSettings) => {
        if (settings.seedRequest?.requestedAt !== previousSettings.seedRequest?.requestedAt)
          setSeedRequest(settings.seedRequest);
      }),
    [],
  );

  // A new key unmounts the app before the seed is written, so no old draft reaches the new journal.
  return (
    <>
      <AppLaunch key={seedRequest?.requestedAt} seedName={seedRequest?.name} />
      {Platform.OS !== 'web' && <DevMenu />}
    </>
  );
}

/** Renders the app after applying `seedName`, or the launch parameters when there is none. */
function AppLaunch({ seedName }: { seedName?: SeedName }) {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    const preparation = seedName ? seedDatabase(devServices, seedName) : applyLaunchParameters();
    void preparation.catch(console.warn).then(() => setIsPrepared(true));
  }, [seedName]);

  return isPrepared && <AppRoot services={devServices} />;
}
