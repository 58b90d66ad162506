import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { fontFamilies } from '@firsthand/design-tokens';
import materialSymbols from 'expo-symbols/androidWeights/regular';
import { Platform } from 'react-native';

export const FONT_ASSETS = {
  [fontFamilies.serif]: Newsreader_400Regular,
  [fontFamilies.serifItalic]: Newsreader_400Regular_Italic,
  [fontFamilies.serifMedium]: Newsreader_500Medium,
  [fontFamilies.sans]: InstrumentSans_400Regular,
  [fontFamilies.sansMedium]: InstrumentSans_500Medium,
  [fontFamilies.sansSemiBold]: InstrumentSans_600SemiBold,
  [fontFamilies.mono]: IBMPlexMono_500Medium,
  // iOS draws icons with SF Symbols. Elsewhere they are a font, preloaded so that they do not appear late.
  ...(Platform.OS !== 'ios' && { [materialSymbols.name]: materialSymbols.font }),
};
