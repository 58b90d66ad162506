import { sizes } from '@firsthand/design-tokens';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { getLinkProps, ROOT_STYLE, toColorProp, type WidgetViewProps } from './view-props';
import { buildIconSvg, buildSkylineSvg } from './widget-svg';
import { WidgetText } from './widget-text';
import type { CheckInButton, CheckInContent } from '../../../domain/widget-content';
import { CHECK_IN_THEME } from '../widget-theme';

const MIN_REGULAR_HEIGHT = 140;

export function CheckInView({
  content,
  colorScheme,
  width,
  height,
}: WidgetViewProps<CheckInContent>) {
  const colors = CHECK_IN_THEME[colorScheme];
  const isCompact = height < MIN_REGULAR_HEIGHT;

  function renderButton(button: CheckInButton) {
    return (
      <FlexWidget
        key={button.url}
        {...getLinkProps(button)}
        style={{
          width: sizes.touchTarget,
          height: sizes.touchTarget,
          marginRight: 8,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: sizes.touchTarget / 2,
          backgroundColor: toColorProp(button.isNext ? colors.nextButton : colors.button),
        }}
      >
        <SvgWidget
          svg={buildIconSvg(button.icon, button.isNext ? colors.onNextButton : colors.text)}
          style={{ width: 22, height: 22 }}
        />
      </FlexWidget>
    );
  }

  return (
    <OverlapWidget
      {...getLinkProps(content)}
      style={{
        ...ROOT_STYLE,
        overflow: 'hidden',
        backgroundGradient: {
          from: toColorProp(colors.skyTop),
          to: toColorProp(colors.skyBottom),
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      <SvgWidget svg={buildSkylineSvg(width, height, colors)} style={{ width, height }} />
      <FlexWidget
        style={{ width, height, paddingHorizontal: 18, paddingVertical: isCompact ? 8 : 16 }}
      >
        <FlexWidget style={{ flex: 1, flexGap: isCompact ? 2 : 6 }}>
          <WidgetText variant="title" text={content.title} color={colors.title} fontSize={11} />
          <WidgetText
            variant="headline"
            text={content.headline}
            color={colors.text}
            fontSize={isCompact ? 20 : 23}
          />
          {!content.buttons && (
            <WidgetText
              variant="caption"
              text={content.caption}
              color={colors.caption}
              fontSize={13}
            />
          )}
        </FlexWidget>
        <FlexWidget style={{ flexDirection: 'row' }}>
          {content.buttons?.map(renderButton)}
        </FlexWidget>
      </FlexWidget>
    </OverlapWidget>
  );
}
