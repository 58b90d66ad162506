import { HStack, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { DaysLeftContent } from '../../../domain/widget-content';
import type { DAYS_LEFT_THEME } from '../widget-theme';

/** Both are absent while WidgetKit draws its placeholder. */
interface DaysLeftLayoutProps {
  content?: DaysLeftContent;
  theme?: typeof DAYS_LEFT_THEME;
}

/** Compiled to a string for the widget extension, where only its parameters and @expo/ui are in scope. */
export function DaysLeftLayout(
  { content, theme }: DaysLeftLayoutProps,
  environment: WidgetEnvironment,
) {
  'widget';
  if (!content || !theme) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { filledCellCount } = content;
  const { rowCount, columnCount, gap, cornerRadius } = theme.grid;
  const hasCount = filledCellCount !== undefined;
  const colors = theme[environment.colorScheme ?? 'light'];
  // A tinted home screen keeps only opacity, so color alone cannot mark a cell as empty.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  function getCellModifiers(cellIndex: number, nextCellIndex: number) {
    if (cellIndex < nextCellIndex) return [foregroundStyle(colors.filledCell)];
    if (cellIndex > nextCellIndex)
      return [foregroundStyle(colors.emptyCell), opacity(isFullColor ? 1 : 0.25)];
    return [
      foregroundStyle('clear'),
      strokeBorder({
        content: colors.nextCellBorder,
        shape: 'roundedRectangle',
        cornerRadius,
        style: { lineWidth: 1 },
      }),
    ];
  }

  function renderGrid(nextCellIndex: number) {
    return (
      <VStack
        spacing={gap}
        modifiers={[
          aspectRatio({ ratio: columnCount / rowCount, contentMode: 'fit' }),
          layoutPriority(1),
        ]}
      >
        {Array.from({ length: rowCount }, (_row, rowIndex) => (
          <HStack key={rowIndex} spacing={gap}>
            {Array.from({ length: columnCount }, (_column, columnIndex) => (
              <RoundedRectangle
                key={columnIndex}
                cornerRadius={cornerRadius}
                modifiers={getCellModifiers(rowIndex * columnCount + columnIndex, nextCellIndex)}
              />
            ))}
          </HStack>
        ))}
      </VStack>
    );
  }

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        padding({ all: 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        // iOS 16 ignores containerBackground.
        background(isFullColor ? colors.background : 'clear'),
        containerBackground(colors.background, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
        widgetURL(content.url),
      ]}
    >
      <Text
        modifiers={[
          font({ size: 11, weight: 'medium', design: 'monospaced' }),
          kerning(1.2),
          foregroundStyle(colors.title),
        ]}
      >
        {content.title.toUpperCase()}
      </Text>
      <Text
        modifiers={[
          font({ size: hasCount ? 34 : 21, design: 'serif' }),
          foregroundStyle(colors.text),
          lineLimit(hasCount ? 1 : 2),
          minimumScaleFactor(0.7),
        ]}
      >
        {content.headline}
      </Text>
      {hasCount && renderGrid(filledCellCount)}
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: 11 }),
          foregroundStyle(colors.caption),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {content.caption}
      </Text>
    </VStack>
  );
}
