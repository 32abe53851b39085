import { useTranslation } from 'react-i18next';

import type { ProductReport, SafetyNotice } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { formatDate } from '@/i18n/format';

const STATUS_ICONS = {
  none_found: 'shield-checkmark-outline',
  could_not_check: 'help-circle-outline',
} as const;

function NoticeRow({ notice }: { notice: SafetyNotice }) {
  const { t } = useTranslation();
  const { title, issuer, date, url, isPossiblyRelated } = notice;
  const details = [
    isPossiblyRelated && t('products.report.safety.possiblyRelated'),
    issuer,
    date !== null && formatDate(date),
  ];
  return (
    <LinkRow
      url={url}
      icon="megaphone-outline"
      label={title}
      description={details.filter(Boolean).join(' · ')}
    />
  );
}

interface SafetySectionProps {
  report: Pick<ProductReport, 'safetyStatus' | 'safetyNotices'>;
}

export function SafetySection({ report }: SafetySectionProps) {
  const { t } = useTranslation();
  const { safetyStatus, safetyNotices } = report;
  return (
    <Section title={t('products.report.safety.title')}>
      <RowGroup>
        {(safetyStatus === 'none_found' || safetyStatus === 'could_not_check') && (
          <ListRow
            icon={STATUS_ICONS[safetyStatus]}
            label={t(`products.report.safety.${safetyStatus}.label`)}
            description={t(`products.report.safety.${safetyStatus}.description`)}
          />
        )}
        {safetyNotices.map((notice) => (
          <NoticeRow key={notice.url} notice={notice} />
        ))}
      </RowGroup>
    </Section>
  );
}
