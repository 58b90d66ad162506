import { fontFamilies } from '@firsthand/design-tokens';
import { TextWidget } from 'react-native-android-widget';

import { toColorProp } from './view-props';

/** plugins/with-widgets.js copies these fonts into the Android assets. */
const VARIANT_STYLES = {
  title: { fontFamily: fontFamilies.mono, letterSpacing: 1.2 },
  headline: { fontFamily: fontFamilies.serif },
  caption: { fontFamily: fontFamilies.sans },
};

interface WidgetTextProps {
  variant: keyof typeof VARIANT_STYLES;
  text: string;
  color: string;
  fontSize: number;
}

/** It ignores the system font scale, because a widget is a bitmap that cannot grow or scroll. */
export function WidgetText({ variant, text, color, fontSize }: WidgetTextProps) {
  return (
    <TextWidget
      text={variant === 'title' ? text.toUpperCase() : text}
      allowFontScaling={false}
      style={{ ...VARIANT_STYLES[variant], fontSize, color: toColorProp(color) }}
    />
  );
}
