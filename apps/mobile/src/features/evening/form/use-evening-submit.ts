import type { FormDraft } from '../../../application/forms/form-draft';
import { useFormSubmit } from '../../../application/forms/use-form-submit';
import {
  toCustomAnswers,
  toEveningAnswers,
  type EveningFields,
} from '../../../domain/check-in/evening-form';
import { replaceCustomAnswers } from '../../../infrastructure/database/custom-answer-repository';
import { saveDayFields } from '../../../infrastructure/database/day-repository';
import { createRecordId } from '../../../infrastructure/record-id';
import type { EveningDay } from '../use-evening-day';

export function useEveningSubmit(
  form: FormDraft<EveningFields>,
  day: EveningDay,
  onSaved: () => void,
) {
  const { date, entry } = day;
  return useFormSubmit(form, {
    tables: ['days', 'custom_answers'],
    async write(sql, fields, now) {
      const customAnswers = toCustomAnswers(fields, day).map((answer) => ({
        ...answer,
        id: createRecordId(),
        date,
      }));
      await saveDayFields(sql, date, toEveningAnswers(fields, entry), now);
      await replaceCustomAnswers(sql, date, customAnswers);
    },
    onSaved,
  });
}
