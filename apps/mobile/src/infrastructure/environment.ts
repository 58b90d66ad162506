/** A null address hides its link. */
export interface LegalUrls {
  terms: string | null;
  privacy: string | null;
}

interface Environment {
  mentorUrl: string | null;
  legalUrls: LegalUrls;
  sentryDsn: string | null;
}

/**
 * Returns the build's settings, with null for a variable that is unset or blank. Expo inlines a
 * variable only where it is written out in full as `process.env.NAME`.
 */
export function readEnvironment(): Environment {
  return {
    mentorUrl: normalizeVariable(process.env.EXPO_PUBLIC_MENTOR_URL),
    legalUrls: {
      terms: normalizeVariable(process.env.EXPO_PUBLIC_TERMS_URL),
      privacy: normalizeVariable(process.env.EXPO_PUBLIC_PRIVACY_URL),
    },
    sentryDsn: normalizeVariable(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}

function normalizeVariable(value: string | undefined): string | null {
  return value?.trim() || null;
}
