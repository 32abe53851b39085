import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetCapabilitiesQuery, useGetProfileQuery, type AiGuidance } from '@/api/generated/api';
import { Badge, Banner, Card, Section, Skeleton, Text } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';

import { useAiGuidance } from './useAiGuidance';

function TipList({ guidance: { tips, caution } }: { guidance: AiGuidance }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {tips.map(({ zone, text }, index) => (
        <View key={index} className="gap-0.5 border-l-2 border-accent pl-3">
          <Text variant="bodyStrong">{t(`skin.zones.${zone}`)}</Text>
          <Text color="textSecondary">{text}</Text>
        </View>
      ))}
      {tips.length === 0 && <Text color="textSecondary">{t('products.aiGuidance.empty')}</Text>}
      {caution !== null && <Banner tone="warning" message={caution} />}
      <Text variant="footnote" color="textMuted">
        {t('products.aiGuidance.footnote')}
      </Text>
    </Card>
  );
}

function RequestedTips({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const { guidance, error, retryRequest } = useAiGuidance(scanId);
  if (guidance) return <TipList guidance={guidance} />;
  if (error) {
    const action = { label: t('common.retry'), onPress: retryRequest };
    return <Banner tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  return (
    <Card className="gap-3">
      <Text color="textSecondary">{t('products.aiGuidance.writing')}</Text>
      <Skeleton width="100%" />
      <Skeleton width="70%" />
    </Card>
  );
}

/** AI-written tips for a ready scan. Without consent it renders nothing and requests nothing. */
export function AiGuidanceCard({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery();
  const { data: capabilities } = useGetCapabilitiesQuery();
  if (!profile?.consentAiGuidance || !capabilities) return null;
  if (!capabilities.aiGuidance) {
    return <Banner icon="sparkles-outline" message={t('products.aiGuidance.unavailable')} />;
  }
  return (
    <Section
      title={t('products.aiGuidance.title')}
      trailing={<Badge icon="sparkles" color="primary" label={t('products.aiGuidance.badge')} />}
    >
      <RequestedTips key={scanId} scanId={scanId} />
    </Section>
  );
}
