import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { formatDate, formatTime } from '@/i18n/format';
import { useColors, useScheme } from '@/state/theme';

export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  mode?: 'date' | 'time';
  maximumDate?: Date;
  onChange: (date: Date) => void;
}

/** Shows `value` as a control that opens the system's calendar or clock. */
export function NativeDatePicker({
  accessibilityLabel,
  value,
  mode = 'date',
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colors = useColors();
  const scheme = useScheme();
  const pickerProps = {
    mode,
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'android') {
    const label = mode === 'date' ? formatDate(value) : formatTime(value);
    return (
      <Button
        isCompact
        variant="secondary"
        label={label}
        accessibilityLabel={`${accessibilityLabel} ${label}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={colors.primary}
      themeVariant={scheme}
    />
  );
}
