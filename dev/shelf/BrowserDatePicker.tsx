import { parseISO } from 'date-fns/parseISO';

import { fontFamilies } from '@/constants/typography';
import { formatIsoDate } from '@/features/shelf/expiry';
import type { DatePickerProps } from '@/services/shelf/DatePicker';
import { useColors, useScheme } from '@/state/theme';

/** Excludes the partial years, such as 0020, that the input reports during typing. */
const MINIMUM_DATE = '2000-01-01';

export function BrowserDatePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      required
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={formatIsoDate(value)}
      min={MINIMUM_DATE}
      max={formatIsoDate(maximumDate)}
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      onBlur={({ target }) => (target.value = formatIsoDate(value))}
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
