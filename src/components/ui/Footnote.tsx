import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Footnote({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <Text variant="footnote" color="textMuted" className="text-center">
      {icon && (
        <>
          <Icon name={icon} size={12} color="textMuted" />{' '}
        </>
      )}
      {text}
    </Text>
  );
}

export function Disclaimer() {
  const { t } = useTranslation();
  return <Footnote text={t('common.disclaimer')} />;
}
