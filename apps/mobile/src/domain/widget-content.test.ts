import { getWidgetContent } from './widget-content';
import { buildSnapshot, MONDAY_MORNING } from '../../test/widget-snapshots';

function getContentAt(timestamp, timeZone = 'UTC') {
  return getWidgetContent(buildSnapshot(), new Date(timestamp), timeZone);
}

function getContentWith(fields) {
  return getWidgetContent(buildSnapshot(fields), MONDAY_MORNING, 'UTC');
}

test.each([
  [{}, 'Set today’s outcome.', ['morning']],
  [{ morning: true }, 'Your outcome is set.', ['midday']],
  [{ morning: true, midday: true }, 'Midday is recorded.', ['evening']],
  [{ midday: true }, 'Midday is recorded.', ['evening']],
  [{ evening: true }, 'The day is closed.', []],
])(
  'with %j done, the headline is "%s" and the next check-in is %j',
  (isCheckInDone, headline, nextIcons) => {
    const { checkIn } = getContentWith({ isCheckInDone });

    expect(checkIn.headline).toBe(headline);
    expect(checkIn.buttons.filter(({ isNext }) => isNext).map(({ icon }) => icon)).toEqual(
      nextIcons,
    );
  },
);

test('each button shows and says whether its check-in is done', () => {
  expect(getContentAt(MONDAY_MORNING).checkIn.buttons).toMatchObject([
    { icon: 'check', accessibilityLabel: 'Morning check-in, done' },
    { icon: 'midday', accessibilityLabel: 'Midday check-in, not done yet' },
    { icon: 'evening', accessibilityLabel: 'Evening check-in, not done yet' },
  ]);
});

test.each([
  ['UTC', '2027-01-12T00:00:00Z'],
  ['Pacific/Auckland', '2027-01-11T11:00:00Z'],
  ['America/New_York', '2027-01-12T05:00:00Z'],
])('in %s both widgets change at local midnight', (timeZone, midnight) => {
  expect(getContentAt(Date.parse(midnight) - 1, timeZone)).toMatchObject({
    checkIn: { title: 'Monday', headline: 'Your outcome is set.' },
    daysLeft: { headline: '18,202' },
  });
  expect(getContentAt(midnight, timeZone)).toMatchObject({
    checkIn: { title: 'Tuesday', headline: 'Set today’s outcome.' },
    daysLeft: { headline: '18,201' },
  });
});

test("on Thursday, Monday's snapshot gives 3 fewer days and a link without a date", () => {
  expect(getContentAt('2027-01-14T09:00:00Z')).toMatchObject({
    checkIn: { title: 'Thursday', url: 'firsthand://morning' },
    daysLeft: { headline: '18,199' },
  });
});

test("after travel west into Sunday, Monday's check-in is not shown as done", () => {
  expect(getContentAt(MONDAY_MORNING, 'Pacific/Honolulu').checkIn).toMatchObject({
    title: 'Sunday',
    headline: 'Set today’s outcome.',
  });
});

test('the grid gains a cell without a new snapshot', () => {
  expect(getContentAt(MONDAY_MORNING).daysLeft.filledCellCount).toBe(41);
  expect(getContentAt('2027-08-01T09:00:00Z').daysLeft.filledCellCount).toBe(42);
});

test("the count uses the snapshot's locale", () => {
  expect(getContentWith({ locale: 'de-DE' }).daysLeft.headline).toBe('18.202');
});

test('beyond the horizon a message replaces the count', () => {
  expect(getContentAt('2076-11-12T00:00:00Z').daysLeft.headline).toBe(
    'Beyond your chosen horizon.',
  );
});
