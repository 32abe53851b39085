import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserProfile } from '@/api/generated/api';
import { Banner, RowGroup, ToggleRow } from '@/components/ui';

import type { PregnancyChoiceState } from './pregnancy/usePregnancyChoice';

type SkinContext = Pick<UserProfile, 'hasSensitiveSkin' | 'hasDrySkin'>;

const SKIN_FIELDS = [
  { name: 'hasSensitiveSkin', icon: 'leaf-outline' },
  { name: 'hasDrySkin', icon: 'water-outline' },
] as const;

interface SkinContextTogglesProps {
  skinContext: SkinContext;
  onChange: (changes: Partial<SkinContext>) => void;
  pregnancy: PregnancyChoiceState;
}

export function SkinContextToggles({ skinContext, onChange, pregnancy }: SkinContextTogglesProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'account.profile' });
  return (
    <RowGroup>
      {SKIN_FIELDS.map(({ name, icon }) => (
        <ToggleRow
          key={name}
          icon={icon}
          label={t(`skin.${name}.label`)}
          description={t(`skin.${name}.description`)}
          value={skinContext[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      <View>
        <ToggleRow
          icon="heart-outline"
          label={t('pregnancy.label')}
          description={t('pregnancy.description')}
          value={pregnancy.isChosen}
          onChange={pregnancy.setIsChosen}
        />
        {pregnancy.isChosen && (
          <View className="pb-4">
            <Banner
              icon="medkit-outline"
              message={`${t('pregnancy.added')} ${t('pregnancy.caution')}`}
            />
          </View>
        )}
      </View>
    </RowGroup>
  );
}
