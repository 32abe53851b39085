import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { fontFamilies } from '@/constants/typography';
import type { DatePickerProps } from '@/services/shelf/DatePicker';
import { useColors, useScheme } from '@/state/theme';

/** Excludes the partial years, such as 0020, that the input reports during typing. */
const MINIMUM_DATE = '2000-01-01';

export function BrowserDatePicker({
  accessibilityLabel,
  value,
  mode = 'date',
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colors = useColors();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={mode === 'date' ? MINIMUM_DATE : undefined}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parse(target.value, pattern, value))
      }
      onBlur={({ target }) => (target.value = format(value, pattern))}
      style={{
        height: 44,
        padding: '0 10px',
        border: 0,
        borderRadius: 12,
        background: colors.surfaceMuted,
        color: colors.textPrimary,
        colorScheme: useScheme(),
        font: `14px ${fontFamilies.regular}`,
      }}
    />
  );
}
