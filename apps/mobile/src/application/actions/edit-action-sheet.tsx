import { useMutation } from '@tanstack/react-query';

import { useActionControls } from './action-controls';
import { validateActionText, type Action } from '../../domain/goals/goal';
import { TEXT_LIMITS } from '../../domain/text';
import { ListRow } from '../../shared/components/list-row';
import { TextPromptSheet } from '../../shared/components/text-prompt-sheet';
import { useUpdateAction } from '../queries/action-queries';

export function EditActionSheet({ action, onClose }: { action: Action; onClose: () => void }) {
  const update = useUpdateAction(action.id);
  const removal = useMutation({ mutationFn: useActionControls().removeAction });
  return (
    <TextPromptSheet
      title="Edit action"
      label="Action"
      initialText={action.text}
      limit={TEXT_LIMITS.title}
      validate={validateActionText}
      submitLabel="Save"
      hasSaveError={update.hasError || removal.isError}
      onSubmit={(text) => update.mutate({ text }, onClose)}
      onClose={onClose}
    >
      <ListRow
        icon="delete"
        title="Remove action"
        trailing={null}
        onPress={() => removal.mutate(action.id, { onSuccess: onClose })}
        isDestructive
      />
    </TextPromptSheet>
  );
}
