import { createHorizon } from '../src/domain/horizon';

export const MONDAY_MORNING = new Date('2027-01-11T09:00:00Z');

/** A subscriber who saved Monday's morning check-in. The horizon ends on 2076-11-11, 18,202 days later. */
export function buildSnapshot(fields = {}) {
  return {
    isEntitled: true,
    locale: 'en-GB',
    horizon: createHorizon('1991-11-13', 85, 'UTC'),
    date: '2027-01-11',
    isCheckInDone: { morning: true, midday: false, evening: false },
    ...fields,
  };
}

const NO_DATA_TEXTS = ['Open Firsthand', 'to update this widget'];
const LOCKED_TEXTS = ['Widgets need Plus.', 'Tap to see the plans'];

/** What both platforms draw at `MONDAY_MORNING`. The first URL is that of the whole widget. */
export const WIDGET_LAYOUT_CASES = [
  {
    widgetName: 'QuickCheckIn',
    state: 'unlocked',
    snapshot: buildSnapshot(),
    texts: ['MONDAY', 'Your outcome is set.'],
    urls: [
      'firsthand://midday',
      'firsthand://morning',
      'firsthand://midday',
      'firsthand://evening',
    ],
  },
  {
    widgetName: 'QuickCheckIn',
    state: 'locked',
    snapshot: buildSnapshot({ isEntitled: false }),
    texts: ['QUICK CHECK-IN', ...LOCKED_TEXTS],
    urls: ['firsthand://paywall'],
  },
  {
    widgetName: 'QuickCheckIn',
    state: 'without data',
    snapshot: null,
    texts: ['QUICK CHECK-IN', ...NO_DATA_TEXTS],
    urls: ['firsthand://'],
  },
  {
    widgetName: 'DaysLeft',
    state: 'unlocked',
    snapshot: buildSnapshot(),
    texts: ['DAYS LEFT', '18,202', 'planning estimate'],
    urls: ['firsthand://horizon'],
  },
  {
    widgetName: 'DaysLeft',
    state: 'without a birth date',
    snapshot: buildSnapshot({ horizon: null }),
    texts: ['DAYS LEFT', 'Add your birth date.', 'Tap to open Horizon'],
    urls: ['firsthand://horizon'],
  },
  {
    widgetName: 'DaysLeft',
    state: 'locked',
    snapshot: buildSnapshot({ isEntitled: false }),
    texts: ['DAYS LEFT', ...LOCKED_TEXTS],
    urls: ['firsthand://paywall'],
  },
  {
    widgetName: 'DaysLeft',
    state: 'without data',
    snapshot: null,
    texts: ['DAYS LEFT', ...NO_DATA_TEXTS],
    urls: ['firsthand://'],
  },
];

/** Flattens a tree of `{ type, props, children }` nodes in document order. */
export function listNodes(node) {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}
