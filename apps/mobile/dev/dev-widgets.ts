import { Platform } from 'react-native';

import { createNativeWidgets } from '../src/infrastructure/widgets/native-widgets';
import type { Widgets } from '../src/infrastructure/widgets/widgets';

/** A browser has no home screen, so there the snapshot is discarded. */
export function createDevWidgets(): Widgets {
  return Platform.OS === 'web' ? { setSnapshot: () => Promise.resolve() } : createNativeWidgets();
}
