import { describeCompletion } from './completion-summary';

const buildDays = (followedRule, doneAnswers) =>
  doneAnswers.map((evDone) => ({ evDone, followedRule }));

test('compares the groups when each has three days', () => {
  const days = [
    ...buildDays('yes', ['yes', 'yes', 'partly']),
    ...buildDays('no', ['yes', 'no', 'no']),
  ];

  expect(describeCompletion(days)).toBe(
    'You finished on 2 of the 3 days you followed your rule, and on 1 of the 3 you did not.',
  );
});

test('gives the plain count when a group has only two recorded days', () => {
  const days = [
    ...buildDays('yes', ['yes', 'yes', 'partly']),
    ...buildDays('no', ['yes', 'no', null]),
  ];

  expect(describeCompletion(days)).toBe('You finished on 3 of 5 recorded days.');
});

test('says so when no day records a done answer', () => {
  expect(describeCompletion(buildDays('yes', [null]))).toBe(
    'None of these days records whether you finished.',
  );
});
