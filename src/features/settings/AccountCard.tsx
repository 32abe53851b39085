import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserProfile } from '@/api/generated/api';
import { Card, Decoration, Icon, Text } from '@/components/ui';
import { formatDate } from '@/i18n/format';

export function AccountCard({ profile: { email, createdAt } }: { profile: UserProfile }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <Decoration>
        <View aria-hidden className="rounded-full border-2 border-dotted border-accent p-1">
          <View className="h-12 w-12 items-center justify-center rounded-full bg-surfaceMuted">
            {email ? (
              <Text variant="heading" color="primary">
                {email.charAt(0).toUpperCase()}
              </Text>
            ) : (
              <Icon name="person-outline" />
            )}
          </View>
        </View>
      </Decoration>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {email ?? t('account.settings.anonymousAccount')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('account.settings.memberSince', { date: formatDate(createdAt) })}
        </Text>
      </View>
    </Card>
  );
}
