import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { getLinkProps, ROOT_STYLE, toColorProp, type WidgetViewProps } from './view-props';
import { buildGridSvg } from './widget-svg';
import { WidgetText } from './widget-text';
import type { DaysLeftContent } from '../../../domain/widget-content';
import { DAYS_LEFT_THEME } from '../widget-theme';

/** The side, in dp, of the square for which the sizes below are given. Launchers' cells vary. */
const DESIGN_SIZE = 158;

export function DaysLeftView({
  content,
  colorScheme,
  width,
  height,
}: WidgetViewProps<DaysLeftContent>) {
  const { filledCellCount } = content;
  const { rowCount, columnCount } = DAYS_LEFT_THEME.grid;
  const colors = DAYS_LEFT_THEME[colorScheme];
  const hasCount = filledCellCount !== undefined;
  const scale = Math.min(width, height) / DESIGN_SIZE;
  const padding = 16 * scale;
  const gridWidth = DESIGN_SIZE * scale - 2 * padding;
  const smallFontSize = Math.max(10, 11 * scale);

  return (
    <FlexWidget
      {...getLinkProps(content)}
      style={{
        ...ROOT_STYLE,
        padding,
        justifyContent: 'space-between',
        backgroundColor: toColorProp(colors.background),
      }}
    >
      <WidgetText
        variant="title"
        text={content.title}
        color={colors.title}
        fontSize={smallFontSize}
      />
      <FlexWidget>
        <WidgetText
          variant="headline"
          text={content.headline}
          color={colors.text}
          fontSize={(hasCount ? 36 : 20) * scale}
        />
        {hasCount && (
          <SvgWidget
            svg={buildGridSvg(gridWidth, filledCellCount, colors)}
            style={{ width: gridWidth, height: (gridWidth * rowCount) / columnCount }}
          />
        )}
      </FlexWidget>
      <WidgetText
        variant="caption"
        text={content.caption}
        color={colors.caption}
        fontSize={smallFontSize}
      />
    </FlexWidget>
  );
}
