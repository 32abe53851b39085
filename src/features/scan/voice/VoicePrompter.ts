import type { Speech } from '@/services/capture/types';

const MIN_REPEAT_INTERVAL_MS = 3000;
const REMINDER_INTERVAL_MS = 5000;
/** Slower than a system voice, so that a reminder does not cut off the prompt that it repeats. */
const SPEECH_MS_PER_CHARACTER = 110;

/** Speaks the current prompt and no other, and repeats it while it applies. */
export class VoicePrompter {
  private readonly spokenAtMsByPrompt = new Map<string, number>();
  private lastPrompt: string | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly speech: Speech) {}

  /**
   * Replaces the current prompt. One that was just spoken waits until it may be repeated, unless
   * it is time-critical and the user has heard another since.
   */
  startPrompt(prompt: string, isTimeCritical = false): void {
    this.stopPrompt();
    const spokenAtMs = this.spokenAtMsByPrompt.get(prompt) ?? -Infinity;
    const delayMs = spokenAtMs + MIN_REPEAT_INTERVAL_MS - performance.now();
    this.schedulePrompt(prompt, isTimeCritical && prompt !== this.lastPrompt ? 0 : delayMs);
  }

  stopPrompt(): void {
    clearTimeout(this.timer);
    this.speech.stop();
  }

  private schedulePrompt(prompt: string, delayMs: number): void {
    this.timer = setTimeout(
      () => {
        this.spokenAtMsByPrompt.set(prompt, performance.now());
        this.lastPrompt = prompt;
        this.speech.speak(prompt);
        const durationMs = prompt.length * SPEECH_MS_PER_CHARACTER;
        this.schedulePrompt(prompt, Math.max(REMINDER_INTERVAL_MS, durationMs));
      },
      Math.max(delayMs, 0),
    );
  }
}
