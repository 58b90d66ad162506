import { getReadingProgress } from './collection';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

test.each([
  ['nothing is read', {}, 'notStarted', 0],
  ['only a later concept is read', { c: TODAY }, 'notStarted', 0],
  ['the first concept was read today', { a: TODAY }, 'doneToday', 1],
  ['the first concept was read yesterday', { a: YESTERDAY }, 'due', 1],
  ['the first concept was read months ago', { a: '2026-10-01' }, 'due', 1],
  ['a concept was read out of order today', { a: YESTERDAY, c: TODAY }, 'due', 1],
  ['the following concept was read earlier', { a: TODAY, b: YESTERDAY }, 'doneToday', 2],
  ['every concept is read', { a: YESTERDAY, b: TODAY, c: TODAY }, 'finished', 3],
])('getReadingProgress when %s', (_name, conceptsRead, status, nextIndex) => {
  expect(getReadingProgress(['a', 'b', 'c'], conceptsRead, TODAY)).toMatchObject({
    status,
    nextIndex,
  });
});

test('readCount excludes concepts outside the collection', () => {
  expect(getReadingProgress(['a', 'b'], { b: TODAY, z: TODAY }, TODAY).readCount).toBe(1);
});
