import { getWeekdayIndex, type LocalDate } from './dates/local-date';
import { DAY_PART_LABELS, DAY_PARTS, getLocalTime, type DayPart } from './dates/local-time';
import {
  countFilledCells,
  getLivedPercent,
  getTimeLeft,
  isBeyondHorizon,
  type Horizon,
} from './horizon';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const CHECK_IN_TITLE = 'Quick check-in';
const DAYS_LEFT_TITLE = 'Days left';

const HEADLINE_BY_LAST_CHECK_IN: Record<DayPart, string> = {
  morning: 'Your outcome is set.',
  midday: 'Midday is recorded.',
  evening: 'The day is closed.',
};

/** All that the widgets know about the journal. It holds no journal text. */
export interface WidgetSnapshot {
  isEntitled: boolean;
  /** A BCP 47 tag, for formatting the day count. */
  locale: string;
  /** Null without a birth date. */
  horizon: Horizon | null;
  /** The date that `isCheckInDone` describes. */
  date: LocalDate;
  isCheckInDone: Record<DayPart, boolean>;
}

interface WidgetMessage {
  headline: string;
  caption: string;
  /** The deep link that a tap opens. */
  url: string;
}

interface WidgetText extends WidgetMessage {
  title: string;
  accessibilityLabel: string;
}

export interface CheckInButton {
  icon: DayPart | 'check';
  isNext: boolean;
  accessibilityLabel: string;
  url: string;
}

export interface CheckInContent extends WidgetText {
  /** Absent when the widget shows a message. */
  buttons?: CheckInButton[];
}

export interface DaysLeftContent extends WidgetText {
  /** Absent when the widget shows a message. */
  filledCellCount?: number;
}

/** It contains no null or undefined value, because iOS stores it as a property list. */
interface WidgetContent {
  checkIn: CheckInContent;
  daysLeft: DaysLeftContent;
}

const NO_DATA_MESSAGE: WidgetMessage = {
  headline: 'Open Firsthand',
  caption: 'to update this widget',
  url: getDeepLink(''),
};
const LOCKED_MESSAGE: WidgetMessage = {
  headline: 'Widgets need Plus.',
  caption: 'Tap to see the plans',
  url: getDeepLink('paywall'),
};
const NO_BIRTH_DATE_MESSAGE: WidgetMessage = {
  headline: 'Add your birth date.',
  caption: 'Tap to open Horizon',
  url: getDeepLink('horizon'),
};
const BEYOND_HORIZON_MESSAGE: WidgetMessage = {
  ...NO_BIRTH_DATE_MESSAGE,
  headline: 'Beyond your chosen horizon.',
};

/** What both widgets show at `instant`. With a null `snapshot` they ask for the app to be opened. */
export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  instant: Date,
  timeZone: string,
): WidgetContent {
  if (!snapshot?.isEntitled) {
    const message = snapshot ? LOCKED_MESSAGE : NO_DATA_MESSAGE;
    return {
      checkIn: createText(CHECK_IN_TITLE, message),
      daysLeft: createText(DAYS_LEFT_TITLE, message),
    };
  }
  const today = getLocalTime(instant, timeZone).date;
  return {
    checkIn: getCheckInContent(snapshot, today),
    daysLeft: getDaysLeftContent(snapshot, today, instant),
  };
}

function getCheckInContent(snapshot: WidgetSnapshot, today: LocalDate): CheckInContent {
  const doneParts = DAY_PARTS.filter(
    (part) => snapshot.date === today && snapshot.isCheckInDone[part],
  );
  const lastDonePart = doneParts.at(-1);
  const nextPart = lastDonePart ? DAY_PARTS[DAY_PARTS.indexOf(lastDonePart) + 1] : 'morning';
  return {
    ...createText(WEEKDAYS[getWeekdayIndex(today)] ?? CHECK_IN_TITLE, {
      headline: lastDonePart ? HEADLINE_BY_LAST_CHECK_IN[lastDonePart] : 'Set today’s outcome.',
      caption: '',
      url: getDeepLink(nextPart ?? 'evening'),
    }),
    buttons: DAY_PARTS.map((part) => {
      const isDone = doneParts.includes(part);
      return {
        icon: isDone ? 'check' : part,
        isNext: part === nextPart,
        accessibilityLabel: `${DAY_PART_LABELS[part]} check-in, ${isDone ? 'done' : 'not done yet'}`,
        url: getDeepLink(part),
      };
    }),
  };
}

function getDaysLeftContent(
  { horizon, locale }: WidgetSnapshot,
  today: LocalDate,
  instant: Date,
): DaysLeftContent {
  if (!horizon) return createText(DAYS_LEFT_TITLE, NO_BIRTH_DATE_MESSAGE);
  const livedPercent = getLivedPercent(horizon, instant);
  if (isBeyondHorizon(livedPercent)) return createText(DAYS_LEFT_TITLE, BEYOND_HORIZON_MESSAGE);
  return {
    ...createText(DAYS_LEFT_TITLE, {
      headline: getTimeLeft(horizon, today, 'day').toLocaleString(locale),
      caption: 'planning estimate',
      url: getDeepLink('horizon'),
    }),
    filledCellCount: countFilledCells(livedPercent),
  };
}

function createText(title: string, message: WidgetMessage): WidgetText {
  const accessibilityLabel = `${title}: ${message.headline} ${message.caption}`.trim();
  return { ...message, title, accessibilityLabel };
}

/** A link has no date, so a widget that was drawn on an earlier day still opens today. */
function getDeepLink(route: DayPart | 'horizon' | 'paywall' | ''): string {
  return `firsthand://${route}`;
}
