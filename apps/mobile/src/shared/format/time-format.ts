import { getCalendars } from 'expo-localization';

import { LOCALE } from './locale';
import type { TimeOfDay } from '../../domain/profile';

/** Constructing an `Intl.DateTimeFormat` is slow on Hermes, so each is built once. */
const formatters: Partial<Record<'h12' | 'h23', Intl.DateTimeFormat>> = {};

/** "21:00" or "9:00 pm", following the phone's clock setting, which can differ from its locale's. */
export function formatTimeOfDay(time: TimeOfDay): string {
  const hourCycle = getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23';
  formatters[hourCycle] ??= new Intl.DateTimeFormat(LOCALE, {
    hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle,
    timeZone: 'UTC',
  });
  return formatters[hourCycle].format(new Date(`2000-01-01T${time}:00Z`));
}
