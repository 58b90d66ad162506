import { spacing } from '@firsthand/design-tokens';
import { type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MentorConsent } from './mentor-consent';
import { buildMentorRequest, isMentorRequestTooLong } from './mentor-request';
import { ReplyFooter } from './reply-footer';
import { useMentorRequest } from './use-mentor-request';
import type { DayEntry } from '../../../domain/day-entry';
import { BottomSheet } from '../../../shared/components/bottom-sheet';
import { Button } from '../../../shared/components/button';
import { ButtonRow } from '../../../shared/components/button-row';
import { DoubleTapGuard } from '../../../shared/components/double-tap-guard';
import { EmptyState } from '../../../shared/components/empty-state';
import { Notice } from '../../../shared/components/notice';
import { Text } from '../../../shared/components/text';
import { MENTOR_REPLY_LABEL } from '../../../shared/format/answer-labels';
import { useAnnouncement } from '../../../shared/hooks/use-announcement';
import { useColors } from '../../../shared/theme/theme';

const TITLES = {
  checkingConnection: '',
  consent: 'Ask the mentor',
  waiting: 'Reading your day',
  replied: MENTOR_REPLY_LABEL,
  offline: 'Mentor needs a connection',
  failed: 'The mentor did not answer',
};

const UNCHANGED_MESSAGE = 'Your day is saved on this phone, unchanged.';

interface MentorSheetProps {
  entry: DayEntry;
  valueName: string | null;
  onClose: () => void;
}

export function MentorSheet({ entry, valueName, onClose }: MentorSheetProps) {
  const colors = useColors();
  const request = buildMentorRequest(entry, valueName);
  const { state, sendRequest } = useMentorRequest(request);
  const isTooLong = isMentorRequestTooLong(request);
  const { status } = state;
  const title = TITLES[status];
  useAnnouncement(title);
  if (status === 'checkingConnection') return null;

  function renderFooter(): ReactNode {
    switch (state.status) {
      case 'consent':
        return (
          <ButtonRow
            secondary={{ label: 'Not now', onPress: onClose }}
            primary={{ label: 'Send this day', onPress: sendRequest, disabled: isTooLong }}
          />
        );
      case 'waiting':
        return (
          <DoubleTapGuard>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
          </DoubleTapGuard>
        );
      case 'replied':
        return <ReplyFooter entry={entry} reply={state.reply} onClose={onClose} />;
      default:
        return (
          <ButtonRow
            secondary={{ label: 'Close', onPress: onClose }}
            primary={{ label: 'Try again', onPress: sendRequest }}
          />
        );
    }
  }

  return (
    <BottomSheet
      title={title}
      isTitleHidden={status !== 'consent'}
      onClose={onClose}
      footer={renderFooter()}
    >
      {isTooLong && (
        <Notice
          variant="error"
          message="Part of this day is over its length limit. Edit and shorten it, then ask again."
        />
      )}
      {status === 'consent' && <MentorConsent request={request} />}
      {status === 'waiting' && (
        <View style={styles.waiting}>
          <ActivityIndicator aria-label={title} size="large" color={colors.accent} />
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">This usually takes a few seconds.</Text>
        </View>
      )}
      {state.status === 'replied' && (
        <>
          <Text role="heading" variant="overline" color="accentText">
            {title}
          </Text>
          <Text variant="prose" selectable>
            {state.reply}
          </Text>
        </>
      )}
      {status === 'offline' && (
        <EmptyState icon="offline" title={title} message={UNCHANGED_MESSAGE} />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="error"
          title={title}
          message={`${UNCHANGED_MESSAGE} Try again now, or later.`}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
});
