import { useMemo } from 'react';

import { useCurrentTime } from '../../application/current-time';
import { selectDailyQuote } from '../../domain/learn/quote';
import { listQuotes } from '../../infrastructure/content/content-library';
import { CitedQuote } from '../../shared/components/cited-quote';

export function QuoteOfTheDay() {
  const { today } = useCurrentTime();
  const quote = useMemo(() => selectDailyQuote(listQuotes(), today), [today]);
  return quote ? <CitedQuote quote={quote} isMuted /> : null;
}
