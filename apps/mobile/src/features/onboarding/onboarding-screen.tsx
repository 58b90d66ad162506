import { useState } from 'react';

import { INTRO_CARDS } from './intro-cards';
import { IntroPage } from './intro-page';
import { ProfileSetupPage } from './profile-setup-page';
import { useProfileSetupForm } from './use-profile-setup-form';
import { ImportSheet } from '../../application/journal-data/import-sheet';
import { useAndroidBack } from '../../application/use-android-back';
import { DoubleTapGuard } from '../../shared/components/double-tap-guard';

export function OnboardingScreen() {
  const [pageIndex, setPageIndex] = useState(0);
  const [isImportOpen, setIsImportOpen] = useState(false);
  // Held here, so that going back to a card keeps what was entered.
  const setupForm = useProfileSetupForm();
  const card = INTRO_CARDS[pageIndex];
  useAndroidBack(pageIndex > 0, () => setPageIndex(pageIndex - 1));

  const openImport = () => setIsImportOpen(true);
  const closeImport = () => setIsImportOpen(false);

  return (
    <>
      {card ? (
        <IntroPage
          card={card}
          cardIndex={pageIndex}
          onContinue={() => setPageIndex(pageIndex + 1)}
          onSkip={() => setPageIndex(INTRO_CARDS.length)}
          onImport={openImport}
        />
      ) : (
        <DoubleTapGuard>
          <ProfileSetupPage form={setupForm} onImport={openImport} />
        </DoubleTapGuard>
      )}
      {isImportOpen && <ImportSheet onCancel={closeImport} onFinish={closeImport} />}
    </>
  );
}
