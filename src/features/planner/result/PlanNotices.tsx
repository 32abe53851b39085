import { useTranslation } from 'react-i18next';

import { useGetProfileQuery, type Plan } from '@/api/generated/api';
import { Banner, LinkRow, RowGroup, Section } from '@/components/ui';

/** A stored plan is not rebuilt, so it can suggest an ingredient that the user now avoids. */
export function AvoidListChangeBanner({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const avoidTerms = useGetProfileQuery().data?.avoidIngredients ?? [];
  const appliedTerms = new Set(plan.appliedAvoidTerms.map((term) => term.toLowerCase()));
  const addedTerms = avoidTerms.filter((term) => !appliedTerms.has(term.toLowerCase()));
  if (addedTerms.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('planner.plan.avoidChanged')}
      message={t('planner.plan.avoidChangedMessage', { terms: addedTerms.join(', ') })}
    />
  );
}

export function UnmetTypeBanners({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  return plan.unmetTypes.map(({ productType, reason }) => (
    <Banner
      key={productType}
      title={t('planner.plan.unmet', { productType: t(`planner.productTypes.${productType}`) })}
      message={reason}
    />
  ));
}

export function ExcludedProducts({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  if (plan.excludedProducts.length === 0) return null;
  return (
    <Section title={t('planner.plan.excluded')}>
      {plan.excludedProducts.map(({ name, notices }) => (
        <RowGroup key={name}>
          {notices.map(({ url, issuer, title }) => (
            <LinkRow
              key={url}
              url={url}
              icon="megaphone-outline"
              label={name}
              description={`${issuer} · ${title}`}
            />
          ))}
        </RowGroup>
      ))}
    </Section>
  );
}

export function LabelReminder({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const terms = plan.appliedAvoidTerms.join(', ');
  return (
    <Banner
      icon="eye-outline"
      title={t('planner.plan.checkLabels')}
      message={
        terms ? t('planner.plan.checkLabelsFor', { terms }) : t('planner.plan.checkLabelsMessage')
      }
    />
  );
}
