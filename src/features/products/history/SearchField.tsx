import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { useIsOnline } from '@/state/device';

import { MAX_NAME_LENGTH } from '../input/validation';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const placeholderKey = useIsOnline() ? 'searchPlaceholder' : 'offlineSearchPlaceholder';
  const clearButton = (
    <View className="-mr-3">
      <IconButton
        icon="close-circle"
        variant="muted"
        accessibilityLabel={t('products.history.clearSearch')}
        onPress={() => onChange('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      label={t('products.history.search')}
      placeholder={t(`products.history.${placeholderKey}`)}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      value={value}
      onChangeText={onChange}
      trailing={value !== '' && clearButton}
    />
  );
}
