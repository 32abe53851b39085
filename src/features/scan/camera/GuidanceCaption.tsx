import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';

import { CHECKS, findRule, type Check } from '../positioning/rules';
import { canIgnoreLight, isTimeCritical, type PositioningState } from '../positioning/stateMachine';
import { useSpokenPrompt } from '../voice/useSpokenPrompt';

function CheckBadge({ check, isPassed }: { check: Check; isPassed: boolean }) {
  const { t } = useTranslation();
  const label = t(`scan.camera.checks.${check}`);
  const description = t(isPassed ? 'scan.camera.checkPassed' : 'scan.camera.checkPending', {
    check: label,
  });
  return (
    <View accessible role="img" aria-label={description}>
      <Badge
        label={label}
        color={isPassed ? 'success' : 'textSecondary'}
        icon={isPassed ? 'checkmark' : 'ellipse-outline'}
      />
    </View>
  );
}

function CheckBadges({ positioning }: { positioning: PositioningState | null }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {positioning ? (
        CHECKS.map((check) => (
          <CheckBadge
            key={check}
            check={check}
            isPassed={positioning.passedChecks.includes(check)}
          />
        ))
      ) : (
        <Badge label={t('scan.camera.guidanceUnavailable')} icon="information-circle-outline" />
      )}
    </View>
  );
}

interface GuidanceCaptionProps {
  /** Null while guidance is unavailable. */
  positioning: PositioningState | null;
  isCapturing: boolean;
  isSilent: boolean;
  hasChecks: boolean;
}

/** Shows and speaks the current instruction. */
export function GuidanceCaption({
  positioning,
  isCapturing,
  isSilent,
  hasChecks,
}: GuidanceCaptionProps) {
  const { t } = useTranslation();
  const instruction = positioning ? positioning.instruction : 'manual';
  // The user must keep still until the photo exists, which is a second or two after the hold.
  const prompt = isCapturing ? 'holdStill' : instruction;
  const speech = prompt && !isSilent ? t(`scan.prompts.${prompt}.speech`) : null;
  const isOfferSpoken =
    positioning && canIgnoreLight(positioning) && findRule(prompt)?.check === 'light';
  useSpokenPrompt(
    speech && isOfferSpoken ? t('scan.anyway.speech', { speech }) : speech,
    isTimeCritical(prompt),
  );

  return (
    <View className="gap-2">
      {/* One line, so that a new instruction never resizes the oval. */}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {t(`scan.prompts.${prompt ?? 'starting'}.caption`)}
      </Text>
      {hasChecks && <CheckBadges positioning={positioning} />}
    </View>
  );
}
