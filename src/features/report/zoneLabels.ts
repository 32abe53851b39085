import { t } from 'i18next';

import type { ZoneResult } from '@/api/generated/api';
import { getBand } from '@/constants/bands';
import type { ColorToken } from '@/constants/colors';
import { getPoreTypeColor } from '@/constants/skin';

export function describePoreType({ poreType, hiddenReason, noShapeReason }: ZoneResult): string {
  if (hiddenReason) return t('report.hidden');
  if (noShapeReason === 'fine_pores') return t('report.finePores');
  return t(`skin.poreTypes.${poreType ?? 'none'}`);
}

/** Names the zone's pore type, or else how visible its pores are. */
export function summarizePores(result: ZoneResult): string {
  const { poreType, poreSize, noShapeReason } = result;
  if (poreType || poreSize === null || noShapeReason === 'fine_pores')
    return describePoreType(result);
  return t('report.poresInBand', { band: describeBand(poreSize) });
}

export function getBadgeColor({ poreType, noShapeReason }: ZoneResult): ColorToken {
  return noShapeReason === 'fine_pores' ? 'success' : getPoreTypeColor(poreType);
}

/** Names the zone's pore shape, or the reason why it has none. */
export function describePoreShape({ poreShape, hiddenReason, noShapeReason }: ZoneResult): string {
  if (hiddenReason) return t(`report.hiddenReasons.${hiddenReason}`);
  if (poreShape) return t(`report.poreShapes.${poreShape}`);
  return t(`report.noShapeReasons.${noShapeReason ?? 'inconclusive'}`);
}

export function describeBand(score: number | null): string {
  return t(score === null ? 'report.notMeasured' : `skin.band.${getBand(score)}`);
}
