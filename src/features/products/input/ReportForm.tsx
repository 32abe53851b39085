import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { OfflineBanner } from '@/components/connected';
import { Button, DiscardGuard, ErrorBanner, Screen, StackHeader, Text } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/state/device';

interface FormState {
  /** `validationError`, once the user has tried to submit. */
  fieldError: string | undefined;
  submitForm: () => void;
}

interface ReportFormProps {
  title: string;
  heading: string;
  message: string;
  submitLabel: string;
  hasUnsavedInput: boolean;
  validationError: string | undefined;
  /** Resolves to undefined if the user cancels. */
  onSubmit: () => Promise<ProductReport | undefined>;
  onSubmitted: (report: ProductReport) => void;
  children: (state: FormState) => ReactNode;
}

/** A screen with a form that creates or changes a report. */
export function ReportForm({ validationError, onSubmit, children, ...props }: ReportFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [wasAttempted, setWasAttempted] = useState(false);
  const [report, setReport] = useState<ProductReport>();
  const handleSubmitted = useEffectEvent(props.onSubmitted);
  const submission = useAsyncAction(async () => {
    setWasAttempted(true);
    if (!validationError) setReport(await onSubmit());
  });

  // An effect, so that the discard guard is off before `onSubmitted` navigates.
  useEffect(() => {
    if (report) handleSubmitted(report);
  }, [report]);

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={props.submitLabel}
        isDisabled={!isOnline}
        isLoading={submission.isPending || report !== undefined}
        onPress={submission.runAction}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={props.title} />} footer={footer}>
      <OfflineBanner message={t('products.form.offline')} />
      <View className="mb-1 gap-1">
        <Text role="heading" variant="heading">
          {props.heading}
        </Text>
        <Text color="textSecondary">{props.message}</Text>
      </View>
      {children({
        fieldError: wasAttempted ? validationError : undefined,
        submitForm: submission.runAction,
      })}
      <DiscardGuard hasUnsavedInput={props.hasUnsavedInput && report === undefined} />
    </Screen>
  );
}
