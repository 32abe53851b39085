import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Badge, Card, Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';
import { getDisplayName } from '@/features/products/productNames';
import { useFontScale } from '@/hooks/useFontScale';

import { buildRows, type CellLine } from './comparisonText';
import {
  listBenefits,
  listSkinConflicts,
  type ComparedProduct,
  type ProductPair,
} from './recommendation';

const FACE_HEIGHT = 92;
/** At a font scale of 1. In a narrower window, two columns would split ingredient names. */
const MIN_TWO_COLUMN_WIDTH = 300;

const TONE_STYLES: Record<CellLine['tone'], { color: ColorToken; icon?: IconName }> = {
  good: { color: 'success', icon: 'checkmark' },
  bad: { color: 'danger', icon: 'close' },
  caution: { color: 'warning', icon: 'alert-circle-outline' },
  neutral: { color: 'textSecondary' },
};

/** The face shows the zones that the product may not suit, or else those that it helps. */
function ColumnHeader({ report, isWinner }: { report: ProductReport; isWinner: boolean }) {
  const { t } = useTranslation();
  const name = getDisplayName(report);
  const conflictZones = listSkinConflicts(report).flatMap(({ zones }) => zones);
  const hasConflict = conflictZones.length > 0;
  const shownZones = hasConflict
    ? conflictZones
    : listBenefits(report).flatMap(({ zones }) => zones);
  return (
    <View className="flex-1">
      <Touchable
        aria-label={t('comparison.openReport', { name })}
        onPress={() => router.push(`/product/${report.id}`)}
        className="items-start gap-0.5"
      >
        <HighlightedFace
          zones={[...new Set(shownZones)]}
          tint={hasConflict ? 'danger' : 'success'}
          height={FACE_HEIGHT}
        />
        <Text variant="subheading" numberOfLines={3} className="max-w-full">
          {name}
        </Text>
        {report.brand !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={2} className="max-w-full">
            {report.brand}
          </Text>
        )}
        {isWinner && (
          <View className="mt-1 flex-row">
            <Badge color="success" icon="checkmark" label={t('comparison.betterFit')} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

interface CellProps {
  report: ProductReport;
  lines: CellLine[];
  isStacked: boolean;
}

function Cell({ report, lines, isStacked }: CellProps) {
  const { t } = useTranslation();
  const shownLines: CellLine[] =
    lines.length > 0 ? lines : [{ tone: 'neutral', text: t('comparison.cells.neutral') }];
  const descriptions = shownLines.map(({ tone, text }) => t(`comparison.tones.${tone}`, { text }));
  return (
    <View
      accessible
      role="group"
      aria-label={[getDisplayName(report), ...descriptions].join('. ')}
      className={clsx('gap-1', !isStacked && 'flex-1')}
    >
      {isStacked && (
        <Text variant="footnoteStrong" numberOfLines={2}>
          {getDisplayName(report)}
        </Text>
      )}
      {shownLines.map(({ tone, text }) => {
        const { color, icon } = TONE_STYLES[tone];
        return (
          <View key={text} className="flex-row gap-1">
            {icon && (
              <View className="pt-[3px]">
                <Icon name={icon} size={16} color={color} />
              </View>
            )}
            <Text color={color} className="flex-1">
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface ComparisonTableProps {
  products: ProductPair;
  winner: ComparedProduct | null;
}

export function ComparisonTable({ products, winner }: ComparisonTableProps) {
  const isStacked = useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH * useFontScale();
  return (
    <Card className="gap-3">
      <View className="flex-row gap-4">
        {products.map((product, index) => (
          <ColumnHeader key={index} report={product.report} isWinner={product === winner} />
        ))}
      </View>
      {buildRows(products).map(({ title, cells }) => (
        <View key={title} className="gap-1 border-t border-textPrimary/8 pt-3">
          <Text role="heading" variant="overline" color="textMuted">
            {title}
          </Text>
          <View className={isStacked ? 'gap-3' : 'flex-row gap-4'}>
            {products.map(({ report }, index) => (
              <Cell key={index} report={report} lines={cells[index]!} isStacked={isStacked} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
