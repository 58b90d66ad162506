import { runInNewContext } from 'node:vm';

import * as swiftUiViews from '@expo/ui/swift-ui';
import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { darkColors, lightColors, skylineColors } from '@firsthand/design-tokens';
import { render } from '@testing-library/react-native';
import { jsxDEV } from 'react/jsx-dev-runtime';
import { jsx, jsxs } from 'react/jsx-runtime';
import { Platform } from 'react-native';

import {
  buildSnapshot,
  listNodes,
  MONDAY_MORNING,
  WIDGET_LAYOUT_CASES,
} from '../../../../test/widget-snapshots';
import { systemClock } from '../../clock/system-clock';
import { createNativeWidgets, registerWidgetHandler } from '../native-widgets';

/** What the app group's storage holds for each widget name. */
const mockStoredWidgets = {};

jest.mock('expo-widgets', () => ({
  createWidget: (widgetName, layoutSource) => ({
    updateTimeline(entries) {
      mockStoredWidgets[widgetName] = { layoutSource, entries };
    },
  }),
}));
// As in the widget extension, a native view is a node whose type is the view's name.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({}),
  requireNativeView: (_moduleName, viewName) => viewName,
}));
jest.mock('react-native-android-widget', () => {
  throw new Error('react-native-android-widget was evaluated on iOS');
});

const widgets = createNativeWidgets();

/** Evaluates the layout's source in a new context, so that a reference to its module's scope throws. */
function renderLayout(
  widgetName,
  environment = {},
  props = mockStoredWidgets[widgetName].entries[0].props,
) {
  const layout = runInNewContext(`(${mockStoredWidgets[widgetName].layoutSource})`, {
    ...swiftUiViews,
    ...swiftUiModifiers,
    _jsx: jsx,
    _jsxs: jsxs,
    _jsxDEV: jsxDEV,
    _jsxFileName: 'widget',
  });
  const element = layout(props, {
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...environment,
  });
  return listNodes(render(element).toJSON());
}

const findModifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
const listTexts = (nodes) => nodes.flatMap(({ props }) => props.text ?? []);
const listUrls = (nodes) =>
  nodes.flatMap((node) => node.props.destination ?? findModifier(node, 'widgetURL')?.url ?? []);
const listCells = (nodes) => nodes.filter(({ type }) => type === 'RoundedRectangleView');

function isPropertyList(value) {
  if (value === null || value === undefined) return false;
  return typeof value !== 'object' || Object.values(value).every(isPropertyList);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(systemClock, 'getNow').mockReturnValue(MONDAY_MORNING);
  jest.spyOn(systemClock, 'getTimeZone').mockReturnValue('UTC');
});

test("registering the handler does not load Android's library", () => {
  expect(registerWidgetHandler).not.toThrow();
});

describe('timeline', () => {
  test('counts down once a day for 35 days', async () => {
    await widgets.setSnapshot(buildSnapshot());

    const headlines = mockStoredWidgets.DaysLeft.entries.map(({ props }) => props.content.headline);
    expect(headlines.slice(0, -1)).toEqual(
      Array.from({ length: 36 }, (_, dayCount) => `18,${202 - dayCount}`),
    );
  });

  test.each(['QuickCheckIn', 'DaysLeft'])(
    '%s asks for the app from the 36th day',
    async (widgetName) => {
      await widgets.setSnapshot(buildSnapshot());

      expect(mockStoredWidgets[widgetName].entries.at(-1)).toMatchObject({
        date: new Date('2027-02-16T00:00:00Z'),
        props: { content: { headline: 'Open Firsthand' } },
      });
    },
  );

  test('entries start at local midnight across a clock change', async () => {
    systemClock.getNow.mockReturnValue(new Date('2027-03-13T15:00:00Z'));
    systemClock.getTimeZone.mockReturnValue('America/New_York');
    await widgets.setSnapshot(buildSnapshot());

    const timestamps = mockStoredWidgets.DaysLeft.entries.map(({ date }) => date.toISOString());
    expect(timestamps.slice(1, 3)).toEqual([
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ]);
  });

  test('a null snapshot replaces every earlier entry', async () => {
    await widgets.setSnapshot(buildSnapshot());
    await widgets.setSnapshot(null);

    expect(Object.values(mockStoredWidgets).map(({ entries }) => entries.length)).toEqual([1, 1]);
  });
});

describe.each(WIDGET_LAYOUT_CASES)(
  '$widgetName, $state',
  ({ widgetName, snapshot, texts, urls }) => {
    beforeEach(() => widgets.setSnapshot(snapshot));

    test.each([
      { colorScheme: 'light' },
      { colorScheme: 'dark' },
      { widgetRenderingMode: 'accented' },
    ])('draws its text and links with %j', (environment) => {
      const nodes = renderLayout(widgetName, environment);

      expect(listTexts(nodes)).toEqual(texts);
      expect(listUrls(nodes)).toEqual(urls);
    });

    test('has props that UserDefaults can store', () => {
      expect(isPropertyList(mockStoredWidgets[widgetName].entries)).toBe(true);
    });
  },
);

describe('layout', () => {
  beforeEach(() => widgets.setSnapshot(buildSnapshot()));

  test.each(['QuickCheckIn', 'DaysLeft'])(
    '%s draws a placeholder from empty props',
    (widgetName) => {
      expect(renderLayout(widgetName, {}, {})).toMatchObject([{ type: 'SpacerView' }]);
    },
  );

  test.each([
    ['QuickCheckIn', { colors: [skylineColors.evening.skyTop, skylineColors.evening.skyBottom] }],
    ['DaysLeft', { color: darkColors.surface }],
  ])('%s has a dark background in dark mode', (widgetName, expectedStyle) => {
    const [rootNode] = renderLayout(widgetName, { colorScheme: 'dark' });

    expect(findModifier(rootNode, 'containerBackground').style).toMatchObject(expectedStyle);
  });

  test('a finished check-in has a check mark', () => {
    const symbols = renderLayout('QuickCheckIn').flatMap(({ props }) => props.systemName ?? []);

    expect(symbols).toEqual(['checkmark', 'sun.max', 'moon']);
  });

  test('the grid fills 41 cells and leaves the next one hollow', () => {
    const cellColors = listCells(renderLayout('DaysLeft')).map(
      (cell) => findModifier(cell, 'foregroundStyle').style.color,
    );

    expect(cellColors).toEqual([
      ...Array(41).fill(lightColors.primary),
      'clear',
      ...Array(58).fill(lightColors.surfaceMuted),
    ]);
  });

  test('on a tinted home screen the empty cells are translucent', () => {
    const cells = listCells(renderLayout('DaysLeft', { widgetRenderingMode: 'accented' }));

    expect(cells.filter((cell) => findModifier(cell, 'opacity')?.value < 1)).toHaveLength(58);
  });
});
