import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app';
import { flushUpdates, pressTab } from '../../../test/user-actions';

const mockLoadedFileNames = [];

function mockLoadContent(fileName) {
  mockLoadedFileNames.push(fileName);
  return jest.requireActual(`../../../assets/content/${fileName}.json`);
}

jest.mock('../../../assets/content/concepts.json', () => mockLoadContent('concepts'));
jest.mock('../../../assets/content/collections.json', () => mockLoadContent('collections'));
jest.mock('../../../assets/content/comparisons.json', () => mockLoadContent('comparisons'));

test('a library file loads when Learn first shows it, never at start-up', async () => {
  await renderApp({
    journal: { profile: { conceptsRead: { 'need-for-philosophy': '2027-01-11' } } },
  });
  expect(mockLoadedFileNames).toEqual([]);

  act(() => router.navigate('/learn'));
  await flushUpdates();
  expect(mockLoadedFileNames).toEqual(['concepts']);

  await pressTab('Collections');
  await pressTab('Comparisons');
  expect(mockLoadedFileNames).toEqual(['concepts', 'collections', 'comparisons']);
});
