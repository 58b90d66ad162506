import { spacing } from '@firsthand/design-tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './avatar';
import { EditProfileSheet } from './edit-profile-sheet';
import { useCurrentTime } from '../../../application/current-time';
import { getTimestampDate } from '../../../domain/dates/local-time';
import { resolveAvatarKey, type Profile } from '../../../domain/profile';
import { getTextLength } from '../../../domain/text';
import { IconButton } from '../../../shared/components/icon-button';
import { Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/format/date-format';
import { useIsLargeFont } from '../../../shared/hooks/use-is-large-font';
import { useDisplayVariant } from '../use-display-variant';

/** A longer name does not fit beside the avatar in the display size. */
const MAX_DISPLAY_NAME_LENGTH = 12;

export function ProfileHeader({ profile }: { profile: Profile }) {
  const isLargeFont = useIsLargeFont();
  const { timeZone } = useCurrentTime();
  const [isEditing, setIsEditing] = useState(false);
  const name = profile.name || 'Your journal';
  const nameVariant = useDisplayVariant(getTextLength(name) > MAX_DISPLAY_NAME_LENGTH);
  const startDate = getTimestampDate(profile.createdAt, timeZone);

  const identity = (
    <>
      <Text variant="overline" color="accentText">
        Since {formatDate(startDate, 'monthYear')}
      </Text>
      <Text role="heading" variant={nameVariant}>
        {name}
      </Text>
    </>
  );

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Avatar avatarKey={resolveAvatarKey(profile.avatarKey)} />
        </View>
        <View style={styles.text}>{!isLargeFont && identity}</View>
        <IconButton icon="edit" label="Edit profile" onPress={() => setIsEditing(true)} />
      </View>
      {isLargeFont && identity}
      {isEditing && <EditProfileSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 56 },
  text: { flex: 1, gap: 2 },
});
