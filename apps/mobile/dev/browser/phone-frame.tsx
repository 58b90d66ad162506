import { useFonts } from 'expo-font';
import { ScrollView, View } from 'react-native';

import { FONT_ASSETS } from '../../src/shared/theme/font-assets';
import { createStylesHook } from '../../src/shared/theme/theme';
import { DevPanel } from '../dev-panel';

const MIN_WINDOW_WIDTH = 860;

export function shouldShowPhoneFrame(): boolean {
  return window.innerWidth >= MIN_WINDOW_WIDTH;
}

/** The app runs in an iframe, so that its sheets and window size are the frame's and not the browser's. */
export function PhoneFrame() {
  const styles = useStyles();
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  return (
    <View style={styles.page}>
      <View style={styles.frame}>
        <iframe title="Firsthand" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <ScrollView style={styles.panel}>{areFontsLoaded && <DevPanel />}</ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 20,
    backgroundColor: colors.surfaceMuted,
  },
  frame: {
    width: 406,
    height: 860,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 8,
    borderRadius: 36,
    borderColor: '#05070B',
  },
  panel: { flexGrow: 0, width: 400, maxHeight: '100%' },
}));
