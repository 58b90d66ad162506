import { spacing } from '@firsthand/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { devSettings, type DevSettings } from './dev-settings';
import type { SeedName } from './seed-data/seed-database';
import { Chip, ChipRow } from '../src/shared/components/chip';
import { ScreenTitle } from '../src/shared/components/screen-title';
import { Text } from '../src/shared/components/text';

const SEED_OPTIONS: Record<string, SeedName> = {
  'Fresh install': 'none',
  Empty: 'empty',
  Sample: 'sample',
  'Ten years': 'large',
};

export function DevPanel() {
  return (
    <View style={styles.panel}>
      <ScreenTitle overline="Firsthand" title="Dev panel" />
      <ControlGroup label="Replace the journal">
        {Object.entries(SEED_OPTIONS).map(([label, name]) => (
          <Chip
            key={name}
            label={label}
            onPress={() => devSettings.setState({ seedRequest: { name, requestedAt: Date.now() } })}
          />
        ))}
      </ControlGroup>
      <SettingControl
        label="Database writes"
        name="areWritesFailing"
        options={{ Succeed: false, Fail: true }}
      />
      <SettingControl
        label="Tier"
        name="ownedPlan"
        options={{ Free: null, Yearly: 'year', Monthly: 'month', Lifetime: 'lifetime' }}
      />
      <SettingControl
        label="Renewal"
        name="isAutoRenewing"
        options={{ Renews: true, Cancelled: false }}
      />
      <SettingControl
        label="Subscription on hold or beside Lifetime"
        name="inactiveSubscription"
        options={{ None: null, Yearly: 'year', Monthly: 'month' }}
      />
      <SettingControl
        label="Free trial"
        name="isTrialOffered"
        options={{ Offered: true, 'Not offered': false }}
      />
      <SettingControl
        label="Next purchase"
        name="nextPurchaseResult"
        options={{
          Succeeds: 'purchased',
          Cancels: 'cancelled',
          Fails: 'failed',
          'Stays pending': 'pending',
          'Already owned': 'alreadyOwned',
        }}
      />
      <SettingControl
        label="Store"
        name="isStoreReachable"
        options={{ Reachable: true, Unreachable: false }}
      />
      <SettingControl
        label="Store delay"
        name="storeDelayMs"
        options={{ None: 0, '3 seconds': 3000 }}
      />
      <SettingControl
        label="Mentor"
        name="mentorBehavior"
        options={{ Replies: 'reply', Hangs: 'hang', Fails: 'fail', Refuses: 'refuse' }}
      />
      <SettingControl
        label="Notification permission"
        name="isNotificationPermissionGranted"
        options={{ Granted: true, Denied: false }}
      />
    </View>
  );
}

interface SettingControlProps<Name extends keyof DevSettings> {
  label: string;
  name: Name;
  /** The setting's values by their labels. */
  options: Record<string, DevSettings[Name]>;
}

function SettingControl<Name extends keyof DevSettings>({
  label,
  name,
  options,
}: SettingControlProps<Name>) {
  const currentValue = useStore(devSettings, (settings) => settings[name]);
  return (
    <ControlGroup label={label}>
      {Object.entries(options).map(([optionLabel, value]) => (
        <Chip
          key={optionLabel}
          label={optionLabel}
          isSelected={value === currentValue}
          onPress={() => devSettings.setState({ [name]: value })}
        />
      ))}
    </ControlGroup>
  );
}

function ControlGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.xl }, group: { gap: spacing.sm } });
