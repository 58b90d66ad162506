import { readEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_MENTOR_URL: 'https://example.com/mentor',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SENTRY_DSN: 'https://example.com/1',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});
afterEach(() =>
  Object.keys(VARIABLES).forEach((name) => Reflect.deleteProperty(process.env, name)),
);

test('each setting comes from its variable', () => {
  expect(readEnvironment()).toEqual({
    mentorUrl: 'https://example.com/mentor',
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    sentryDsn: 'https://example.com/1',
  });
});

test('an unset or blank variable is null', () => {
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_TERMS_URL');
  Object.assign(process.env, { EXPO_PUBLIC_PRIVACY_URL: ' ' });

  expect(readEnvironment().legalUrls).toEqual({ terms: null, privacy: null });
});
