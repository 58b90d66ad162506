import { fontFamilies, radius } from '@firsthand/design-tokens';

import type { DateTimePickerProps } from '../../src/infrastructure/date-time-picker/date-time-picker';
import { useColors } from '../../src/shared/theme/theme';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      // A phone's picker can produce only complete values inside its range.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 14,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.card,
        background: colors.surface,
        color: colors.text,
        colorScheme: 'light dark',
        font: `16px ${fontFamilies.sans}`,
      }}
    />
  );
}
