import { router } from 'expo-router';

/** The screen orders the scans by time. */
export function openScanComparison(firstScanId: string, secondScanId: string): void {
  router.navigate({
    pathname: '/compare-scans',
    params: { first: firstScanId, second: secondScanId },
  });
}
