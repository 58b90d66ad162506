import { FREE_HISTORY_DAY_COUNT } from '../../domain/access';
import type { DayPart } from '../../domain/dates/local-time';

export interface IntroCard {
  dayPart: DayPart;
  overline: string;
  title: string;
  message: string;
}

export const INTRO_CARDS: readonly IntroCard[] = [
  {
    dayPart: 'morning',
    overline: 'Firsthand',
    title: 'Name one thing.\nThen finish it.',
    message:
      'Each morning, choose one outcome, the value it serves, and what you will do when something gets in the way.',
  },
  {
    dayPart: 'midday',
    overline: 'Reviews',
    title: 'Read your days\nas evidence.',
    message:
      'Every week, month and year, your own words come back: what got done, what did not, and which values had your time.',
  },
  {
    dayPart: 'evening',
    overline: 'Yours alone',
    title: 'Your writing stays\non this phone.',
    message: `There is no account and no feed. The free tier shows the last ${FREE_HISTORY_DAY_COUNT} days; older ones are kept, and are always in your export.`,
  },
];
