import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IngredientConflict } from '@/api/generated/api';
import { LinkRow } from '@/components/connected';
import { Decoration, IconTile, RowGroup, Section, Text } from '@/components/ui';

import { describeSubject, groupFindings, joinIngredientNames } from './findings';

const KIND_STYLES = {
  avoid_list: { icon: 'hand-left-outline', color: 'danger' },
  prohibited: { icon: 'ban-outline', color: 'danger' },
  skin_profile: { icon: 'warning-outline', color: 'warning' },
} as const;

function ConflictRow({ conflict, names }: { conflict: IngredientConflict; names: string }) {
  const { t } = useTranslation();
  const { kind, reason, url } = conflict;
  return (
    <View testID="product-conflict" className="flex-row gap-3 py-3.5">
      <Decoration>
        <IconTile {...KIND_STYLES[kind]} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color={KIND_STYLES[kind].color}>
          {kind === 'skin_profile'
            ? describeSubject(conflict, 'conflict')
            : t(`products.report.conflictKinds.${kind}`)}
        </Text>
        <Text variant="bodyStrong">{names}</Text>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
        {url !== null && <LinkRow url={url} label={t('products.report.readRegulation')} />}
      </View>
    </View>
  );
}

/** Ingredients that conflict for the same reason share a row. */
export function ConflictsSection({ conflicts }: { conflicts: readonly IngredientConflict[] }) {
  const { t } = useTranslation();
  if (conflicts.length === 0) return null;
  return (
    <Section title={t('products.report.conflictsTitle')}>
      <RowGroup>
        {groupFindings(conflicts, ({ reason }) => reason).map(({ key, first, findings }) => (
          <ConflictRow key={key} conflict={first} names={joinIngredientNames(findings)} />
        ))}
      </RowGroup>
    </Section>
  );
}
