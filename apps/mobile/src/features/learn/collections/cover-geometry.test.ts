import { COVER_GEOMETRY } from './cover-geometry';
import { listCollections } from '../../../infrastructure/content/content-library';

test('every collection has a distinct cover', () => {
  const strokePaths = listCollections().map(({ id }) => COVER_GEOMETRY[id].strokePath);
  expect(new Set(strokePaths).size).toBe(listCollections().length);
});
