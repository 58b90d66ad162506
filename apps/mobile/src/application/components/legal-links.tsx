import { spacing } from '@firsthand/design-tokens';
import { useMutation } from '@tanstack/react-query';
import { Linking, StyleSheet, View } from 'react-native';

import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useServices } from '../services';

/** Links to the terms and the privacy policy. A link without an address is left out. */
export function LegalLinks() {
  const { terms, privacy } = useServices().legalUrls;
  const { mutate: openUrl, isError } = useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
  });

  return (
    <View>
      {isError && <Notice variant="error" message="Couldn't open the link — try again" />}
      <View style={styles.row}>
        {terms !== null && <LegalLink label="Terms" onPress={() => openUrl(terms)} />}
        {privacy !== null && <LegalLink label="Privacy" onPress={() => openUrl(privacy)} />}
      </View>
    </View>
  );
}

function LegalLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="caption" color="textTertiary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
