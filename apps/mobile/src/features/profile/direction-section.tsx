import { router } from 'expo-router';
import { useState } from 'react';

import { LifespanSheet } from '../../application/components/lifespan-sheet';
import type { Profile } from '../../domain/profile';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { SettingsSection } from '../../shared/components/settings-section';
import { formatDate } from '../../shared/format/date-format';
import { joinLabels } from '../../shared/format/label-format';
import { formatCount } from '../../shared/format/number-format';

export function DirectionSection({ profile }: { profile: Profile }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { birthDate, lifespanYears } = profile;

  return (
    <SettingsSection title="Your direction">
      <ListCard>
        <ListRow icon="value" title="Values" onPress={() => router.navigate('/values')} />
        <ListRow icon="goal" title="Goals" onPress={() => router.navigate('/goals')} />
        <ListRow
          icon="horizon"
          title="Birth date and lifespan"
          subtitle={joinLabels(
            birthDate ? formatDate(birthDate, 'dayMonthYear') : 'No birth date',
            formatCount(lifespanYears, 'year'),
          )}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <LifespanSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </SettingsSection>
  );
}
