import { router } from 'expo-router';

import { APP_VERSION } from '../../infrastructure/app-version';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { SettingsSection } from '../../shared/components/settings-section';

export function AboutSection() {
  return (
    <SettingsSection title="About Firsthand">
      <ListCard>
        <ListRow icon="privacy" title="Privacy" onPress={() => router.navigate('/privacy')} />
        <ListRow accessible icon="info" title="Version" detail={APP_VERSION} />
      </ListCard>
    </SettingsSection>
  );
}
