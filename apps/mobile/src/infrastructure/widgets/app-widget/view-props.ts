import type { ClickActionProps, ColorProp } from 'react-native-android-widget';

export interface WidgetViewProps<Content> {
  content: Content;
  colorScheme: 'light' | 'dark';
  /** The size that the launcher gave the widget, in dp. */
  width: number;
  height: number;
}

export const ROOT_STYLE = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: 22,
} as const;

export function getLinkProps(link: { url: string; accessibilityLabel: string }): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: link.url },
    accessibilityLabel: link.accessibilityLabel,
  };
}

/** Every color token is `#RRGGBB` or `rgba(…)`, but is typed as `string`. */
export function toColorProp(colorToken: string): ColorProp {
  return colorToken as ColorProp;
}
