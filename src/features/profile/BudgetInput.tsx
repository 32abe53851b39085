import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipGroup, FieldGroup } from '@/components/ui';
import { formatMoney } from '@/i18n/format';

import { CURRENCIES, CURRENCY_SYMBOLS } from './budget';
import { BudgetField } from './BudgetField';
import { listBudgetPresets } from './budgetPresets';
import type { BudgetInputState } from './useBudgetInput';

export function BudgetInput({ input }: { input: BudgetInputState }) {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-2">
        <BudgetField
          label={t('account.profile.budget.label')}
          currency={input.currency}
          text={input.text}
          error={input.error}
          onChangeText={input.changeText}
        />
        <ChipGroup>
          {listBudgetPresets(input.currency).map((amount) => (
            <Chip
              key={amount}
              label={formatMoney(amount, input.currency)}
              isSelected={amount === input.amount}
              onPress={() => input.selectPreset(amount)}
            />
          ))}
        </ChipGroup>
      </Card>
      <Card>
        <FieldGroup label={t('account.profile.budget.currency')}>
          <ChipGroup>
            {CURRENCIES.map((currency) => (
              <Chip
                key={currency}
                label={`${CURRENCY_SYMBOLS[currency]} ${currency}`}
                isSelected={currency === input.currency}
                onPress={() => input.changeCurrency(currency)}
              />
            ))}
          </ChipGroup>
        </FieldGroup>
      </Card>
    </>
  );
}
