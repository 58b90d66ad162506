import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { CompletedActionsDisclosure } from './completed-actions-disclosure';
import { buildAction, buildGoal } from '../../../../test/builders';
import { createSeededDatabase } from '../../../../test/test-database';
import { createTestServices } from '../../../../test/test-services';
import { flushUpdates, pressButton } from '../../../../test/user-actions';
import { CurrentTimeProvider } from '../../../application/current-time';
import { useCompletedActionCount } from '../../../application/queries/action-queries';
import { createQueryClient } from '../../../application/queries/query-client';
import { ServicesContext } from '../../../application/services';
import { getPeriod } from '../../../domain/dates/period';

function PeriodActions({ period }) {
  const totalCount = useCompletedActionCount(period);
  return !!totalCount && <CompletedActionsDisclosure range={period} totalCount={totalCount} />;
}

/** Renders for a free user on 2027-01-12. */
async function expandMonth(date, actions) {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:00:00Z') });
  const database = await createSeededDatabase({ goals: [buildGoal('practice')], actions });
  render(
    <ServicesContext value={{ ...createTestServices(), database }}>
      <QueryClientProvider client={createQueryClient()}>
        <CurrentTimeProvider>
          <PeriodActions period={getPeriod('month', date)} />
        </CurrentTimeProvider>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await flushUpdates();
  await pressButton('Actions ticked');
}

const ACTIONS = [
  buildAction('November', { date: '2026-11-30', done: true }),
  buildAction('Day 31', { date: '2026-12-12', done: true }),
  buildAction('Day 30', { date: '2026-12-13', done: true }),
  buildAction('Unfinished', { date: '2026-12-13' }),
];

test("counts the period's ticked actions, locked ones included", async () => {
  await expandMonth('2026-12-01', ACTIONS);

  expect(screen.getByText('2 actions')).toBeVisible();
});

test('shows the text of day 30 and locks day 31', async () => {
  await expandMonth('2026-12-01', ACTIONS);

  expect(screen.getByText('Day 30')).toBeVisible();
  expect(screen.queryByText('Day 31')).toBeNull();
  expect(screen.getByText('1 earlier action')).toBeVisible();
});

test('shows no text for a period that ends before the history window', async () => {
  await expandMonth('2026-11-01', ACTIONS);

  expect(screen.queryByText(/November|Day 3/)).toBeNull();
});

test('loads one page at a time', async () => {
  const actions = Array.from({ length: 1000 }, (_, index) =>
    buildAction(`Step ${index + 1}`, { date: '2026-12-20', done: true }),
  );
  await expandMonth('2026-12-01', actions);
  expect(screen.getByText(/Step 50$/)).toBeVisible();
  await pressButton('Show more actions');

  expect(screen.getByText(/Step 50 Step 51 .* Step 100$/)).toBeVisible();
});
