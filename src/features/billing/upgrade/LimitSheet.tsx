import { useTranslation } from 'react-i18next';

import type { Allowance } from '@/api/generated/api';
import { Button, Card, Sheet, Text } from '@/components/ui';

import { AllowanceRow } from '../AllowanceRow';
import { describeLimit } from './limitDescription';

/** Says when an allowance resets, and sells nothing. */
export function LimitSheet({ allowance, onClose }: { allowance: Allowance; onClose: () => void }) {
  const { t } = useTranslation();
  const { title, message } = describeLimit(allowance);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text testID="upgrade-reason" color="textSecondary">
        {message} {t('billing.limits.savedWork')}
      </Text>
      <Card>
        <AllowanceRow allowance={allowance} />
      </Card>
    </Sheet>
  );
}
