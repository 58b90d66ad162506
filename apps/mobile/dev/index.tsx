import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { PhoneFrame, shouldShowPhoneFrame } from './browser/phone-frame';
import { DevApp } from './dev-app';

registerRootComponent(Platform.OS === 'web' && shouldShowPhoneFrame() ? PhoneFrame : DevApp);
