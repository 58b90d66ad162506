import { heroRadius, spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { HeroCard } from './hero-card';
import { Text } from './text';
import { Touchable } from './touchable';
import type { DayPart } from '../../domain/dates/local-time';
import { Skyline } from '../artwork/skyline';
import { useIsLargeFont } from '../hooks/use-is-large-font';
import { useIsNarrowWindow } from '../hooks/use-is-narrow-window';
import { createStylesHook } from '../theme/theme';

/** A longer title is set smaller, so that the card does not fill the screen. */
const LONG_TITLE_LENGTH = 90;

/** Keeps the sun clear of the button. */
const NARROW_SKYLINE_WIDTH = 138;

interface OutcomeCardProps {
  dayPart: DayPart;
  overline: string;
  title: string;
  /** Shown beside the skyline when there is no `action`. */
  ifThen?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  onPress?: () => void;
}

/** The day's outcome over the skyline. */
export function OutcomeCard({
  dayPart,
  overline,
  title,
  ifThen,
  action,
  onPress,
}: OutcomeCardProps) {
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const skyline = (
    <Skyline dayPart={dayPart} width={useIsNarrowWindow() ? NARROW_SKYLINE_WIDTH : undefined} />
  );
  return (
    <HeroCard style={styles.card}>
      {/* The card's press target is a sibling of the button, because a screen reader cannot reach nested ones. */}
      {onPress ? (
        <Touchable aria-label={`${overline}: ${title}`} onPress={onPress} style={styles.background}>
          {skyline}
        </Touchable>
      ) : (
        skyline
      )}
      <View style={styles.outline} />
      <View aria-hidden={!!onPress} style={styles.heading}>
        <Text variant="overline" color="heroLabel">
          {overline}
        </Text>
        <Text variant={title.length > LONG_TITLE_LENGTH ? 'proseLarge' : 'title'} color="heroText">
          {title}
        </Text>
      </View>
      <View style={[styles.footer, isLargeFont && styles.aboveArtwork]}>
        {action && <Button {...action} variant="hero" />}
        {!action && !!ifThen && (
          <View style={[styles.ifThen, !isLargeFont && styles.besideArtwork]}>
            <Text variant="proseItalicSmall" color="heroTextSecondary" numberOfLines={6}>
              {ifThen}
            </Text>
          </View>
        )}
      </View>
    </HeroCard>
  );
}

/** The space that keeps text clear of the sun and the moon, measured inside the card's padding. */
const ARTWORK_CLEARANCE = { height: 66, width: 108 };

const useStyles = createStylesHook((colors) => ({
  card: { minHeight: 200, justifyContent: 'space-between' },
  background: { position: 'absolute', inset: 0 },
  outline: {
    ...heroRadius,
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.heroSurface,
    pointerEvents: 'none',
  },
  heading: { gap: spacing.sm, pointerEvents: 'none' },
  footer: {
    minHeight: ARTWORK_CLEARANCE.height,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  ifThen: { pointerEvents: 'none' },
  besideArtwork: { marginRight: ARTWORK_CLEARANCE.width },
  aboveArtwork: { paddingBottom: ARTWORK_CLEARANCE.height + spacing.lg },
}));
