import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetCapabilitiesQuery, type UserProfile } from '@/api/generated/api';
import { Badge, RowGroup, Text, ToggleRow } from '@/components/ui';

export type Consents = Pick<UserProfile, 'consentAiGuidance' | 'consentDeepResearch'>;

const CONSENTS = [
  { name: 'consentAiGuidance', capability: 'aiGuidance', icon: 'sparkles-outline' },
  { name: 'consentDeepResearch', capability: 'deepResearch', icon: 'search-outline' },
] as const;

interface ConsentTogglesProps {
  consents: Consents;
  onChange: (changes: Partial<Consents>) => void;
}

export function ConsentToggles({ consents, onChange }: ConsentTogglesProps) {
  const { t } = useTranslation();
  const { data: capabilities } = useGetCapabilitiesQuery();

  return (
    <RowGroup>
      {CONSENTS.map(({ name, capability, icon }) => (
        <View key={name} className="pb-4">
          <ToggleRow
            icon={icon}
            label={t(`account.profile.consents.${name}.label`)}
            value={consents[name]}
            onChange={(isGranted) => onChange({ [name]: isGranted })}
          />
          <Text variant="caption" color="textMuted">
            {t(`account.profile.consents.${name}.description`)}
          </Text>
          {capabilities?.[capability] === false && (
            <View className="mt-2 flex-row">
              <Badge
                icon="pause-circle-outline"
                label={t('account.profile.consents.unavailable')}
              />
            </View>
          )}
        </View>
      ))}
    </RowGroup>
  );
}
