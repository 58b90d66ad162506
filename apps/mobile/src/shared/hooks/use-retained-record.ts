import { useState } from 'react';

/** Keeps returning a record after it is deleted, so that its screen can close without showing "not found". */
export function useRetainedRecord<Item>(record: Item | null | undefined): Item | null | undefined {
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record && record !== retainedRecord) setRetainedRecord(record);
  return record ?? retainedRecord ?? record;
}
