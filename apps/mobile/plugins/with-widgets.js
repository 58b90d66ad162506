const { withPlugins } = require('expo/config-plugins');

/** Android's minimum. It bounds how long after midnight a widget can show the previous day. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_FONTS = [
  '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf',
  '@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf',
  '@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf',
];

/** Each `name` equals one of `WIDGET_NAMES` in src/infrastructure/widgets/widgets.ts. */
const WIDGETS = [
  {
    name: 'QuickCheckIn',
    label: 'Quick check-in',
    description: 'See which of today’s check-ins are done, and open any of them.',
    iosFamily: 'systemMedium',
    androidSize: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
  },
  {
    name: 'DaysLeft',
    label: 'Days left',
    description: 'The days to your horizon, as a planning estimate.',
    iosFamily: 'systemSmall',
    androidSize: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  },
];

/** Declares each widget to both platforms' libraries. */
module.exports = function withWidgets(config) {
  const iosOptions = {
    bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios.bundleIdentifier}`,
    widgets: WIDGETS.map(({ name, label, description, iosFamily }) => ({
      name,
      displayName: label,
      description,
      ios: { supportedFamilies: [iosFamily], contentMarginsDisabled: true },
    })),
  };
  const androidOptions = {
    fonts: ANDROID_FONTS.map((fontPath) => require.resolve(fontPath)),
    widgets: WIDGETS.map(({ name, label, description, androidSize }) => ({
      name,
      label,
      description,
      ...androidSize,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: UPDATE_PERIOD_MS,
    })),
  };
  return withPlugins(config, [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', androidOptions],
  ]);
};
