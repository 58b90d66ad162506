import { screen } from '@testing-library/react-native';

import { renderApp } from './render-app';
import { pressElement } from './user-actions';
import { findProfile } from '../src/infrastructure/database/profile-repository';

/** `profile` overrides fields of the default profile. */
export function openProfile({ profile, journal, ...options } = {}) {
  return renderApp({ url: '/profile', journal: { ...journal, profile }, ...options });
}

export function readProfile({ database }) {
  return database.read(findProfile);
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

export function pressSwitch(name) {
  return pressElement(getSwitch(name));
}
