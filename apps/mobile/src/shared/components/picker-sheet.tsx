import { spacing } from '@firsthand/design-tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Notice } from './notice';
import { SaveErrorNotice } from './save-error-notice';
import { TextField } from './text-field';
import { useIsLargeFont } from '../hooks/use-is-large-font';
import { useValidatedText } from '../hooks/use-validated-text';

interface PickerSheetProps {
  title: string;
  /** The placeholder and the accessible name of the field that creates an option. */
  addLabel: string;
  limit: number;
  validate: (text: string) => string | undefined;
  hasSaveError: boolean;
  /** Receives valid, sanitised text. */
  onAdd: (text: string) => void;
  onClose: () => void;
  /** The existing options. */
  children: ReactNode;
}

/** A sheet to choose an option or create one. It asks before discarding a typed name. */
export function PickerSheet({
  title,
  addLabel,
  limit,
  validate,
  hasSaveError,
  onAdd,
  onClose,
  children,
}: PickerSheetProps) {
  const isLargeFont = useIsLargeFont();
  const { fieldProps, submitText } = useValidatedText({ validate, onSubmit: onAdd });
  const [isCloseBlocked, setIsCloseBlocked] = useState(false);
  const isEdited = fieldProps.value !== '';

  return (
    <BottomSheet title={title} onClose={isEdited ? () => setIsCloseBlocked(true) : onClose}>
      <View style={isLargeFont ? styles.column : styles.row}>
        <View style={!isLargeFont && styles.inlineField}>
          <TextField
            {...fieldProps}
            label={addLabel}
            placeholder={addLabel}
            limit={limit}
            onSubmitEditing={submitText}
            isLabelHidden
            isSingleParagraph
            isInset
          />
        </View>
        <Button label="Add" onPress={submitText} />
      </View>
      {isCloseBlocked && isEdited && (
        <Notice
          icon="draft"
          message="This is not added yet."
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
      {hasSaveError && <SaveErrorNotice />}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  column: { gap: spacing.sm },
  inlineField: { flex: 1 },
});
