import { LOCALE } from './locale';

const numberFormat = new Intl.NumberFormat(LOCALE);

export function formatNumber(number: number): string {
  return numberFormat.format(number);
}

/** "1 day", "1,204 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
