import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, RowGroup, Section } from '@/components/ui';
import { useColors } from '@/state/theme';

import { OutcomeBanner } from '../OutcomeBanner';
import type { StoreActions } from '../useStoreActions';

interface ManagementSectionProps {
  actions: StoreActions;
  canManage: boolean;
}

export function ManagementSection({ actions, canManage }: ManagementSectionProps) {
  const { t } = useTranslation();
  const { primary } = useColors();
  const { runningAction, outcomes } = actions;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={primary} />;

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
