import { useMemo } from 'react';

import { selectDailyQuote } from '../../domain/quote';
import { listQuotes } from '../../infrastructure/content/content-library';
import { CitedQuote } from '../../shared/components/cited-quote';
import { useCurrentTime } from '../current-time';

export function QuoteOfTheDay() {
  const { today } = useCurrentTime();
  const quote = useMemo(() => selectDailyQuote(listQuotes(), today), [today]);
  return quote ? <CitedQuote quote={quote} isMuted /> : null;
}
