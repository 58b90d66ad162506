import { useStore } from 'zustand';

import type { FormDraft } from '../../application/forms/form-draft';
import type { MorningFields } from '../../domain/check-in/morning';
import { applySuggestion, type MorningSuggestion } from '../../domain/check-in/morning-suggestions';
import { sanitizeText } from '../../domain/text';
import { Icon } from '../../shared/components/icon';
import { ListCard } from '../../shared/components/list-card';
import { ListRow } from '../../shared/components/list-row';
import { playHaptic } from '../../shared/haptics';

type SourceLabels = Record<MorningSuggestion['source'], string>;

const TODAY_LABELS: SourceLabels = {
  unfinishedDay: 'Unfinished yesterday',
  unrecordedDay: 'Yesterday',
  weeklyReview: 'This week',
};
const PAST_DAY_LABELS: SourceLabels = {
  unfinishedDay: 'Unfinished the day before',
  unrecordedDay: 'The day before',
  weeklyReview: 'That week',
};

interface SuggestionListProps {
  form: FormDraft<MorningFields>;
  suggestions: MorningSuggestion[];
  isToday: boolean;
}

export function SuggestionList({ form, suggestions, isToday }: SuggestionListProps) {
  const hasOutcome = useStore(form.store, (state) => sanitizeText(state.fields.outcome) !== '');
  if (hasOutcome) return null;

  function selectSuggestion(suggestion: MorningSuggestion) {
    playHaptic('selection');
    form.setFields(applySuggestion(form.getFields(), suggestion));
  }

  return (
    <ListCard>
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.fields.outcome}
          overline={(isToday ? TODAY_LABELS : PAST_DAY_LABELS)[suggestion.source]}
          title={suggestion.fields.outcome}
          titleVariant="proseSmall"
          trailing={<Icon name="insert" color="textTertiary" size={20} />}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ListCard>
  );
}
