import { useMutation, useQueryClient } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';

import type { SqlExecutor } from '../../infrastructure/database/sql-connection';
import type { TableName } from '../../infrastructure/database/table-name';
import { useServices } from '../services';
import { invalidateTables } from './query-client';

export interface DatabaseMutationOptions<Input, Result> {
  /** Every table that `write` changes, through foreign keys too. */
  tables: readonly TableName[];
  /** Runs as one transaction. `now` is the clock's time as an ISO 8601 timestamp. */
  write: (sql: SqlExecutor, input: Input, now: string) => Promise<Result>;
  /** Runs after the second failure, even if the component has unmounted. */
  onError?: () => void;
}

interface DatabaseMutation<Input, Result> {
  /**
   * Ignores a call while one with an equal `input` is running, which makes a double tap harmless.
   * `onSuccess` runs after affected queries are fresh, for the latest call, if still mounted.
   */
  mutate: (input: Input, onSuccess?: (result: Result) => void) => void;
  /** True from a write's second failure until the next call. */
  hasError: boolean;
}

export function useDatabaseMutation<Input = void, Result = void>({
  tables,
  write,
  onError,
}: DatabaseMutationOptions<Input, Result>): DatabaseMutation<Input, Result> {
  const { database, clock } = useServices();
  const queryClient = useQueryClient();
  const runningInputs = useRef<Input[]>([]);

  const mutation = useMutation({
    async mutationFn(input: Input) {
      const result = await database.write((sql) => write(sql, input, clock.getNow().toISOString()));
      await invalidateTables(queryClient, tables);
      return result;
    },
    onError,
    onSettled(_result, _error, input) {
      runningInputs.current = runningInputs.current.filter(
        (runningInput) => runningInput !== input,
      );
    },
  });

  return {
    mutate(input, onSuccess) {
      if (runningInputs.current.some((runningInput) => isDeepEqual(runningInput, input))) return;
      runningInputs.current.push(input);
      mutation.mutate(input, { onSuccess: (result) => onSuccess?.(result) });
    },
    hasError: mutation.isError,
  };
}
