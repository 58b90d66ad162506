/* eslint-disable @typescript-eslint/no-require-imports --
   A static import would evaluate both platforms' libraries, and @expo/ui/swift-ui loads only on
   iOS. `import()` is asynchronous, and Android needs its handler before the entry returns. */
import { Platform } from 'react-native';

import type * as HeadlessWidgets from './app-widget/headless-widgets';
import type * as TimelineWidgets from './widget-kit/timeline-widgets';
import type { Widgets } from './widgets';
import { systemClock } from '../clock/system-clock';

const loadIosWidgets = (): typeof TimelineWidgets => require('./widget-kit/timeline-widgets');
const loadAndroidWidgets = (): typeof HeadlessWidgets => require('./app-widget/headless-widgets');

export function createNativeWidgets(): Widgets {
  return {
    async setSnapshot(snapshot) {
      const platformWidgets = Platform.OS === 'ios' ? loadIosWidgets() : loadAndroidWidgets();
      await platformWidgets.setSnapshot(snapshot, systemClock);
    },
  };
}

/** An entry calls this at module scope, because Android redraws widgets without mounting the app. */
export function registerWidgetHandler(): void {
  if (Platform.OS === 'android') loadAndroidWidgets().registerHandler(systemClock);
}
