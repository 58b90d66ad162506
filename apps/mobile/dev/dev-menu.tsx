import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { DevPanel } from './dev-panel';
import { Button } from '../src/shared/components/button';
import { useColors } from '../src/shared/theme/theme';

/** On a phone, opens the dev panel from the developer menu. */
export function DevMenu() {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Firsthand dev panel', callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.content}
      >
        <DevPanel />
        <Button label="Close" onPress={() => setIsOpen(false)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 28, paddingHorizontal: 20, paddingVertical: 56 },
});
