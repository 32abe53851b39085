import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TipsCardProps {
  title: string;
  tips: readonly { icon: IconName; text: string }[];
}

export function TipsCard({ title, tips }: TipsCardProps) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {tips.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-3">
          <Icon name={icon} />
          <Text color="textSecondary" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
