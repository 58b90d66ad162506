import type { MorningAnswers } from './day-entry';

export interface IfThenClauses {
  ifClause: string;
  thenClause: string;
}

/** Builds "If …, then …." without doubling a keyword or punctuation that the user typed. */
export function joinIfThen({ ifClause, thenClause }: IfThenClauses): string {
  const condition = ifClause.replace(/^if\s+/i, '').replace(/,$/, '');
  const response = thenClause.replace(/^then\s+/i, '');
  const fullStop = /[\p{L}\p{N})]$/u.test(response) ? '.' : '';
  return `If ${condition}, then ${response}${fullStop}`;
}

/** An imported `ifThen` has no stored clauses, so it is split at its first "then". */
export function getIfThenClauses({
  ifThen,
  ifClause,
  thenClause,
}: Pick<MorningAnswers, 'ifThen' | 'ifClause' | 'thenClause'>): IfThenClauses {
  if (ifClause !== null && thenClause !== null) return { ifClause, thenClause };
  const [, condition = ifThen, response = ''] = /^(.*?)\bthen\b(.*)$/is.exec(ifThen) ?? [];
  return {
    ifClause: condition
      .trim()
      .replace(/^if\s+/i, '')
      .replace(/,$/, ''),
    thenClause: response.replace(/^[,:]/, '').trim(),
  };
}
