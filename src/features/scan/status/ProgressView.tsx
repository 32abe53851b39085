import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Icon, ProgressBar, Spinner, Text } from '@/components/ui';

import { FaceSweep } from './FaceSweep';
import { StatusLayout } from './StatusLayout';
import type { CapturePhase } from './useCapturePhase';

const STEPS = ['taken', 'uploading', 'analysing', 'ready'] as const;

type Step = (typeof STEPS)[number];
type StepState = 'done' | 'active' | 'next';

function getStepState(step: Step, currentStep: Step): StepState {
  if (step === currentStep) return step === 'ready' ? 'done' : 'active';
  return STEPS.indexOf(step) < STEPS.indexOf(currentStep) ? 'done' : 'next';
}

function StepIcon({ state }: { state: StepState }) {
  if (state === 'active') return <Spinner />;
  if (state === 'done') return <Icon name="checkmark-circle" size={22} color="success" />;
  return <Icon name="ellipse-outline" size={22} color="textMuted" />;
}

function StepRow({ step, state }: { step: Step; state: StepState }) {
  const { t } = useTranslation();
  const label = t(`scan.analysing.steps.${step}`);
  return (
    <View
      accessible
      aria-label={t(`scan.analysing.stepStates.${state}`, { step: label })}
      className="flex-row items-center gap-3"
    >
      <View className="h-6 w-6 items-center justify-center">
        <StepIcon state={state} />
      </View>
      <Text
        variant={state === 'active' ? 'bodyStrong' : 'body'}
        color={state === 'next' ? 'textMuted' : 'textPrimary'}
        className="flex-1"
      >
        {label}
      </Text>
    </View>
  );
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pl-9">
      <View className="flex-1">
        <ProgressBar fraction={fraction} accessibilityLabel={t('scan.analysing.steps.uploading')} />
      </View>
      <Text variant="footnoteStrong" color="textMuted" className="min-w-9 text-right">
        {t('scan.analysing.percent', { percent: Math.round(fraction * 100) })}
      </Text>
    </View>
  );
}

export function ProgressView({ phase }: { phase: Extract<CapturePhase, { status: Step }> }) {
  const { t } = useTranslation();
  return (
    <StatusLayout
      renderIllustration={(height) => <FaceSweep height={height} />}
      title={t('scan.analysing.title')}
      message={t('scan.analysing.leave')}
    >
      {phase.status === 'analysing' && phase.hasPollFailed && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common.unreachable')}
          message={t('scan.analysing.unreachable')}
        />
      )}
      <Card className="gap-3">
        {STEPS.map((step) => (
          <View key={step} className="gap-1">
            <StepRow step={step} state={getStepState(step, phase.status)} />
            {step === 'uploading' && phase.status === step && (
              <UploadProgress fraction={phase.fraction} />
            )}
          </View>
        ))}
      </Card>
    </StatusLayout>
  );
}
