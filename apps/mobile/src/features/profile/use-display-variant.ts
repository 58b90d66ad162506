import type { TextVariant } from '@firsthand/design-tokens';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns `display`, one size smaller for long text and one smaller on a narrow screen. */
export function useDisplayVariant(isTextLong: boolean): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const isScreenNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  if (isTextLong && isScreenNarrow) return 'heading';
  return isTextLong || isScreenNarrow ? 'title' : 'display';
}
