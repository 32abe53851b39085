import { usePathname, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenModalCount } from './useModalQueue';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent for the double-tap interval after it mounts, so that a second tap does not
 * press a control that the first one revealed. A new `key` starts the interval again.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Guards a screen that a navigation or a closed sheet revealed. A tab switch needs no guard. */
export function NavigationTapGuard() {
  const pathname = usePathname();
  const isTab = useSegments().some((segment) => segment === '(tabs)');
  const openModalCount = useOpenModalCount();
  return <DoubleTapGuard key={`${isTab ? 'tabs' : pathname}:${openModalCount}`} />;
}
