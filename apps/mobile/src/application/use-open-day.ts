import { getDayPath, openRoute } from './navigation';
import { useAccess } from './queries/entitlement-queries';
import { isDateLocked } from '../domain/access';
import type { LocalDate } from '../domain/dates/local-date';

/** Returns a function that opens a day's detail, by way of the paywall when `date` is locked. */
export function useOpenDay(): (date: LocalDate) => void {
  const access = useAccess();
  return (date) => openRoute(getDayPath(date), { isLocked: isDateLocked(date, access) });
}
