import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import {
  Decoration,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  Text,
  Touchable,
} from '@/components/ui';
import { openShelfItem } from '@/features/shelf/navigation';

import type { ComparedProduct } from './recommendation';
import { formatWithinSentence, type ShelfOverlap } from './shelfOverlaps';
import { useComparedProduct } from './useComparedProduct';

const OVERLAP_STYLES = {
  clash: { icon: 'flash-outline', color: 'danger' },
  doubled: { icon: 'copy-outline', color: 'warning' },
  planned: { icon: 'calendar-outline', color: 'primary' },
} as const;

const STATUS_ICONS = {
  empty: 'file-tray-outline',
  clear: 'checkmark-circle-outline',
  unsure: 'help-circle-outline',
} as const;

function OverlapRow({
  overlap: { kind, item, ingredient, shelfIngredient },
}: {
  overlap: ShelfOverlap;
}) {
  const { t } = useTranslation();
  const style = OVERLAP_STYLES[kind];
  const isSameIngredient =
    kind === 'doubled' && ingredient.toLowerCase() === shelfIngredient.toLowerCase();
  const openItem = () => (item.id ? openShelfItem(item.id) : router.dismissTo('/routine'));
  return (
    <Touchable onPress={openItem} className="flex-row items-center gap-3 py-3">
      <Decoration>
        <View className="self-start">
          <IconTile {...style} />
        </View>
      </Decoration>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color={style.color}>
          {t(`comparison.shelf.kinds.${kind}`)}
        </Text>
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`comparison.shelf.${isSameIngredient ? 'doubledSame' : kind}`, {
            ingredient: formatWithinSentence(ingredient),
            shelfIngredient: formatWithinSentence(shelfIngredient),
          })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

function getShelfStatus({ overlaps, report }: ComparedProduct) {
  if (!overlaps) return 'empty';
  if (overlaps.length > 0) return null;
  return report.incompleteCauses.some((cause) => cause !== 'unchecked_terms') ? 'unsure' : 'clear';
}

/** The part of a product report that sets it against the shelf and against another product. */
export function BuyingDecision({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const product = useComparedProduct(report);
  const status = getShelfStatus(product);
  return (
    <Section title={t('comparison.shelf.title')}>
      <RowGroup>
        {product.overlaps?.map((overlap, index) => (
          <OverlapRow key={index} overlap={overlap} />
        ))}
        {status && (
          <ListRow
            icon={STATUS_ICONS[status]}
            label={t(`comparison.shelf.${status}.label`)}
            description={t(`comparison.shelf.${status}.description`)}
          />
        )}
        <ListRow
          icon="swap-horizontal"
          label={t('comparison.picker.action')}
          description={t('comparison.picker.description')}
          onPress={() => router.push(`/compare/${report.id}`)}
        />
      </RowGroup>
    </Section>
  );
}
