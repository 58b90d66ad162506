import { skylineColors } from '@firsthand/design-tokens';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Skyline } from '../../shared/artwork/skyline';
import { Screen } from '../../shared/components/screen';

interface SkylineScreenProps {
  skyline: ComponentProps<typeof Skyline>;
  /** Drawn over the sky, in the `hero` colours. */
  bannerContent?: ReactNode;
  bannerStyle?: StyleProp<ViewStyle>;
  footer?: ReactNode;
  children: ReactNode;
}

/** A `Screen` that opens with the skyline, running up under a light status bar. */
export function SkylineScreen({
  skyline,
  bannerContent,
  bannerStyle,
  footer,
  children,
}: SkylineScreenProps) {
  const isFocused = useIsFocused();
  return (
    <Screen
      statusBarColor={skylineColors[skyline.dayPart].skyTop}
      banner={
        <View style={[styles.banner, bannerStyle]}>
          <Skyline {...skyline} />
          {bannerContent}
        </View>
      }
      footer={footer}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { overflow: 'hidden' } });
