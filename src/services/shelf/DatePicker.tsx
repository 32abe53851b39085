import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { formatDate } from '@/i18n/format';
import { useColors, useScheme } from '@/state/theme';

export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}

/** Shows `value` as a control that opens the system's calendar. */
export function NativeDatePicker({
  accessibilityLabel,
  value,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colors = useColors();
  const scheme = useScheme();
  const pickerProps = {
    mode: 'date',
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        isCompact
        variant="secondary"
        label={formatDate(value)}
        accessibilityLabel={`${accessibilityLabel} ${formatDate(value)}`}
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
