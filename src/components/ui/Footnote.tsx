import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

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

/** Has a lower maximum font scale than `Footnote`, to fit a screen's fixed footer. */
export function Disclaimer({ text }: { text?: string }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="footnote"
      color="textMuted"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className="text-center"
    >
      {text ?? t('common.disclaimer')}
    </Text>
  );
}
