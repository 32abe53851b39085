import { useEffect, useMemo, useState } from 'react';

import type { ScreenReader, Speech } from '@/services/capture/types';
import { useServices } from '@/services/context';

import { useVoicePrompts } from './useVoicePrompts';
import { VoicePrompter } from './VoicePrompter';

/** An announcement cannot be stopped, but the next one interrupts it. */
function toSpeech(screenReader: ScreenReader): Speech {
  return { speak: screenReader.announce, stop: () => undefined };
}

/** Speaks `prompt` unless muted. A screen reader announces it instead, muted or not. */
export function useSpokenPrompt(prompt: string | null, isTimeCritical: boolean): void {
  const { speech, screenReader } = useServices();
  const { isEnabled: isVoiceEnabled } = useVoicePrompts();
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);
  const isAudible = isScreenReaderOn || isVoiceEnabled;
  const prompter = useMemo(
    () => new VoicePrompter(isScreenReaderOn ? toSpeech(screenReader) : speech),
    [isScreenReaderOn, screenReader, speech],
  );

  useEffect(() => screenReader.watchStatus(setIsScreenReaderOn), [screenReader]);

  useEffect(() => {
    if (prompt === null || !isAudible) return;
    prompter.startPrompt(prompt, isTimeCritical);
    return () => prompter.stopPrompt();
  }, [prompter, prompt, isTimeCritical, isAudible]);
}
