import { router } from 'expo-router';

import type { Zone } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';

export type ProgressParams = {
  zone?: Zone;
  metric?: Metric;
  /** The shelf item whose opened date the chart labels. */
  itemId?: string;
  /** The screen scrolls to this section once, and then clears the parameter. */
  section?: 'chart';
};

/** Opens Progress, from a screen above the tabs, with the chart of `zone` in view. */
export function openZoneTrend(zone: Zone, metric?: Metric, itemId?: string): void {
  const params: ProgressParams = { zone, metric, itemId, section: 'chart' };
  router.dismissTo({ pathname: '/progress', params });
}
