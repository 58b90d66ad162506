import type { ExportFile } from './export-file-schema';
import type { ImportProblem } from './import-problem';
import { getPeriod } from '../dates/period';
import type { Journal } from '../journal';
import { getNameKey } from '../text';

type ListName = Exclude<keyof Journal, 'profile'>;
type ListRecord<Name extends ListName> = ExportFile[Name][number];

const REFERENCED_LISTS = {
  valueId: 'values',
  goalId: 'goals',
  questionId: 'customQuestions',
} as const;

function findDuplicate<Name extends ListName>(
  file: ExportFile,
  listName: Name,
  fieldName: keyof ListRecord<Name> & string,
  getKey: (record: ListRecord<Name>) => unknown = (record) => record[fieldName],
): ImportProblem | undefined {
  const indexesByKey = new Map<unknown, number>();
  for (const [index, record] of file[listName].entries()) {
    const key = getKey(record);
    const firstIndex = indexesByKey.get(key);
    if (firstIndex !== undefined) {
      const reason = `is the same as in record ${firstIndex + 1}`;
      return { path: [listName, index, fieldName], reason };
    }
    indexesByKey.set(key, index);
  }
  return undefined;
}

function findDanglingReference<Name extends ListName>(
  file: ExportFile,
  listName: Name,
  fieldName: keyof ListRecord<Name> & keyof typeof REFERENCED_LISTS,
): ImportProblem | undefined {
  const parentListName = REFERENCED_LISTS[fieldName];
  const parents: { id: string }[] = file[parentListName];
  const validIds = new Set<unknown>([null, ...parents.map(({ id }) => id)]);
  const records: ListRecord<Name>[] = file[listName];
  const index = records.findIndex((record) => !validIds.has(record[fieldName]));
  if (index === -1) return undefined;
  return { path: [listName, index, fieldName], reason: `matches no record of “${parentListName}”` };
}

/** Reviews are looked up by period, so one with other dates could never be opened. */
function findInvalidPeriod({ reviews }: ExportFile): ImportProblem | undefined {
  for (const [index, { kind, periodStart, periodEnd }] of reviews.entries()) {
    const { start, end } = getPeriod(kind, periodStart);
    if (periodStart !== start) {
      const reason = `must be the first day of its ${kind}, ${start}`;
      return { path: ['reviews', index, 'periodStart'], reason };
    }
    if (periodEnd !== end) {
      const reason = `must be the last day of its ${kind}, ${end}`;
      return { path: ['reviews', index, 'periodEnd'], reason };
    }
  }
  return undefined;
}

/** Covers every unique key and foreign key of the database schema. */
export function findIntegrityProblem(file: ExportFile): ImportProblem | undefined {
  return (
    findDuplicate(file, 'values', 'id') ??
    findDuplicate(file, 'values', 'name', ({ name }) => getNameKey(name)) ??
    findDuplicate(file, 'goals', 'id') ??
    findDuplicate(file, 'actions', 'id') ??
    findDuplicate(file, 'days', 'date') ??
    findDuplicate(file, 'customQuestions', 'id') ??
    findDuplicate(file, 'customAnswers', 'id') ??
    findDuplicate(file, 'customAnswers', 'date', ({ date, questionId }) => date + questionId) ??
    findDuplicate(file, 'reviews', 'id') ??
    findDuplicate(file, 'reviews', 'periodStart', ({ kind, periodStart }) => kind + periodStart) ??
    findDanglingReference(file, 'goals', 'valueId') ??
    findDanglingReference(file, 'actions', 'goalId') ??
    findDanglingReference(file, 'days', 'valueId') ??
    findDanglingReference(file, 'days', 'goalId') ??
    findDanglingReference(file, 'customAnswers', 'questionId') ??
    findInvalidPeriod(file)
  );
}
