import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizonFigures } from './horizon-figures';
import { HorizonForm } from './horizon-form';
import { LifespanSheet } from '../../application/components/lifespan-sheet';
import { useProfile } from '../../application/queries/profile-queries';
import { Card } from '../../shared/components/card';
import { Screen } from '../../shared/components/screen';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Text } from '../../shared/components/text';
import { TrailingButtonRow } from '../../shared/components/trailing-button-row';

export function HorizonScreen() {
  const profile = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!profile) return <Screen />;

  const { birthDate, lifespanYears } = profile;
  return (
    <>
      <Screen>
        <ScreenTitle overline="A planning estimate, not a prediction" title="Horizon" />
        {birthDate ? (
          <View style={styles.overview}>
            <HorizonFigures birthDate={birthDate} lifespanYears={lifespanYears} />
            <Card>
              <TrailingButtonRow action={{ label: 'Change', onPress: () => setIsSheetOpen(true) }}>
                <Text color="textSecondary">Planning to {lifespanYears}</Text>
              </TrailingButtonRow>
            </Card>
          </View>
        ) : (
          // The tab stays mounted, so the key resets the form when another screen saves a lifespan.
          <HorizonForm key={lifespanYears} profile={profile} />
        )}
      </Screen>
      {isSheetOpen && <LifespanSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md } });
