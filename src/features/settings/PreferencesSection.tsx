import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ListRow, RowGroup, Section, SegmentedControl, ToggleRow } from '@/components/ui';
import { RoutineReminderRow } from '@/features/routine/RoutineReminderRow';
import { ScreenFlashRow } from '@/features/scan/ScreenFlashRow';
import { useVoicePrompts } from '@/features/scan/voice/useVoicePrompts';
import { ReminderLeadRow } from '@/features/shelf/ReminderLeadRow';
import { appearanceChanged, selectAppearance } from '@/state/appearance';
import { useAppDispatch } from '@/state/thunks';

const APPEARANCES = [
  { value: 'auto', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function PreferencesSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useSelector(selectAppearance);
  const voicePrompts = useVoicePrompts();

  return (
    <Section title={t('account.settings.sections.preferences')}>
      <RowGroup>
        <ToggleRow
          icon="volume-medium-outline"
          label={t('account.settings.voicePrompts.label')}
          description={t('account.settings.voicePrompts.description')}
          value={voicePrompts.isEnabled}
          onChange={voicePrompts.setIsEnabled}
        />
        <ScreenFlashRow />
        <RoutineReminderRow />
        <ReminderLeadRow />
        <View className="pb-4">
          <ListRow icon="contrast-outline" label={t('account.settings.appearance.label')} />
          <SegmentedControl
            label={t('account.settings.appearance.label')}
            segments={APPEARANCES.map((segment) => ({
              ...segment,
              label: t(`account.settings.appearance.${segment.value}`),
            }))}
            value={appearance}
            onChange={(value) => dispatch(appearanceChanged(value))}
          />
        </View>
      </RowGroup>
    </Section>
  );
}
