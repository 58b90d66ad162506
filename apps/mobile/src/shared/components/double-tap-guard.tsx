import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** For content that replaces a tapped button: ignores touches at first, so a second tap presses nothing. */
export function DoubleTapGuard({ isEnabled = true, children }: DoubleTapGuardProps) {
  const [isIgnoringTouches, setIsIgnoringTouches] = useState(isEnabled);
  useEffect(() => {
    const timer = setTimeout(() => setIsIgnoringTouches(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={[styles.guard, isIgnoringTouches && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  guard: { flexGrow: 1, flexShrink: 1 },
  inert: { pointerEvents: 'box-only' },
});
