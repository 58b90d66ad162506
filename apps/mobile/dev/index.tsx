import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';

import { PhoneFrame, shouldShowPhoneFrame } from './browser/phone-frame';
import { DevApp } from './dev-app';
import { registerWidgetHandler } from '../src/infrastructure/widgets/native-widgets';

// react-native-web lacks this function.
AccessibilityInfo.sendAccessibilityEvent ??= () => undefined;

registerWidgetHandler();
registerRootComponent(Platform.OS === 'web' && shouldShowPhoneFrame() ? PhoneFrame : DevApp);
