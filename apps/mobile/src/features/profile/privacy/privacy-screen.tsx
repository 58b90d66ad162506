import { spacing } from '@firsthand/design-tokens';
import { StyleSheet, View } from 'react-native';

import { PRIVACY_TOPICS } from './privacy-topics';
import { LegalLinks } from '../../../application/components/legal-links';
import { ScreenHeader } from '../../../application/components/screen-header';
import { HeroCard } from '../../../shared/components/hero-card';
import { Icon } from '../../../shared/components/icon';
import { ListCard } from '../../../shared/components/list-card';
import { Screen } from '../../../shared/components/screen';
import { Text } from '../../../shared/components/text';

export function PrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <HeroCard>
        <Text variant="overline" color="heroLabel">
          No account, no sign-in
        </Text>
        <Text role="heading" variant="title" color="heroText">
          What you write stays on this phone.
        </Text>
        <Text color="heroTextSecondary">
          Firsthand sends it nowhere unless you export it or ask the mentor.
        </Text>
      </HeroCard>
      <ListCard>
        {PRIVACY_TOPICS.map(({ icon, title, text }) => (
          <View key={title} style={styles.topic}>
            <View style={styles.titleRow}>
              <Icon name={icon} color="accentText" />
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </View>
            <Text color="textSecondary">{text}</Text>
          </View>
        ))}
      </ListCard>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.sm, paddingVertical: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
