import { useTranslation } from 'react-i18next';

import type { ProductReport } from '@/api/generated/api';
import { LinkRow, ListRow, RowGroup, Section } from '@/components/ui';
import { formatDate } from '@/i18n/format';

const STATUS_ICONS = {
  none_found: 'shield-checkmark-outline',
  could_not_check: 'help-circle-outline',
} as const;

export function SafetySection({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const { safetyStatus, safetyNotices } = report;
  return (
    <Section title={t('products.report.safety.title')}>
      <RowGroup>
        {safetyStatus !== 'found' && (
          <ListRow
            icon={STATUS_ICONS[safetyStatus]}
            label={t(`products.report.safety.${safetyStatus}.label`)}
            description={t(`products.report.safety.${safetyStatus}.description`)}
          />
        )}
        {safetyNotices.map(({ title, issuer, date, url }) => (
          <LinkRow
            key={url}
            url={url}
            icon="megaphone-outline"
            label={title}
            description={date === null ? issuer : `${issuer} · ${formatDate(date)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
