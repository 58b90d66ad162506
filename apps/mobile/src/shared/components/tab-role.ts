import { Platform, type Role } from 'react-native';

/** React Native maps the `tab` role to no trait on iOS, where VoiceOver would read it as plain text. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
