import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Hero, IconTile, Screen, StackHeader, Text, type IconName } from '@/components/ui';

import { LegalLinks } from './LegalLinks';

const PRIVACY_TOPICS = [
  { key: 'photos', icon: 'camera-outline' },
  { key: 'scanPhotos', icon: 'images-outline' },
  { key: 'account', icon: 'person-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'faceTracking', icon: 'scan-outline' },
  { key: 'lookups', icon: 'search-outline' },
  { key: 'consents', icon: 'sparkles-outline' },
  { key: 'control', icon: 'key-outline' },
] as const;

const DISCLAIMER_TOPICS = [
  { key: 'appearance', icon: 'eye-outline' },
  { key: 'professional', icon: 'medkit-outline' },
  { key: 'labels', icon: 'reader-outline' },
  { key: 'tips', icon: 'time-outline' },
] as const;

function TopicCard({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} size={36} />
        <Text role="heading" variant="subheading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{text}</Text>
    </Card>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'account.privacy' });
  return (
    <Screen header={<StackHeader title={t('label')} />}>
      <Hero icon="lock-closed-outline" title={t('title')} message={t('message')} />
      {PRIVACY_TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
      ))}
      <LegalLinks />
    </Screen>
  );
}

export function DisclaimerScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'account.disclaimer' });
  return (
    <Screen header={<StackHeader title={t('label')} />}>
      <Hero icon="leaf-outline" title={t('title')} message={t('message')} />
      {DISCLAIMER_TOPICS.map(({ key, icon }) => (
        <TopicCard key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
      ))}
    </Screen>
  );
}
