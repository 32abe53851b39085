import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanDay } from '@/api/generated/api';
import { HighlightedFace } from '@/components/face/HighlightedFace';
import { Decoration, Icon, RowGroup, Sheet, Text, Touchable } from '@/components/ui';
import { METRICS, ZONES } from '@/constants/skin';

import { ChangeLabel } from '../ChangeLabel';
import { findChange } from '../changes';
import { listReadings, type SeriesKey } from '../readings';

interface OptionRowProps {
  label: string;
  series: SeriesKey;
  scanDays: readonly ScanDay[];
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, series, scanDays, isSelected, onPress }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <Decoration>
        <HighlightedFace zones={[series.zone]} tint={series.metric} height={38} />
      </Decoration>
      <Text variant={isSelected ? 'bodyStrong' : 'body'} className="flex-1">
        {label}
      </Text>
      <ChangeLabel change={findChange(listReadings(scanDays, series))} />
      <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} />
    </Touchable>
  );
}

interface SeriesPickerProps {
  /** The part of `series` that this picker changes. */
  field: keyof SeriesKey;
  series: SeriesKey;
  scanDays: readonly ScanDay[];
  onChange: (series: SeriesKey) => void;
}

/** A chip that opens the list of all zones or all metrics, each with its change. */
export function SeriesPicker({ field, series, scanDays, onChange }: SeriesPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`progress.pickers.${field}`);
  const options =
    field === 'zone'
      ? ZONES.map((zone) => ({ ...series, zone }))
      : METRICS.map((metric) => ({ ...series, metric }));
  const getLabel = ({ zone, metric }: SeriesKey) =>
    field === 'zone' ? t(`skin.zones.${zone}`) : t(`skin.metrics.${metric}`);

  function selectOption(option: SeriesKey) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${getLabel(series)}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="max-w-full grow py-1"
      >
        <View className="min-h-9 flex-row items-center justify-between gap-1 rounded-card bg-surfaceMuted py-1 pl-3.5 pr-2">
          <Text variant="captionStrong" color="textSecondary" className="shrink">
            {getLabel(series)}
          </Text>
          <Icon name="chevron-down" size={15} color="textSecondary" />
        </View>
      </Touchable>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={option[field]}
                label={getLabel(option)}
                series={option}
                scanDays={scanDays}
                isSelected={option[field] === series[field]}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
