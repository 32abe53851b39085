import { useTranslation } from 'react-i18next';

import type { Currency } from '@/api/generated/api';
import { Text, TextField } from '@/components/ui';
import { formatMoney } from '@/i18n/format';

import { parseBudget, type BudgetError } from './budget';

const MAX_TEXT_LENGTH = 24;

interface BudgetFieldProps {
  label: string;
  currency: Currency;
  text: string;
  error?: BudgetError;
  onChangeText: (text: string) => void;
}

export function BudgetField({ label, currency, text, error, onChangeText }: BudgetFieldProps) {
  const { t } = useTranslation();
  const { amount } = parseBudget(text, currency);
  // A separator can mark decimals or thousands, so the hint shows how it was read.
  const hint =
    amount !== undefined && /[.,]/.test(text)
      ? t('account.profile.budget.readAs', { amount: formatMoney(amount, currency) })
      : undefined;

  return (
    <TextField
      label={label}
      icon="wallet-outline"
      inputMode={currency === 'JPY' ? 'numeric' : 'decimal'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      value={text}
      onChangeText={onChangeText}
      hint={hint}
      error={error && t(`account.profile.budget.errors.${error}`)}
      trailing={
        <Text variant="captionStrong" color="textMuted">
          {currency}
        </Text>
      }
    />
  );
}
