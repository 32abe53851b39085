import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="subheading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A serif heading above a group of cards. */
export function Section({ children, ...titleProps }: PropsWithChildren<SectionTitleProps>) {
  return (
    <View className="mt-2 gap-3">
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

/** An overline above a form control. */
export function FieldGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="gap-2">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}
