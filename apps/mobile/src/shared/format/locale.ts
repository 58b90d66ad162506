import { getLocales } from 'expo-localization';

/** The phone's locale at launch, as a BCP 47 tag. */
export const LOCALE = getLocales()[0].languageTag;
