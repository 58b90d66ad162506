import type { LocalDate } from '../../domain/dates/local-date';
import type { ValueWithUsage } from '../../domain/value';
import { formatRelativeDate } from '../../shared/format/date-format';

export function describeLastServed({ lastServedDate }: ValueWithUsage, today: LocalDate): string {
  return lastServedDate
    ? `Last served ${formatRelativeDate(lastServedDate, today)}`
    : 'Not served yet';
}
