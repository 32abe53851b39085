import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui';

const LEAD_DAY_OPTIONS = [1, 3, 7, 14, 30, 60];

interface LeadDayChipsProps {
  value: number;
  onChange: (leadDays: number) => void;
}

export function LeadDayChips({ value, onChange }: LeadDayChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {LEAD_DAY_OPTIONS.map((leadDays) => (
        <Chip
          key={leadDays}
          label={t('shelf.reminders.leadDays', { count: leadDays })}
          isSelected={leadDays === value}
          onPress={() => onChange(leadDays)}
        />
      ))}
    </ChipGroup>
  );
}
