import type { LocalDate } from './local-date';

export interface CustomQuestion {
  id: string;
  text: string;
  active: boolean;
  order: number;
}

export interface CustomAnswer {
  id: string;
  questionId: string;
  date: LocalDate;
  text: string;
  /** The question as it was asked; editing the question later does not change it. */
  questionText: string;
}
