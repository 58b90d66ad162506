import { Notice } from './notice';

/** Shown on a saved record whose form has a draft. */
export function UnsavedChangesNotice({ onContinue }: { onContinue: () => void }) {
  return (
    <Notice
      icon="draft"
      message="You have unsaved changes."
      action={{ label: 'Continue', onPress: onContinue }}
    />
  );
}
