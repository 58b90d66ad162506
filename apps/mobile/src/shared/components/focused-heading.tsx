import { TRANSITION_DURATION_MS, type ColorName } from '@firsthand/design-tokens';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { Text } from './text';

/** A heading that takes the screen reader's focus when it mounts, for content that replaces other content. */
export function FocusedHeading({ children, color }: { children: string; color?: ColorName }) {
  const headingRef = useRef<NativeText>(null);
  useEffect(() => {
    // A screen reader ignores focus on a view that is still sliding in from off screen.
    const timer = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Text ref={headingRef} role="heading" variant="display" color={color}>
      {children}
    </Text>
  );
}
