import {
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { CheckInButton, CheckInContent } from '../../../domain/widget-content';
import type { Building, CHECK_IN_THEME } from '../widget-theme';

/** Both are absent while WidgetKit draws its placeholder. */
interface CheckInLayoutProps {
  content?: CheckInContent;
  theme?: typeof CHECK_IN_THEME;
}

/** Compiled to a string for the widget extension, where only its parameters and @expo/ui are in scope. */
export function CheckInLayout(
  { content, theme }: CheckInLayoutProps,
  environment: WidgetEnvironment,
) {
  'widget';
  if (!content || !theme) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const symbols = {
    morning: 'sunrise',
    midday: 'sun.max',
    evening: 'moon',
    check: 'checkmark',
  } as const;
  const colors = theme[environment.colorScheme ?? 'light'];
  const { sun, haloRings, backRow, frontRow } = theme.skyline;
  // A tinted home screen keeps only opacity, so opaque shapes would hide what is drawn on them.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const sky = {
    type: 'linearGradient' as const,
    colors: [colors.skyTop, colors.skyBottom],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: 1 },
  };

  function renderBuilding({ right, width, height }: Building, color: string) {
    return (
      <Rectangle
        key={right}
        modifiers={[foregroundStyle(color), frame({ width, height }), offset({ x: -right })]}
      />
    );
  }

  function renderSun() {
    // The zero frame stops a ring that is taller than the widget from enlarging the layout.
    return (
      <ZStack
        modifiers={[frame({ width: 0, height: 0 }), offset({ x: -sun.right, y: -sun.bottom })]}
      >
        {haloRings.map((ring) => (
          <Circle
            key={ring.radius}
            modifiers={[
              foregroundStyle('clear'),
              frame({ width: 2 * ring.radius, height: 2 * ring.radius }),
              strokeBorder({ content: colors.sun, shape: 'circle', style: { lineWidth: 0.7 } }),
              opacity(ring.opacity),
            ]}
          />
        ))}
        <Circle
          modifiers={[
            foregroundStyle(colors.sun),
            frame({ width: 2 * sun.radius, height: 2 * sun.radius }),
          ]}
        />
      </ZStack>
    );
  }

  function renderButton(button: CheckInButton) {
    const isFilled = button.isNext && isFullColor;
    return (
      <Link
        key={button.url}
        destination={button.url}
        modifiers={[accessibilityLabel(button.accessibilityLabel)]}
      >
        <ZStack modifiers={[frame({ width: 44, height: 44 })]}>
          <Circle modifiers={[foregroundStyle(isFilled ? colors.nextButton : colors.button)]} />
          <Image
            systemName={symbols[button.icon]}
            size={17}
            color={isFilled ? colors.onNextButton : colors.text}
          />
        </ZStack>
      </Link>
    );
  }

  return (
    <ZStack modifiers={[containerBackground(sky, 'widget'), widgetURL(content.url)]}>
      {isFullColor && (
        <ZStack alignment="bottomTrailing">
          {/* iOS 16 ignores containerBackground. */}
          <Rectangle modifiers={[foregroundStyle(sky)]} />
          {renderSun()}
          {backRow.map((building) => renderBuilding(building, colors.backRow))}
          {frontRow.map((building) => renderBuilding(building, colors.frontRow))}
        </ZStack>
      )}
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={[
          padding({ horizontal: 20, vertical: 16 }),
          frame({ maxWidth: Infinity, alignment: 'leading' }),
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
            font({ size: 24, design: 'serif' }),
            foregroundStyle(colors.text),
            lineLimit(1),
            minimumScaleFactor(0.7),
          ]}
        >
          {content.headline}
        </Text>
        {!content.buttons && (
          <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.caption)]}>
            {content.caption}
          </Text>
        )}
        <Spacer minLength={0} />
        {content.buttons && <HStack spacing={8}>{content.buttons.map(renderButton)}</HStack>}
      </VStack>
    </ZStack>
  );
}
