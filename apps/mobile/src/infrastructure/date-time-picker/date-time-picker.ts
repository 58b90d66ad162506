import type { LocalDate } from '../../domain/dates/local-date';

/** The picker is open while it is mounted: inline on iOS, and as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (value: string) => void;
  /** Called when a dialog closes. An inline picker never calls it. */
  onClose: () => void;
}
