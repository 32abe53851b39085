import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetProductReportQuery, type ProductReport } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import { Disclaimer, LoadingState, Screen, StackHeader, Text } from '@/components/ui';

import { ComparisonTable } from './ComparisonTable';
import { describeRecommendation } from './comparisonText';
import { recommendProduct } from './recommendation';
import { useComparedProduct } from './useComparedProduct';

function Comparison({ first, second }: { first: ProductReport; second: ProductReport }) {
  const products = [useComparedProduct(first), useComparedProduct(second)] as const;
  const recommendation = recommendProduct(products);
  const { headline, reason } = describeRecommendation(recommendation);
  return (
    <>
      <OfflineBanner />
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {headline}
        </Text>
        <Text color="textSecondary">{reason}</Text>
      </View>
      <ComparisonTable
        products={products}
        winner={recommendation.outcome === 'winner' ? recommendation.winner : null}
      />
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation();
  const { id, otherId } = useLocalSearchParams<{ id: string; otherId: string }>();
  const firstQuery = useGetProductReportQuery({ reportId: id });
  const secondQuery = useGetProductReportQuery({ reportId: otherId });

  function renderContent() {
    const [first, second] = [firstQuery.currentData, secondQuery.currentData];
    if (first && second) return <Comparison first={first} second={second} />;
    const failedQuery = [firstQuery, secondQuery].find(({ isError }) => isError);
    if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    return <LoadingState cardHeights={[88, 420]} />;
  }

  return (
    <Screen
      header={<StackHeader title={t('comparison.title')} />}
      footer={<Disclaimer text={t('products.report.disclaimer')} />}
    >
      {renderContent()}
    </Screen>
  );
}
