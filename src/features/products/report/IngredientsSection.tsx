import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IngredientDetail, ProductReport } from '@/api/generated/api';
import { Badge, Button, Footnote, Icon, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';

import { FLAG_COLORS, flagIngredients, type IngredientFlag } from './findings';
import { canCorrectList } from './permissions';

/** At a font scale of 1. With less, the badges move under the name. */
const MIN_NAME_WIDTH = 120;
const INITIAL_ROW_COUNT = 12;
const ROW_BATCH_SIZE = 100;

interface IngredientRowProps {
  ingredient: IngredientDetail;
  position: number;
  flag: IngredientFlag | undefined;
}

function IngredientRow({ ingredient, position, flag }: IngredientRowProps) {
  const { t } = useTranslation();
  const { name, roles, percentage, isActive, mayContain, isUncertain } = ingredient;
  const minNameWidth = MIN_NAME_WIDTH * useFontScale();
  const notes = [
    percentage !== null && t('products.report.ingredients.percentage', { percentage }),
    isActive && t('products.report.ingredients.active'),
    mayContain && t('products.report.ingredients.mayContain'),
    ...roles.map((role) => t(`products.roles.${role}`)),
  ].filter(Boolean);
  return (
    <View accessible className="min-h-12 flex-row items-center gap-2 py-2">
      <Text variant="caption" color="textMuted" className="min-w-5">
        {position}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="flex-1" style={{ minWidth: minNameWidth }}>
          <Text>{name}</Text>
          {notes.length > 0 && (
            <Text variant="footnote" color="textMuted">
              {notes.join(' · ')}
            </Text>
          )}
        </View>
        <View className="items-start gap-1">
          {flag && (
            <Badge
              color={FLAG_COLORS[flag]}
              label={t(`products.report.ingredients.flags.${flag}`)}
            />
          )}
          {isUncertain && (
            <Badge color="warning" label={t('products.report.ingredients.uncertain')} />
          )}
        </View>
      </View>
    </View>
  );
}

/** The part of the input that is no ingredient, heading or "free from" claim. */
function SkippedText({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = [...report.unreadTexts, report.otherText].join('\n').trim();
  if (text === '') return null;
  return (
    <RowGroup>
      <ListRow
        icon="document-text-outline"
        label={t('products.report.ingredients.skipped')}
        description={t('products.report.ingredients.skippedHint')}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" color="textSecondary" className="py-3">
          {text}
        </Text>
      )}
    </RowGroup>
  );
}

export function IngredientsSection({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { ingredientDetails, ingredientSource } = report;
  const nextBatchSize = Math.min(ingredientDetails.length - rowCount, ROW_BATCH_SIZE);
  const flags = flagIngredients(report);

  const correctionButton = canCorrectList(report) && (
    <Button
      isCompact
      variant="text"
      icon="create-outline"
      label={t('products.report.ingredients.correct')}
      onPress={() => router.navigate(`/product/${report.id}/ingredients`)}
      className="-my-2 -mr-4"
    />
  );

  return (
    <Section title={t('products.report.ingredients.title')} trailing={correctionButton}>
      <RowGroup>
        {ingredientDetails.slice(0, rowCount).map((ingredient, index) => (
          <IngredientRow
            key={ingredient.name}
            ingredient={ingredient}
            position={index + 1}
            flag={flags.get(ingredient.name)}
          />
        ))}
        {nextBatchSize > 0 && (
          <Button
            variant="text"
            label={t('products.report.ingredients.showMore', { count: nextBatchSize })}
            onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
          />
        )}
      </RowGroup>
      {ingredientSource && (
        <Footnote text={t(`products.report.ingredients.origins.${ingredientSource}`)} />
      )}
      {report.remainingCorrections === 0 && <Footnote text={t('products.correctionsUsed')} />}
      <SkippedText report={report} />
    </Section>
  );
}
