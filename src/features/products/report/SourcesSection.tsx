import { useTranslation } from 'react-i18next';

import type { ProductSource } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { RowGroup, Section } from '@/components/ui';

export function SourcesSection({ sources }: { sources: readonly ProductSource[] }) {
  const { t } = useTranslation();
  if (sources.length === 0) return null;
  return (
    <Section title={t('products.report.sourcesTitle')}>
      <RowGroup>
        {sources.map(({ title, url }) => (
          <LinkRow key={url} url={url} icon="globe-outline" label={title} />
        ))}
      </RowGroup>
    </Section>
  );
}
