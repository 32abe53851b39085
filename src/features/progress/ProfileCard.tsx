import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Progress, ZoneSummary } from '@/api/generated/api';
import { PoreGlyph } from '@/components/face/PoreGlyph';
import { PoreTypeLegend } from '@/components/face/PoreTypeLegend';
import { Card, SectionTitle, Text } from '@/components/ui';
import { applyOpacity } from '@/constants/colors';
import { MAX_SCORE, METRICS } from '@/constants/skin';
import { formatScore } from '@/i18n/format';
import { useColors } from '@/state/theme';

const MIN_FULL_LABEL_WINDOW_WIDTH = 350;

// Six columns leave no room for larger text.
const TABLE_TEXT = { variant: 'footnote', maxFontSizeMultiplier: 1.1 } as const;

function ScoreCell({ score }: { score: number | null }) {
  const opacity = 0.05 + (0.42 * (score ?? 0)) / MAX_SCORE;
  const backgroundColor = applyOpacity(useColors().accent, opacity);
  return (
    <View className="w-full items-center rounded-lg py-1.5" style={{ backgroundColor }}>
      <Text {...TABLE_TEXT} variant="captionStrong">
        {formatScore(score)}
      </Text>
    </View>
  );
}

interface RowProps {
  label: string;
  zones: readonly ZoneSummary[];
  describeCell: (zone: ZoneSummary) => string | number;
  renderCell: (zone: ZoneSummary) => ReactNode;
}

function Row({ label, zones, describeCell, renderCell }: RowProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-[3px]">
      <Text {...TABLE_TEXT} className="w-[74px]">
        {label}
      </Text>
      {zones.map((zone) => (
        <View
          key={zone.zone}
          accessible
          role="img"
          aria-label={t('progress.profile.cell', {
            zone: t(`skin.zones.${zone.zone}`),
            metric: label,
            score: describeCell(zone),
          })}
          className="min-h-7 flex-1 items-center justify-center"
        >
          {renderCell(zone)}
        </View>
      ))}
    </View>
  );
}

function HeaderRow({ zones }: { zones: readonly ZoneSummary[] }) {
  const { t } = useTranslation();
  const labelGroup =
    useWindowDimensions().width < MIN_FULL_LABEL_WINDOW_WIDTH
      ? 'progress.profile.shortColumns'
      : 'progress.profile.columns';
  return (
    <View aria-hidden className="flex-row items-end gap-[3px] pl-[77px]">
      {zones.map(({ zone }) => (
        // "Forehead" is wider than its column and overflows into the empty corner.
        <View
          key={zone}
          className={zone === 'forehead' ? 'flex-1 items-end' : 'flex-1 items-center'}
        >
          <Text
            {...TABLE_TEXT}
            maxFontSizeMultiplier={1}
            color="textMuted"
            className="w-14 text-center"
          >
            {t(`${labelGroup}.${zone}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ProfileCard({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const { rollingProfile: zones, profileDayCount } = progress;
  return (
    <Card className="gap-3">
      <SectionTitle
        title={t('progress.profile.title')}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('progress.profile.window', { count: profileDayCount })}
          </Text>
        }
      />
      <View className="gap-[3px]">
        <HeaderRow zones={zones} />
        {METRICS.map((metric) => (
          <Row
            key={metric}
            label={t(`skin.metrics.${metric}`)}
            zones={zones}
            describeCell={(zone) => zone[metric] ?? t('progress.profile.hidden')}
            renderCell={(zone) => <ScoreCell score={zone[metric]} />}
          />
        ))}
        <Row
          label={t('progress.profile.poreType')}
          zones={zones}
          describeCell={({ poreType }) => t(`skin.poreTypes.${poreType ?? 'none'}`)}
          renderCell={({ poreShape, poreType }) => (
            <PoreGlyph poreShape={poreShape} poreType={poreType} />
          )}
        />
      </View>
      <PoreTypeLegend zones={zones} />
    </Card>
  );
}
