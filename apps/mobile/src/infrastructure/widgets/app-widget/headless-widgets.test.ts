import { darkColors, lightColors, skylineColors } from '@firsthand/design-tokens';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import {
  buildSnapshot,
  listNodes,
  MONDAY_MORNING,
  WIDGET_LAYOUT_CASES,
} from '../../../../test/widget-snapshots';
import { systemClock } from '../../clock/system-clock';
import { createNativeWidgets, registerWidgetHandler } from '../native-widgets';

/** The snapshot file's text, or null when there is no file. */
let mockFileText;

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    exists = mockFileText !== null;
    write(text) {
      mockFileText = text;
    }
    textSync() {
      if (!this.exists) throw new Error('ENOENT');
      return mockFileText;
    }
    delete() {
      if (!this.exists) throw new Error('ENOENT');
      mockFileText = null;
    }
  },
}));
jest.mock('expo-widgets', () => {
  throw new Error('expo-widgets was evaluated on Android');
});

const widgets = createNativeWidgets();

/** The `{ light, dark }` trees that the library last passed to its native module, by widget name. */
let drawnWidgets;

const buildWidgetInfo = (widgetName) => ({ widgetName, widgetId: 1, width: 330, height: 158 });

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [buildWidgetInfo(widgetName)],
  drawWidgetById(trees, widgetName) {
    drawnWidgets[widgetName] = trees;
  },
};

async function runHeadlessUpdate(widgetName) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetHandler();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...buildWidgetInfo(widgetName), widgetAction: 'WIDGET_UPDATE' });
}

function listPropValues(tree, propName) {
  return listNodes(tree).flatMap(({ props }) => props[propName] ?? []);
}

beforeEach(() => {
  mockFileText = null;
  drawnWidgets = {};
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(systemClock, 'getNow').mockReturnValue(MONDAY_MORNING);
});

describe.each(WIDGET_LAYOUT_CASES)(
  '$widgetName, $state',
  ({ widgetName, snapshot, texts, urls }) => {
    test.each(['light', 'dark'])('draws its text and links in %s mode', async (colorScheme) => {
      await widgets.setSnapshot(snapshot);

      const tree = drawnWidgets[widgetName][colorScheme];
      expect(listPropValues(tree, 'text')).toEqual(texts);
      expect(listPropValues(tree, 'clickActionData').map(({ uri }) => uri)).toEqual(urls);
    });
  },
);

test('both widgets have a dark background in dark mode', async () => {
  await widgets.setSnapshot(buildSnapshot());

  expect(drawnWidgets.QuickCheckIn.dark.props.backgroundGradient.from).toBe(
    skylineColors.evening.skyTop,
  );
  expect(drawnWidgets.DaysLeft.dark.props.backgroundColor).toBe(darkColors.surface);
});

test('the grid fills 41 cells and leaves the next one hollow', async () => {
  await widgets.setSnapshot(buildSnapshot());

  const [gridSvg] = listPropValues(drawnWidgets.DaysLeft.light, 'svgString');
  const cellColors = [...gridSvg.matchAll(/fill="(.*?)"/g)].map((match) => match[1]);
  expect(cellColors).toEqual([
    ...Array(41).fill(lightColors.primary),
    'none',
    ...Array(58).fill(lightColors.surfaceMuted),
  ]);
});

test('each bitmap has labels for TalkBack', async () => {
  await widgets.setSnapshot(buildSnapshot());

  expect(listPropValues(drawnWidgets.DaysLeft.light, 'accessibilityLabel')).toEqual([
    'Days left: 18,202 planning estimate',
  ]);
  expect(listPropValues(drawnWidgets.QuickCheckIn.light, 'accessibilityLabel')).toEqual([
    'Monday: Your outcome is set.',
    'Morning check-in, done',
    'Midday check-in, not done yet',
    'Evening check-in, not done yet',
  ]);
});

test('a headless update 100 days later counts down from the stored snapshot', async () => {
  await widgets.setSnapshot(buildSnapshot());
  systemClock.getNow.mockReturnValue(new Date('2027-04-21T00:10:00Z'));
  await runHeadlessUpdate('DaysLeft');

  expect(listPropValues(drawnWidgets.DaysLeft.light, 'text')).toContain('18,102');
});

test('a headless update with a truncated file asks for the app', async () => {
  mockFileText = '{"isEntitled":tr';
  await runHeadlessUpdate('QuickCheckIn');

  expect(listPropValues(drawnWidgets.QuickCheckIn.light, 'text')).toContain('Open Firsthand');
});

test('a null snapshot deletes the file', async () => {
  await widgets.setSnapshot(buildSnapshot());
  await widgets.setSnapshot(null);

  expect(mockFileText).toBeNull();
});
