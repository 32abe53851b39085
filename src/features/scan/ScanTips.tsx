import { useTranslation } from 'react-i18next';

import { TipsCard } from '@/components/ui';

const TIPS = [
  { name: 'light', icon: 'sunny-outline' },
  { name: 'lens', icon: 'aperture-outline' },
  { name: 'skin', icon: 'water-outline' },
  { name: 'hair', icon: 'glasses-outline' },
  { name: 'routine', icon: 'time-outline' },
] as const;

export function ScanTips() {
  const { t } = useTranslation();
  const tips = TIPS.map(({ name, icon }) => ({ icon, text: t(`scan.tips.${name}`) }));
  return <TipsCard title={t('scan.tips.title')} tips={tips} />;
}
