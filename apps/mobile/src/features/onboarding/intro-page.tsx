import { radius, spacing, TRANSITION_DURATION_MS } from '@firsthand/design-tokens';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { INTRO_CARDS, type IntroCard } from './intro-cards';
import { SkylineScreen } from '../../application/components/skyline-screen';
import { ButtonRow } from '../../shared/components/button-row';
import { ScreenTitle } from '../../shared/components/screen-title';
import { Text } from '../../shared/components/text';
import { TrailingButtonRow } from '../../shared/components/trailing-button-row';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { createStylesHook } from '../../shared/theme/theme';

interface IntroPageProps {
  card: IntroCard;
  cardIndex: number;
  onContinue: () => void;
  onSkip: () => void;
  onImport: () => void;
}

export function IntroPage({ card, cardIndex, onContinue, onSkip, onImport }: IntroPageProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  useAnnouncement(card.title);

  return (
    <SkylineScreen
      skyline={{ dayPart: card.dayPart, width, isAnimated: true }}
      bannerStyle={styles.banner}
      footer={
        <ButtonRow
          secondary={{ label: 'Skip', onPress: onSkip }}
          primary={{ label: 'Continue', onPress: onContinue }}
        />
      }
    >
      <Animated.View
        key={cardIndex}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={styles.text}
      >
        <ScreenTitle overline={card.overline} title={card.title} />
        <Text color="textSecondary" style={styles.message}>
          {card.message}
        </Text>
      </Animated.View>
      <TrailingButtonRow action={{ label: 'Import a journal', onPress: onImport }}>
        <View
          accessible
          role="img"
          aria-label={`Card ${cardIndex + 1} of ${INTRO_CARDS.length}`}
          style={styles.indicator}
        >
          {INTRO_CARDS.map(({ dayPart }, index) => (
            <View key={dayPart} style={[styles.dot, index === cardIndex && styles.currentDot]} />
          ))}
        </View>
      </TrailingButtonRow>
    </SkylineScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The artwork takes whatever height the text leaves.
  banner: { flexGrow: 1000, minHeight: 200, borderBottomLeftRadius: 44 },
  text: { gap: spacing.lg, marginTop: spacing.md },
  message: { fontSize: 16, lineHeight: 24 },
  indicator: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
