import { radius, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { Avatar } from './avatar';
import { AVATAR_DESIGNS } from './avatar-designs';
import { AVATAR_KEYS, type AvatarKey } from '../../../domain/profile';
import { FieldLabel } from '../../../shared/components/field-label';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/haptics';
import { createStylesHook } from '../../../shared/theme/theme';

const LABEL = 'Avatar';

interface AvatarPickerProps {
  value: AvatarKey;
  onChange: (avatarKey: AvatarKey) => void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps) {
  const styles = useStyles();

  function selectAvatar(avatarKey: AvatarKey) {
    playHaptic('selection');
    onChange(avatarKey);
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={LABEL} />
      <View role="radiogroup" aria-label={LABEL} style={styles.grid}>
        {AVATAR_KEYS.map((avatarKey) => (
          <Touchable
            key={avatarKey}
            role="radio"
            aria-label={AVATAR_DESIGNS[avatarKey].label}
            aria-checked={avatarKey === value}
            onPress={() => selectAvatar(avatarKey)}
            style={styles.cell}
          >
            <View style={[styles.ring, avatarKey === value && styles.selectedRing]}>
              <Avatar avatarKey={avatarKey} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  cell: { width: '24%' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
