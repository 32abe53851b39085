import { useTranslation } from 'react-i18next';

import { useGetProfileQuery, type NoteKind, type Plan, type PlanNote } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { Banner, RowGroup, Section, TipsCard, type IconName } from '@/components/ui';
import { formatMoney } from '@/i18n/format';

import { listAddedAvoidTerms } from '../skippedSteps';

const NOTE_ICONS: Record<NoteKind, IconName> = {
  moisturizer: 'water-outline',
  sunscreen: 'sunny-outline',
  budget: 'wallet-outline',
  skin_context: 'leaf-outline',
  avoid_list: 'ban-outline',
  unchecked_terms: 'help-circle-outline',
  untreated: 'information-circle-outline',
};

export function AvoidListChangeBanner({ plan }: { plan: Pick<Plan, 'appliedAvoidTerms'> }) {
  const { t } = useTranslation();
  const addedTerms = listAddedAvoidTerms(plan, useGetProfileQuery().data);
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

export function PlanNotes({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  if (plan.notes.length === 0) return null;

  function formatNote({ message, requiredBudget }: PlanNote): string {
    if (requiredBudget === null) return message;
    const amount = formatMoney(requiredBudget, plan.currency);
    return `${message} ${t('planner.plan.requiredBudget', { amount })}`;
  }

  const tips = plan.notes.map((note) => ({ icon: NOTE_ICONS[note.kind], text: formatNote(note) }));
  return <TipsCard title={t('planner.plan.notes')} tips={tips} />;
}

export function ExcludedProducts({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  if (plan.excludedProducts.length === 0) return null;
  return (
    <Section title={t('planner.plan.excluded')}>
      {plan.excludedProducts.map(({ name, notices }) => (
        <RowGroup key={name}>
          {notices.map(({ url, issuer, title, isPossiblyRelated }) => (
            <LinkRow
              key={url}
              url={url}
              icon="megaphone-outline"
              label={name}
              description={t(`planner.plan.${isPossiblyRelated ? 'relatedNotice' : 'notice'}`, {
                issuer,
                title,
              })}
            />
          ))}
        </RowGroup>
      ))}
    </Section>
  );
}

export function LabelReminder({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const addedTerms = listAddedAvoidTerms(plan, useGetProfileQuery().data);
  const terms = [...plan.appliedAvoidTerms, ...addedTerms].join(', ');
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
