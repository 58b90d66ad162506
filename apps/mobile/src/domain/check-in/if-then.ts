import type { MorningAnswers } from '../day-entry';

export interface IfThenClauses {
  ifClause: string;
  thenClause: string;
}

/** Builds "If …, then …." without doubling a keyword or punctuation that the user typed. */
export function joinIfThen({ ifClause, thenClause }: IfThenClauses): string {
  // A full stop after a word with another one, as in "p.m.", does not end a sentence and stays.
  const condition = trimIfClause(ifClause).replace(/((?:^|\s)[^\s.]+)\.$/, '$1');
  const response = thenClause.replace(/^then[,:]?\s+/i, '');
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
    ifClause: trimIfClause(condition),
    thenClause: response.replace(/^[,:]/, '').trim(),
  };
}

function trimIfClause(text: string): string {
  return text
    .trim()
    .replace(/^if\s+/i, '')
    .replace(/,$/, '');
}
