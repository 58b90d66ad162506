import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { CheckInView } from './check-in-view';
import { DaysLeftView } from './days-left-view';
import { readSnapshot, writeSnapshot } from './snapshot-file';
import { getWidgetContent, type WidgetSnapshot } from '../../../domain/widget-content';
import type { Clock } from '../../clock/clock';
import { WIDGET_NAMES } from '../widgets';

export async function setSnapshot(snapshot: WidgetSnapshot | null, clock: Clock): Promise<void> {
  writeSnapshot(snapshot);
  await Promise.all(
    Object.values(WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => renderViews(widgetInfo, clock),
      }),
    ),
  );
}

/** Android runs the handler when a widget is added or resized, and every `updatePeriodMillis`. */
export function registerHandler(clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(renderViews(widgetInfo, clock)),
  );
}

function renderViews(
  { widgetName, width, height }: WidgetInfo,
  clock: Clock,
): WidgetRepresentation {
  const { checkIn, daysLeft } = getWidgetContent(
    readSnapshot(),
    clock.getNow(),
    clock.getTimeZone(),
  );

  function renderView(colorScheme: 'light' | 'dark') {
    const viewProps = { colorScheme, width, height };
    return widgetName === WIDGET_NAMES.checkIn ? (
      <CheckInView content={checkIn} {...viewProps} />
    ) : (
      <DaysLeftView content={daysLeft} {...viewProps} />
    );
  }
  return { light: renderView('light'), dark: renderView('dark') };
}
