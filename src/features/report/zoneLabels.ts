import { t } from 'i18next';

import type { ZoneResult } from '@/api/generated/api';

export function describePoreType({ poreType, hiddenReason }: ZoneResult): string {
  if (hiddenReason) return t('report.hidden');
  return t(`skin.poreTypes.${poreType ?? 'none'}`);
}

/** Names the zone's pore shape, or the reason why it has none. */
export function describePoreShape({ poreShape, hiddenReason, noShapeReason }: ZoneResult): string {
  if (hiddenReason) return t(`report.hiddenReasons.${hiddenReason}`);
  if (poreShape) return t(`report.poreShapes.${poreShape}`);
  return t(`report.noShapeReasons.${noShapeReason ?? 'inconclusive'}`);
}
