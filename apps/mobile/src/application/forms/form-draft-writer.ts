import { createStore, type StoreApi } from 'zustand';

import type { FormDraftKey } from '../../domain/form-draft';
import type { Database } from '../../infrastructure/database/database';
import {
  deleteFormDraft,
  saveFormDraft,
} from '../../infrastructure/database/form-draft-repository';

/** Counted from the first unwritten change, so continuous typing cannot postpone the write. */
export const DRAFT_WRITE_DELAY_MS = 300;

/** Batches form draft writes. A draft stays in memory until its write succeeds. */
export interface FormDraftWriter {
  status: StoreApi<{ hasWriteError: boolean }>;
  /** Null `fields` deletes the draft. */
  scheduleWrite(key: FormDraftKey, fields: object | null): void;
  /** Returns undefined when nothing is waiting to be written for `key`. */
  getPendingFields(key: FormDraftKey): object | null | undefined;
  flushWrites(): Promise<void>;
  cancelWrite(key: FormDraftKey): void;
  /** Cancels every pending write for `task`, which deletes the stored drafts. A failure restores them. */
  discardWritesWith(task: () => Promise<void>): Promise<void>;
}

function serializeDraftKey({ kind, date }: FormDraftKey): string {
  return `${kind}/${date}`;
}

export function createFormDraftWriter(database: Database, onWritten: () => void): FormDraftWriter {
  const pendingWrites = new Map<string, { key: FormDraftKey; fields: object | null }>();
  const status = createStore(() => ({ hasWriteError: false }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushWrites() {
    clearTimeout(timer);
    timer = undefined;
    if (pendingWrites.size === 0) return;
    try {
      // The batch is taken inside the task, so a write cancelled while it was queued is skipped.
      const writtenBatch = await database.write(async (sql) => {
        const batch = [...pendingWrites];
        for (const [, { key, fields }] of batch) {
          await (fields ? saveFormDraft(sql, key, fields) : deleteFormDraft(sql, key));
        }
        return batch;
      });
      for (const [id, write] of writtenBatch) {
        if (pendingWrites.get(id) === write) pendingWrites.delete(id);
      }
      status.setState({ hasWriteError: false });
      onWritten();
    } catch {
      // A draft that was cancelled in the meantime no longer needs storing.
      status.setState({ hasWriteError: pendingWrites.size > 0 });
    }
  }

  function scheduleWrite(key: FormDraftKey, fields: object | null) {
    pendingWrites.set(serializeDraftKey(key), { key, fields });
    timer ??= setTimeout(() => void flushWrites(), DRAFT_WRITE_DELAY_MS);
  }

  return {
    status,
    scheduleWrite,
    getPendingFields: (key) => pendingWrites.get(serializeDraftKey(key))?.fields,
    flushWrites,
    cancelWrite(key) {
      pendingWrites.delete(serializeDraftKey(key));
      if (pendingWrites.size === 0) status.setState({ hasWriteError: false });
    },
    async discardWritesWith(task) {
      const cancelledWrites = [...pendingWrites.values()];
      pendingWrites.clear();
      status.setState({ hasWriteError: false });
      try {
        await task();
      } catch (error) {
        for (const { key, fields } of cancelledWrites) scheduleWrite(key, fields);
        throw error;
      }
    },
  };
}
