import { ActivityIndicator } from 'react-native';

import { useColors } from '@/state/theme';

/** Screen readers skip it unless it has an `accessibilityLabel`. */
export function Spinner({ accessibilityLabel }: { accessibilityLabel?: string }) {
  return (
    <ActivityIndicator
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      color={useColors().primary}
    />
  );
}
