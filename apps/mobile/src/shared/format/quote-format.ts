/** An earlier year estimates when a work was composed; a later one is its publication. */
const FIRST_EXACT_YEAR = 1000;

/** "c. 340 BCE", "c. 175 CE", "1957". The spaces are non-breaking. */
export function formatWorkYear(year: number): string {
  if (year >= FIRST_EXACT_YEAR) return String(year);
  return ['c.', Math.abs(year), year < 0 ? 'BCE' : 'CE'].join('\u00a0');
}
