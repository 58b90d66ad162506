import { useState } from 'react';

import { INTRO_CARDS } from './intro-cards';
import { IntroPage } from './intro-page';
import { ProfileSetupPage } from './profile-setup-page';
import { useAndroidBack } from '../../application/use-android-back';

export function OnboardingScreen() {
  const [pageIndex, setPageIndex] = useState(0);
  const card = INTRO_CARDS[pageIndex];
  useAndroidBack(pageIndex > 0, () => setPageIndex(pageIndex - 1));

  if (!card) return <ProfileSetupPage />;
  return (
    <IntroPage
      card={card}
      cardIndex={pageIndex}
      onContinue={() => setPageIndex(pageIndex + 1)}
      onSkip={() => setPageIndex(INTRO_CARDS.length)}
    />
  );
}
