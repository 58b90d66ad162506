import type { Concept } from '../../domain/learn/concept';

/**
 * The thirty-day starter in reading order, so that Today can name the next concept without loading
 * the library. A test keeps it equal to collections.json and concepts.json.
 */
export const STARTER_INDEX: readonly Pick<Concept, 'id' | 'title'>[] = [
  { id: 'need-for-philosophy', title: 'Why Philosophy' },
  { id: 'value', title: 'Value' },
  { id: 'purpose', title: 'Purpose' },
  { id: 'focus', title: 'Focus' },
  { id: 'primacy-of-existence', title: 'Facts Come First' },
  { id: 'causality', title: 'Cause and Effect' },
  { id: 'free-will', title: 'Free Will' },
  { id: 'metaphysical-and-man-made', title: 'Given and Man-Made' },
  { id: 'reason', title: 'Reason' },
  { id: 'evasion', title: 'Evasion' },
  { id: 'errors-and-breaches', title: 'Mistakes and Wrongs' },
  { id: 'emotions', title: 'Emotions' },
  { id: 'introspection', title: 'Introspection' },
  { id: 'checking-premises', title: 'Checking Premises' },
  { id: 'life-as-standard', title: 'Life as Standard' },
  { id: 'rational-self-interest', title: 'Rational Self-Interest' },
  { id: 'hierarchy-of-values', title: 'Ranking Values' },
  { id: 'sacrifice', title: 'Sacrifice' },
  { id: 'rationality', title: 'Rationality' },
  { id: 'independence', title: 'Independence' },
  { id: 'integrity', title: 'Integrity' },
  { id: 'honesty', title: 'Honesty' },
  { id: 'justice', title: 'Justice' },
  { id: 'productiveness', title: 'Productiveness' },
  { id: 'pride', title: 'Pride' },
  { id: 'self-esteem', title: 'Self-Esteem' },
  { id: 'trader-principle', title: 'The Trader Principle' },
  { id: 'individual-rights', title: 'Rights' },
  { id: 'art-as-fuel', title: 'Art as Fuel' },
  { id: 'happiness', title: 'Happiness' },
];
