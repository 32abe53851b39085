import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IngredientMatch, ProductReport, Zone } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Card, Decoration, Footnote, Section, Text } from '@/components/ui';
import { ZONES } from '@/constants/skin';

import { describeSubject, groupFindings, joinIngredientNames } from './findings';

const FACE_HEIGHT = 66;

interface ZoneMatchesCardProps {
  title: string;
  zones: readonly Zone[];
  matches: IngredientMatch[];
}

function ZoneMatchesCard({ title, zones, matches }: ZoneMatchesCardProps) {
  return (
    <Card className="flex-row gap-3">
      <Decoration>
        <HighlightedFace zones={zones} tint="success" height={FACE_HEIGHT} />
      </Decoration>
      <View className="flex-1 gap-2">
        <Text variant="overline" color="success" className="-mb-1.5">
          {title}
        </Text>
        {groupFindings(matches, ({ reason }) => reason).map(({ key: reason, findings }) => (
          <View key={reason} className="gap-0.5">
            <Text variant="bodyStrong">{joinIngredientNames(findings)}</Text>
            <Text variant="caption" color="textSecondary">
              {reason}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function MatchesSection({ report }: { report: ProductReport }) {
  const { t } = useTranslation();
  const zoneGroups = groupFindings(report.matches, (match) => describeSubject(match, 'match'));
  return (
    <Section title={t('products.report.matchesTitle')}>
      {zoneGroups.map(({ key, first, findings }) => (
        <ZoneMatchesCard
          key={key}
          title={key}
          zones={first.trait ? ZONES : first.zones}
          matches={findings}
        />
      ))}
      {zoneGroups.length === 0 && (
        <Card className="flex-row items-center gap-3">
          <Decoration>
            <HighlightedFace zones={[]} tint="success" height={FACE_HEIGHT} />
          </Decoration>
          <Text color="textSecondary" className="flex-1">
            {t('products.report.noMatches')}
          </Text>
        </Card>
      )}
      {!report.hasSkinProfile && <Footnote text={t('products.report.goalsOnly')} />}
    </Section>
  );
}
