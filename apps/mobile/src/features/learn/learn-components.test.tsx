import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { TODAY } from '../../../test/constants';
import { createSeededDatabase } from '../../../test/test-database';
import { createTestServices } from '../../../test/test-services';
import { advanceTime, flushUpdates, pressButton } from '../../../test/user-actions';
import { CurrentTimeProvider } from '../../application/current-time';
import { createQueryClient } from '../../application/queries/query-client';
import { ServicesContext } from '../../application/services';
import { selectDailyQuote } from '../../domain/learn/quote';
import { findConcept, listQuotes } from '../../infrastructure/content/content-library';
import { STARTER_INDEX } from '../../infrastructure/content/starter-index';
import { formatWorkYear } from '../../shared/format/quote-format';
import { ConceptQuestion } from '../morning/concept-question';
import { QuoteOfTheDay } from '../today/quote-of-the-day';
import { StarterRow } from '../today/starter-row';

const MS_UNTIL_MIDNIGHT = 60_000;

async function renderComponent(Component, { initialUrl = '/', conceptsRead = {} } = {}) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T23:59:00Z`) });
  const database = await createSeededDatabase({ profile: { conceptsRead } });
  const services = { ...createTestServices(), database };
  const queryClient = createQueryClient();
  const Providers = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <CurrentTimeProvider>{children}</CurrentTimeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  const routes = { index: Component, 'concept/[id]': () => null, 'collection/[id]': () => null };
  const router = renderRouter(routes, { initialUrl, wrapper: Providers });
  await flushUpdates();
  return router;
}

const queryAllText = () => screen.queryAllByText(/./);

describe('QuoteOfTheDay', () => {
  test('cites the speaker, book and year', async () => {
    await renderComponent(QuoteOfTheDay);

    const { speaker, book, year } = selectDailyQuote(listQuotes(), TODAY);
    const expectedCitation = `${speaker} · ${book} · ${formatWorkYear(year)}`;
    expect(screen.getByText(expectedCitation, { exact: false })).toBeVisible();
  });

  test('changes at midnight', async () => {
    await renderComponent(QuoteOfTheDay);
    expect(screen.getByText(`“${selectDailyQuote(listQuotes(), TODAY).text}”`)).toBeVisible();

    await advanceTime(MS_UNTIL_MIDNIGHT);
    expect(
      screen.getByText(`“${selectDailyQuote(listQuotes(), '2027-01-13').text}”`),
    ).toBeVisible();
  });
});

describe('StarterRow', () => {
  test.each([
    ['nothing is read', {}],
    ['only Evasion is read', { evasion: TODAY }],
    ['the starter is finished', Object.fromEntries(STARTER_INDEX.map(({ id }) => [id, TODAY]))],
  ])('renders nothing when %s', async (_name, conceptsRead) => {
    await renderComponent(StarterRow, { conceptsRead });

    expect(queryAllText()).toHaveLength(0);
  });

  test('opens the next unread concept after a gap', async () => {
    const router = await renderComponent(StarterRow, {
      conceptsRead: { 'need-for-philosophy': '2026-11-01' },
    });
    await pressButton('Today’s concept: Value');

    expect(router.getPathnameWithParams()).toBe('/concept/value?collectionId=thirty-day-starter');
  });

  test('offers one concept a day', async () => {
    await renderComponent(StarterRow, { conceptsRead: { 'need-for-philosophy': TODAY } });
    expect(screen.getByRole('button', { name: 'Tomorrow: Value' })).toBeVisible();

    await advanceTime(MS_UNTIL_MIDNIGHT);
    expect(screen.getByRole('button', { name: 'Today’s concept: Value' })).toBeVisible();
  });

  test('opens the collection once the concept for today is read', async () => {
    const router = await renderComponent(StarterRow, {
      conceptsRead: { 'need-for-philosophy': TODAY },
    });
    await pressButton('Tomorrow: Value');

    expect(router.getPathname()).toBe('/collection/thirty-day-starter');
  });
});

describe('ConceptQuestion', () => {
  test('shows the question for conceptId', async () => {
    await renderComponent(ConceptQuestion, { initialUrl: '/?conceptId=evasion' });

    expect(screen.getByText(findConcept('evasion').actQuestion)).toBeVisible();
  });

  test.each(['/', '/?conceptId=unknown'])('renders nothing at %s', async (initialUrl) => {
    await renderComponent(ConceptQuestion, { initialUrl });

    expect(queryAllText()).toHaveLength(0);
  });
});
