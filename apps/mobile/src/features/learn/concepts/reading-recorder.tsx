import { useEffect, useEffectEvent } from 'react';

import { useCurrentTime } from '../../../application/current-time';
import { useConceptsRead } from '../../../application/queries/reading-queries';
import { useDatabaseMutation } from '../../../application/queries/use-database-mutation';
import { markConceptRead } from '../../../infrastructure/database/profile-repository';
import { Button } from '../../../shared/components/button';
import { SaveErrorNotice } from '../../../shared/components/save-error-notice';

/** Marks `conceptId` as read on mount. It renders only after that write has failed. */
export function ReadingRecorder({ conceptId }: { conceptId: string }) {
  const { today } = useCurrentTime();
  const conceptsRead = useConceptsRead();
  const markRead = useDatabaseMutation<string>({
    tables: ['profile'],
    write: (sql, id) => markConceptRead(sql, id, today),
  });
  const recordFirstReading = useEffectEvent((id: string) => {
    if (!(id in conceptsRead)) markRead.mutate(id);
  });
  useEffect(() => recordFirstReading(conceptId), [conceptId]);

  if (!markRead.hasError) return null;
  return (
    <>
      <SaveErrorNotice />
      <Button label="Mark as read" variant="secondary" onPress={() => markRead.mutate(conceptId)} />
    </>
  );
}
