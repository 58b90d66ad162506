import { useState } from 'react';

import { useDatabaseMutation } from '../../../application/queries/use-database-mutation';
import type { DayEntry } from '../../../domain/day-entry';
import { saveMentorReply } from '../../../infrastructure/database/day-repository';
import { ButtonRow } from '../../../shared/components/button-row';
import { DoubleTapGuard } from '../../../shared/components/double-tap-guard';
import { Notice } from '../../../shared/components/notice';
import { SaveErrorNotice } from '../../../shared/components/save-error-notice';

interface ReplyFooterProps {
  entry: DayEntry;
  reply: string;
  onClose: () => void;
}

export function ReplyFooter({ entry, reply, onClose }: ReplyFooterProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, hasError } = useDatabaseMutation({
    tables: ['days'],
    write: (sql, text: string, now) => saveMentorReply(sql, entry.date, text, now),
  });
  const saveReply = () => mutate(reply, onClose);

  return (
    <>
      {isConfirming && <Notice icon="mentor" message="This day already has a reply. Replace it?" />}
      {hasError && <SaveErrorNotice />}
      {isConfirming ? (
        <DoubleTapGuard>
          <ButtonRow
            secondary={{ label: 'Keep the old one', onPress: onClose }}
            primary={{ label: 'Replace', onPress: saveReply }}
          />
        </DoubleTapGuard>
      ) : (
        <ButtonRow
          secondary={{ label: 'Discard', onPress: onClose }}
          primary={{
            label: 'Save to this day',
            onPress: entry.mentorReply ? () => setIsConfirming(true) : saveReply,
          }}
        />
      )}
    </>
  );
}
