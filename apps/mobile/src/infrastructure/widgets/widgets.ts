import type { WidgetSnapshot } from '../../domain/widget-content';

/** The names under which plugins/with-widgets.js declares the widgets on both platforms. */
export const WIDGET_NAMES = { checkIn: 'QuickCheckIn', daysLeft: 'DaysLeft' };

export interface Widgets {
  /** Stores `snapshot` for the home-screen widgets and redraws them. Null deletes the stored data. */
  setSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}
