import { t } from 'i18next';

import type { Zone } from '@/api/generated/api';
import { ZONES } from '@/constants/skin';

import { formatList } from './format';

/** In the order in which they are named. A group precedes the zones that it replaces. */
const AREAS = [
  { name: 'face', zones: ZONES },
  { name: 'tZone', zones: ['forehead', 'nose'] },
  { name: 'forehead', zones: ['forehead'] },
  { name: 'nose', zones: ['nose'] },
  { name: 'cheeks', zones: ['left_cheek', 'right_cheek'] },
  { name: 'left_cheek', zones: ['left_cheek'] },
  { name: 'right_cheek', zones: ['right_cheek'] },
  { name: 'chin', zones: ['chin'] },
] as const;

/** Joins the names of the areas that `zones` cover: "T-zone and chin". */
export function describeAreas(zones: readonly Zone[]): string {
  const remainingZones = new Set(zones);
  const names: string[] = [];
  for (const area of AREAS) {
    if (!area.zones.every((zone) => remainingZones.has(zone))) continue;
    area.zones.forEach((zone) => remainingZones.delete(zone));
    names.push(t(`skin.areas.${area.name}`));
  }
  return formatList(names);
}
