import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/connected';
import { Banner, Button, Footnote, Hero, Screen, StackHeader, TipsCard } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';
import { useServices } from '@/services/context';
import { useIsOnline } from '@/state/device';

import { useHasNameLookup } from '../useHasNameLookup';
import { InputTiles, type InputOption } from './InputTiles';
import { useLabelPhoto } from './useLabelPhoto';

function PhotoProblem({ labelPhoto }: { labelPhoto: ReturnType<typeof useLabelPhoto> }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { isPermissionDenied, error, canRetry, retryUpload } = labelPhoto;
  if (error) {
    const action = canRetry ? { label: t('common.retry'), onPress: retryUpload } : undefined;
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!isPermissionDenied) return null;
  return (
    <Banner
      tone="warning"
      title={t('products.scan.cameraDenied.title')}
      message={t('products.scan.cameraDenied.message')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}

export function ProductScanScreen() {
  const { t } = useTranslation();
  const [mainSource, ...otherSources] = useServices().labelSources;
  const isOnline = useIsOnline();
  const hasNameLookup = useHasNameLookup();
  const labelPhoto = useLabelPhoto();

  const options: InputOption[] = [
    {
      icon: 'search-outline',
      label: t('products.scan.typeName'),
      isDisabled: !hasNameLookup,
      onPress: () => router.navigate('/product-scan/name'),
    },
    {
      icon: 'clipboard-outline',
      label: t('products.scan.pasteList'),
      onPress: () => router.navigate('/product-scan/paste'),
    },
    ...otherSources.map((source) => ({
      icon: source.icon,
      label: source.getTitle(),
      onPress: () => labelPhoto.submitPhoto(source),
    })),
  ];

  const footer = (
    <>
      <PhotoProblem labelPhoto={labelPhoto} />
      <Button
        label={mainSource.getTitle()}
        icon={mainSource.icon}
        isDisabled={!isOnline}
        isLoading={labelPhoto.isPending}
        onPress={() => labelPhoto.submitPhoto(mainSource)}
      />
      <Footnote icon="lock-closed-outline" text={t('products.scan.privacy')} />
    </>
  );

  return (
    <Screen
      header={<StackHeader leading="close" title={t('products.scan.title')} />}
      footer={footer}
    >
      <OfflineBanner message={t('products.scan.offline')} />
      <Hero
        icon="flask-outline"
        title={t('products.scan.heading')}
        message={t('products.scan.message')}
      />
      <InputTiles options={options} isDisabled={!isOnline || labelPhoto.isPending} />
      {!hasNameLookup && <Footnote text={t('products.scan.nameUnavailable')} />}
      <TipsCard
        title={t('products.scan.tips.title')}
        tips={[
          { icon: 'scan-outline', text: t('products.scan.tips.frame') },
          { icon: 'sunny-outline', text: t('products.scan.tips.light') },
          { icon: 'hand-left-outline', text: t('products.scan.tips.steady') },
        ]}
      />
    </Screen>
  );
}
