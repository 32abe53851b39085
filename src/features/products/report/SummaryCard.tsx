import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { Banner, Card, Text } from '@/components/ui';
import { formatDateTime } from '@/i18n/format';

import { ProductDrawing } from '../ProductDrawing';
import { getDisplayName } from '../productNames';
import { VERDICT_STYLES } from '../verdictStyles';
import { IngredientDots } from './IngredientDots';

const LONG_NAME_LENGTH = 32;

export function SummaryCard({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const name = getDisplayName(report);
  const time = formatDateTime(report.checkedAt ?? report.createdAt);
  const { color, icon } = VERDICT_STYLES[report.verdict];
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
      {report.safetyStatus === 'found' && (
        <Banner
          tone="danger"
          icon="megaphone"
          title={t('products.report.noticeAlert')}
          message={t('products.report.noticeAlertMessage')}
        />
      )}
      <Banner
        tone={color}
        icon={icon}
        title={t(`products.report.verdicts.${report.verdict}`, { count: report.conflictCount })}
      />
      <IngredientDots report={report} />
    </Card>
  );
}
