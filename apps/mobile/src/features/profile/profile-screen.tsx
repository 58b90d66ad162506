import { AboutSection } from './about-section';
import { AtlasCard } from './atlas-card';
import { DataSection } from './data/data-section';
import { DirectionSection } from './direction-section';
import { ProfileHeader } from './identity/profile-header';
import { CheckInSettings } from './settings/check-in-settings';
import { SubscriptionSection } from './subscription-section';
import { useJournalCounts } from '../../application/queries/journal-count-queries';
import { useProfile } from '../../application/queries/profile-queries';
import { useValues } from '../../application/queries/value-queries';
import { Screen } from '../../shared/components/screen';

export function ProfileScreen() {
  const profile = useProfile();
  const counts = useJournalCounts();
  const values = useValues();
  if (!profile || !counts || !values) return <Screen />;

  return (
    <Screen>
      <ProfileHeader profile={profile} />
      <AtlasCard counts={counts} values={values} />
      <CheckInSettings profile={profile} />
      <DirectionSection profile={profile} />
      <SubscriptionSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
