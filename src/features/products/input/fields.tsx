import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

import { MAX_NAME_LENGTH } from './validation';

const LIST_FIELD_HEIGHT = 200;

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export function IngredientListField({ value, onChange, error }: FieldProps<string>) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('products.form.list')}
      placeholder={t('products.form.listPlaceholder')}
      autoCorrect={false}
      spellCheck={false}
      style={{ height: LIST_FIELD_HEIGHT }}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}

interface IdentityFieldsProps extends FieldProps<{ productName: string; brand: string }> {
  nameLabel: string;
}

export function IdentityFields({ nameLabel, value, onChange, error }: IdentityFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={nameLabel}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={value.productName}
        error={error}
        onChangeText={(productName) => onChange({ ...value, productName })}
      />
      <TextField
        label={t('products.form.brand')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        value={value.brand}
        onChangeText={(brand) => onChange({ ...value, brand })}
      />
    </>
  );
}
