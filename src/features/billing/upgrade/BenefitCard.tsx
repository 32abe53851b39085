import { View } from 'react-native';

import { Card, IconTile, Text, type IconName } from '@/components/ui';

interface BenefitCardProps {
  title: string;
  benefits: { icon: IconName; label: string; description: string }[];
}

export function BenefitCard({ title, benefits }: BenefitCardProps) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {benefits.map(({ icon, label, description }) => (
        <View key={label} className="flex-row items-center gap-3">
          <IconTile icon={icon} size={34} />
          <View className="flex-1">
            <Text variant="captionStrong">{label}</Text>
            <Text variant="footnote" color="textMuted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
