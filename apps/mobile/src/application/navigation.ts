import { router } from 'expo-router';

import type { LocalDate } from '../domain/dates/local-date';
import type { DayPart } from '../domain/dates/local-time';
import type { Period } from '../domain/dates/period';

/** Goes back, or to Today when the screen was the first one opened. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** After a purchase the paywall continues to `nextPath`, or closes when there is none. */
export function getPaywallPath(nextPath?: string): string {
  return nextPath ? `/paywall?next=${encodeURIComponent(nextPath)}` : '/paywall';
}

/** Opens `path`, by way of the paywall when it is locked. */
export function openRoute(path: string, { isLocked }: { isLocked: boolean }): void {
  router.navigate(isLocked ? getPaywallPath(path) : path);
}

export function getCheckInPath(dayPart: DayPart, date: LocalDate): string {
  return `/${dayPart}?date=${date}`;
}

/** Opens the form even where the check-in is saved and would open on its summary. */
export function getCheckInEditPath(dayPart: DayPart, date: LocalDate): string {
  return `${getCheckInPath(dayPart, date)}&view=form`;
}

export function getReviewPath({ kind, start }: Pick<Period, 'kind' | 'start'>): string {
  return `/review/${kind}/${start}`;
}

export function getDayPath(date: LocalDate): string {
  return `/day/${date}`;
}

/** With `collectionId`, the page shows its position in that collection and continues through it. */
export function getConceptPath(conceptId: string, collectionId?: string): string {
  const path = `/concept/${conceptId}`;
  return collectionId ? `${path}?collectionId=${collectionId}` : path;
}

export function getCollectionPath(collectionId: string): string {
  return `/collection/${collectionId}`;
}

export function getComparisonPath(comparisonId: string): string {
  return `/comparison/${comparisonId}`;
}
