import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';

interface ScanAnywayOfferProps {
  /** True if large text leaves no room beside the button. */
  isStacked: boolean;
  onAccept: () => void;
}

/** Lies over the bottom of the oval, so that its arrival does not resize the preview. */
export function ScanAnywayOffer({ isStacked, onAccept }: ScanAnywayOfferProps) {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-x-0 -bottom-1">
      <Card
        hasPadding={false}
        className={isStacked ? 'gap-1 p-2' : 'flex-row items-center gap-3 py-2 pl-4 pr-2'}
      >
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          className={isStacked ? 'text-center' : 'flex-1'}
        >
          {t('scan.anyway.message')}
        </Text>
        <Button isCompact label={t('scan.anyway.action')} onPress={onAccept} />
      </Card>
    </View>
  );
}
