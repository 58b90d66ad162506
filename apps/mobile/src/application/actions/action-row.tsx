import { fontFamilies, sizes, spacing } from '@firsthand/design-tokens';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useActionControls } from './action-controls';
import { isActionOverdue, type Action } from '../../domain/goals/goal';
import { Checkbox } from '../../shared/components/checkbox';
import { SaveErrorNotice } from '../../shared/components/save-error-notice';
import { SwipeToRemove } from '../../shared/components/swipe-to-remove';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useIsLargeFont } from '../../shared/hooks/use-is-large-font';
import { useCurrentTime } from '../current-time';
import { useUpdateAction } from '../queries/action-queries';

interface ActionRowProps {
  action: Action;
  caption: string;
}

/** A row of a `ListCard`. It owns its mutations, so another row's success cannot hide its failure. */
export function ActionRow({ action, caption }: ActionRowProps) {
  const isLargeFont = useIsLargeFont();
  const { today } = useCurrentTime();
  const { openEditSheet, removeAction } = useActionControls();
  const update = useUpdateAction(action.id);
  const removal = useMutation({ mutationFn: removeAction });
  const removalAccessibilityProps: AccessibilityProps = {
    accessibilityActions: [{ name: 'remove', label: 'Remove' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'remove') removal.mutate(action.id);
    },
  };

  const isOverdue = isActionOverdue(action, today);

  /** An overdue action that is ticked was done today, so it moves to today. */
  function setDone(done: boolean) {
    update.mutate(isOverdue ? { done, date: today } : { done }, removal.reset);
  }

  const moveButton = isOverdue && (
    <Touchable
      aria-label={`Move to today: ${action.text}`}
      onPress={() => update.mutate({ date: today }, removal.reset)}
      style={isLargeFont ? styles.stackedMoveButton : styles.inlineMoveButton}
    >
      <Text variant="caption" color="primary" style={styles.moveLabel}>
        Move to today
      </Text>
    </Touchable>
  );

  return (
    <>
      <SwipeToRemove
        testID={`action-${action.id}`}
        onRemove={(resetRow) => removal.mutate(action.id, { onError: resetRow })}
        style={styles.fullWidth}
      >
        <View style={styles.row}>
          <Checkbox
            {...removalAccessibilityProps}
            label={action.text}
            isChecked={action.done}
            onChange={setDone}
          />
          <Touchable
            {...removalAccessibilityProps}
            aria-label={`Edit ${action.text}, ${caption}`}
            onPress={() => openEditSheet(action)}
            style={styles.text}
          >
            <Text variant="bodyMedium" color={action.done ? 'textTertiary' : 'text'}>
              {action.text}
            </Text>
            <Text variant="caption" color="textTertiary" numberOfLines={2}>
              {caption}
            </Text>
          </Touchable>
          {!isLargeFont && moveButton}
        </View>
        {isLargeFont && moveButton}
      </SwipeToRemove>
      {(update.hasError || removal.isError) && (
        <View style={styles.error}>
          <SaveErrorNotice />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the card's padding, so that the row slides from edge to edge.
  fullWidth: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  text: { flex: 1, paddingVertical: spacing.md },
  stackedMoveButton: { alignSelf: 'flex-start', marginLeft: spacing.sm + sizes.touchTarget },
  inlineMoveButton: { maxWidth: '30%', justifyContent: 'center', marginLeft: spacing.sm },
  moveLabel: { fontFamily: fontFamilies.sansSemiBold, textAlign: 'right' },
  error: { paddingBottom: spacing.md },
});
