import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { Banner, Card, Text } from '@/components/ui';
import { mentionsPregnancy } from '@/features/profile/pregnancy/pregnancyTerms';
import { useIsPregnancyChosen } from '@/features/profile/pregnancy/usePregnancyChoice';
import { formatDateTime } from '@/i18n/format';

import { ProductDrawing } from '../ProductDrawing';
import { getDisplayName } from '../productNames';
import { useVerdict, VERDICT_STYLES } from '../useVerdict';
import { summarizeNames } from './findings';
import { IngredientDots } from './IngredientDots';

const LONG_NAME_LENGTH = 32;

function VerdictBanner({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const verdict = useVerdict(report);
  const isPregnancyApplied =
    useIsPregnancyChosen() || report.appliedAvoidTerms.some(mentionsPregnancy);
  if (verdict === 'safety_notice') return null;
  const [firstCause] = report.incompleteCauses;
  const messages = {
    conflicts: summarizeNames(report.conflicts.map(({ ingredient }) => ingredient)),
    incomplete: firstCause && t(`products.report.causes.${firstCause}.title`),
    outdated: t('products.report.outdatedMessage'),
    no_conflicts: isPregnancyApplied ? t('products.report.pregnancyMessage') : undefined,
  };
  return (
    <Banner
      tone={VERDICT_STYLES[verdict].color}
      icon={VERDICT_STYLES[verdict].icon}
      title={t(`products.report.verdicts.${verdict}`, { count: report.conflictCount })}
      message={messages[verdict]}
    />
  );
}

function NoticeBanner({ report: { safetyStatus } }: { report: ProductReport }) {
  const { t } = useTranslation();
  if (safetyStatus !== 'found' && safetyStatus !== 'possibly_related') return null;
  return (
    <Banner
      tone={safetyStatus === 'found' ? 'danger' : 'warning'}
      icon="megaphone"
      title={t(`products.report.notices.${safetyStatus}.title`)}
      message={t(`products.report.notices.${safetyStatus}.message`)}
    />
  );
}

export function SummaryCard({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const name = getDisplayName(report);
  const time = formatDateTime(report.checkedAt ?? report.createdAt);
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-4">
        <ProductDrawing name={name} height={92} />
        <View className="flex-1 gap-0.5">
          {report.brand !== null && (
            <Text variant="overline" color="textMuted">
              {report.brand}
            </Text>
          )}
          <Text role="heading" variant={name.length > LONG_NAME_LENGTH ? 'subheading' : 'heading'}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('products.report.checkedAt', { time })}
          </Text>
        </View>
      </View>
      <VerdictBanner report={report} />
      <NoticeBanner report={report} />
      <IngredientDots report={report} />
    </Card>
  );
}
