import { t } from 'i18next';

import type { ZoneResult } from '@/api/generated/api';

export function describePoreType({ poreType, hiddenReason }: ZoneResult): string {
  if (hiddenReason) return t('report.hidden');
  return poreType ? t(`skin.poreTypes.${poreType}`) : t('report.noPoreType');
}

/** Names the zone's pore shape, or the reason why it has none. */
export function describePoreShape({ poreShape, hiddenReason, noShapeReason }: ZoneResult): string {
  if (hiddenReason) return t(`report.hiddenReasons.${hiddenReason}`);
  if (poreShape) return t(`report.poreShapes.${poreShape}`);
  return t(`report.noShapeReasons.${noShapeReason ?? 'inconclusive'}`);
}
