import { useDatabaseQuery } from './use-database-query';
import { listGoals } from '../../infrastructure/database/goal-repository';

/** Returns goals of every status, oldest first. */
export function useGoals() {
  return useDatabaseQuery({ key: ['goals'], tables: ['goals'], read: listGoals });
}
