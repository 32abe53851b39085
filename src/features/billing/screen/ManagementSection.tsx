import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, Spinner } from '@/components/ui';

import { OutcomeBanner } from '../OutcomeBanner';
import type { StoreActions } from '../useStoreActions';

interface ManagementSectionProps {
  actions: StoreActions;
  canManage: boolean;
}

export function ManagementSection({ actions, canManage }: ManagementSectionProps) {
  const { t } = useTranslation();
  const { runningAction, outcomes } = actions;
  const spinner = <Spinner accessibilityLabel={t('common.loading')} />;

  return (
    <Section title={t('billing.management.title')}>
      <OutcomeBanner outcome={outcomes.restore ?? outcomes.manage} />
      <RowGroup>
        {canManage && (
          <ListRow
            icon="card-outline"
            label={t('billing.management.manage')}
            description={t('billing.management.manageDescription', {
              store: t(`billing.stores.${actions.store}`),
            })}
            trailing={runningAction === 'manage' ? spinner : undefined}
            onPress={actions.manageSubscription}
          />
        )}
        <ListRow
          icon="refresh-outline"
          label={t('billing.management.restore')}
          description={t('billing.management.restoreDescription')}
          trailing={runningAction === 'restore' ? spinner : undefined}
          onPress={actions.restorePurchases}
        />
      </RowGroup>
    </Section>
  );
}
