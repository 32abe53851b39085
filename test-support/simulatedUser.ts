/** A user who follows the voice, run against the real sampling loop. Requires fake timers. */
import type { FaceObservation } from '@/features/scan/positioning/observation';
import { startSamplingLoop } from '@/features/scan/positioning/samplingLoop';
import { isTimeCritical } from '@/features/scan/positioning/stateMachine';
import { VoicePrompter } from '@/features/scan/voice/VoicePrompter';

import { CENTERED_FACE } from './capture';

/** For each axis: the range of starts, the range of speeds per second, and the detector's noise. */
const AXES = {
  offsetXMm: { start: [-60, 60], speed: [20, 50], noise: 2 },
  offsetYMm: { start: [-60, 60], speed: [20, 50], noise: 2 },
  offsetZMm: { start: [-100, 180], speed: [35, 80], noise: 5 },
  yawDegrees: { start: [-18, 18], speed: [8, 20], noise: 1.5 },
  pitchDegrees: { start: [-22, 22], speed: [8, 20], noise: 1.5 },
  rollDegrees: { start: [-11, 11], speed: [8, 16], noise: 1 },
} as const;

type Axis = keyof typeof AXES;

const RESPONSES: Record<string, [axis: Axis, direction: number | 'towardZero']> = {
  moveLeft: ['offsetXMm', -1],
  moveRight: ['offsetXMm', 1],
  moveUp: ['offsetYMm', -1],
  moveDown: ['offsetYMm', 1],
  moveCloser: ['offsetZMm', -1],
  moveBack: ['offsetZMm', 1],
  turnRight: ['yawDegrees', -1],
  turnLeft: ['yawDegrees', 1],
  chinDown: ['pitchDegrees', -1],
  chinUp: ['pitchDegrees', 1],
  levelHead: ['rollDegrees', 'towardZero'],
};

const MAX_DURATION_MS = 40_000;

export interface Simulation {
  /**
   * `continuous` moves blindly until the next prompt. `stepwise` watches the oval, and makes one
   * movement of 60 to 130% of the error for each prompt.
   */
  style: 'continuous' | 'stepwise';
  reactionTimeMs: number;
  sampleIntervalMs: number;
  latencyMs: number;
}

/** The Park-Miller generator. Returns a function that draws uniformly from a range. */
function createRandom(seed: number) {
  let state = ((seed + 1) * 2_654_435_761) % 2_147_483_647;
  return ([min, max]: readonly [number, number]) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + ((max - min) * state) / 2_147_483_647;
  };
}

/** `reversalCount` is the most changes of direction that one axis was told to make. */
export async function simulateScan(seed: number, simulation: Simulation) {
  const { style, reactionTimeMs, sampleIntervalMs, latencyMs } = simulation;
  const drawNumber = createRandom(seed);
  const mapAxes = (getValue: (axis: Axis) => number) =>
    Object.fromEntries(Object.keys(AXES).map((axis) => [axis, getValue(axis as Axis)])) as Record<
      Axis,
      number
    >;
  const pose = mapAxes((axis) => drawNumber(AXES[axis].start));
  const speeds = mapAxes((axis) => drawNumber(AXES[axis].speed));
  const directions = mapAxes(() => 0);
  const reversalCounts = mapAxes(() => 0);
  const startedAtMs = performance.now();
  let motion: { axis: Axis; velocity: number; sinceMs: number; untilMs: number } | null = null;
  let sampleCount = 0;
  let durationMs = Infinity;

  function updatePose() {
    if (!motion) return;
    const timeMs = Math.min(performance.now(), motion.untilMs);
    pose[motion.axis] += (motion.velocity * (timeMs - motion.sinceMs)) / 1000;
    motion.sinceMs = timeMs;
  }

  function followPrompt(prompt: string) {
    updatePose();
    motion = null;
    if (!RESPONSES[prompt]) return;
    const [axis, response] = RESPONSES[prompt];
    const direction = response === 'towardZero' ? -Math.sign(pose[axis]) : response;
    if (direction === -directions[axis]) reversalCounts[axis]++;
    directions[axis] = direction;
    const step = style === 'stepwise' ? Math.abs(pose[axis]) * drawNumber([0.6, 1.3]) : Infinity;
    const sinceMs = performance.now();
    const untilMs = sinceMs + (1000 * step) / speeds[axis];
    motion = { axis, velocity: direction * speeds[axis], sinceMs, untilMs };
  }

  const waitForDuration = (delayMs: number) =>
    new Promise((resolve) => setTimeout(resolve, delayMs));

  async function getSample() {
    await waitForDuration(startedAtMs + sampleCount++ * sampleIntervalMs - performance.now());
    updatePose();
    const capturedAtMs = performance.now();
    const noisyPose = mapAxes((axis) => pose[axis] + AXES[axis].noise * drawNumber([-1, 1]));
    const face: FaceObservation = { ...CENTERED_FACE, ...noisyPose };
    await waitForDuration(latencyMs);
    return { capturedAtMs, face, isUnlit: false };
  }

  const prompter = new VoicePrompter({
    speak: (prompt) => setTimeout(followPrompt, reactionTimeMs, prompt),
    stop: () => undefined,
  });
  let currentPrompt: string | undefined;
  const stopLoop = startSamplingLoop({
    getSample,
    isLightIgnored: false,
    onChange(state) {
      if (state?.shouldCapture) durationMs = Math.min(durationMs, performance.now() - startedAtMs);
      const prompt = state?.instruction ?? 'manual';
      if (prompt !== currentPrompt) prompter.startPrompt(prompt, isTimeCritical(prompt));
      currentPrompt = prompt;
    },
  });
  while (durationMs === Infinity && performance.now() - startedAtMs < MAX_DURATION_MS) {
    await jest.advanceTimersByTimeAsync(1000);
  }
  stopLoop();
  jest.clearAllTimers();
  return { durationMs, reversalCount: Math.max(...Object.values(reversalCounts)) };
}
