import { sizes, spacing } from '@firsthand/design-tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecentDaysCard } from './recent-days-card';
import { listSummaryItems } from './summary-items';
import { CheckInHeader } from '../../../application/components/check-in-header';
import { SkylineScreen } from '../../../application/components/skyline-screen';
import { closeScreen } from '../../../application/navigation';
import { useAccess } from '../../../application/queries/entitlement-queries';
import { useHasFormDraft } from '../../../application/queries/form-draft-queries';
import { useProfile } from '../../../application/queries/profile-queries';
import { isOutcomeOfferedAgain } from '../../../domain/check-in/morning-suggestions';
import { listActiveQuestions } from '../../../domain/custom-question';
import type { DayEntry } from '../../../domain/day-entry';
import { BlockQuote } from '../../../shared/components/block-quote';
import { ButtonRow } from '../../../shared/components/button-row';
import { FocusedHeading } from '../../../shared/components/focused-heading';
import { ListCard } from '../../../shared/components/list-card';
import { ListRow } from '../../../shared/components/list-row';
import { TextButton } from '../../../shared/components/text-button';
import { Timeline } from '../../../shared/components/timeline';
import { UnsavedChangesNotice } from '../../../shared/components/unsaved-changes-notice';
import { MENTOR_REPLY_LABEL } from '../../../shared/format/answer-labels';
import { hasMentorContent } from '../mentor/mentor-request';
import { MentorSheet } from '../mentor/mentor-sheet';
import type { EveningDay } from '../use-evening-day';

interface EveningSummaryProps {
  day: EveningDay;
  entry: DayEntry;
  isLatestEvening: boolean;
  dateNotice: ReactNode;
  onEdit: () => void;
}

export function EveningSummary({
  day,
  entry,
  isLatestEvening,
  dateNotice,
  onEdit,
}: EveningSummaryProps) {
  const { date } = day;
  const hasDraft = useHasFormDraft({ kind: 'evening', date });
  const activeQuestionCount = listActiveQuestions(day.customQuestions).length;
  const { isEntitled } = useAccess();
  const canAskMentor = useProfile()?.mentorEnabled && isEntitled && hasMentorContent(entry);
  const [isMentorOpen, setIsMentorOpen] = useState(false);

  return (
    <SkylineScreen
      skyline={{ dayPart: 'evening', width: 160, isAnimated: true }}
      bannerContent={
        <>
          <CheckInHeader
            dayPart="evening"
            date={date}
            isOverArtwork
            trailing={<TextButton label="Edit" color="heroAccent" onPress={onEdit} />}
          />
          <View style={styles.title}>
            <FocusedHeading color="heroText">Day closed.</FocusedHeading>
          </View>
        </>
      }
      footer={
        <ButtonRow
          secondary={
            canAskMentor
              ? { label: 'Ask mentor', icon: 'mentor', onPress: () => setIsMentorOpen(true) }
              : undefined
          }
          primary={{ label: 'Done', onPress: closeScreen }}
        />
      }
    >
      {dateNotice}
      {hasDraft && <UnsavedChangesNotice onContinue={onEdit} />}
      <Timeline items={listSummaryItems(entry, day)} />
      {!!entry.mentorReply && <BlockQuote label={MENTOR_REPLY_LABEL} text={entry.mentorReply} />}
      <RecentDaysCard endDate={date} isLatestEvening={isLatestEvening} />
      <ListCard>
        {isLatestEvening && isOutcomeOfferedAgain(entry) && (
          <ListRow
            icon="carryOver"
            title="Tomorrow’s check-in will offer this again."
            titleVariant="body"
          />
        )}
        <ListRow
          icon="customQuestions"
          title="Custom questions"
          detail={activeQuestionCount > 0 ? `${activeQuestionCount} active` : 'Add'}
          onPress={() => router.navigate('/custom-questions')}
        />
      </ListCard>
      {isMentorOpen && (
        <MentorSheet
          entry={entry}
          valueName={day.valueName}
          onClose={() => setIsMentorOpen(false)}
        />
      )}
    </SkylineScreen>
  );
}

const styles = StyleSheet.create({
  // The right padding keeps the title clear of the moon.
  title: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.xl,
    paddingLeft: sizes.screenMargin,
    paddingRight: 108,
  },
});
