import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors, useScheme } from '@/state/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : applyOpacity(colors.textPrimary, 0.08);
  const note = error ?? hint;

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        className="flex-row items-center gap-2.5 rounded-2xl border bg-surfaceMuted px-4"
        style={{ borderColor: error ? colors.danger : validBorderColor }}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className="min-h-[50px] min-w-0 flex-1 py-3"
          style={[
            { fontFamily: fontFamilies.regular, fontSize: 16, color: colors.textPrimary },
            // The container's border shows the focus.
            { outlineStyle: 'solid', outlineWidth: 0 },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}
