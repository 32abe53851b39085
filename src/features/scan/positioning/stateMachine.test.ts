import { CENTERED_FACE } from '@test-support/capture';

import type { FaceObservation } from './observation';
import {
  advancePositioning,
  canIgnoreLight,
  INITIAL_POSITIONING,
  type Instruction,
} from './stateMachine';

type FaceChanges = Partial<FaceObservation> | null;

/** Returns the state after each sample. Null stands for a sample with no face. */
function runSamples(samples: FaceChanges[], samplesPerSecond = 2, isLightIgnored = false) {
  let state = { ...INITIAL_POSITIONING, isLightIgnored };
  return samples.map((changes, index) => {
    const timestampMs = (index * 1000) / samplesPerSecond;
    const face = changes && { ...CENTERED_FACE, ...changes };
    state = advancePositioning(
      state,
      { capturedAtMs: timestampMs, face, isUnlit: false },
      timestampMs,
    );
    return { ...state, timestampMs };
  });
}

function listInstructions(samples: FaceChanges[], samplesPerSecond?: number) {
  return runSamples(samples, samplesPerSecond).map(({ instruction }) => instruction);
}

function findCaptureTimeMs(samples: FaceChanges[], samplesPerSecond?: number) {
  return runSamples(samples, samplesPerSecond).find((state) => state.shouldCapture)?.timestampMs;
}

const repeatSample = (count: number, changes: FaceChanges = {}) =>
  Array<FaceChanges>(count).fill(changes);

describe('instructions', () => {
  it.each<[Instruction, FaceChanges]>([
    ['noFace', null],
    ['multipleFaces', { hasOtherFaces: true }],
    ['tooDark', { lightLevel: 60 }],
    ['tooBright', { clippedFraction: 0.3 }],
    ['moveCloser', { offsetZMm: 90 }],
    ['moveBack', { offsetZMm: -60 }],
    ['moveLeft', { offsetXMm: 32 }],
    ['moveRight', { offsetXMm: -32 }],
    ['moveUp', { offsetYMm: 32 }],
    ['moveDown', { offsetYMm: -32 }],
    ['turnLeft', { yawDegrees: -15 }],
    ['turnRight', { yawDegrees: 15 }],
    ['chinUp', { pitchDegrees: -18 }],
    ['chinDown', { pitchDegrees: 18 }],
    ['levelHead', { rollDegrees: -12 }],
    ['levelHead', { rollDegrees: 12 }],
    ['unevenLight', { sideStops: 2.5 }],
    ['backlight', { glareStops: 3.5, lightLevel: 60 }],
    ['coloredLight', { warmthStops: 5 }],
    ['coloredLight', { warmthStops: -1 }],
    ['coloredLight', { tintStops: 1 }],
    ['coloredLight', { tintImbalanceStops: 0.7 }],
    ['wipeLens', { hazeFraction: 0.2 }],
    ['overheadLight', { overheadStops: 2.5 }],
    ['relaxFace', { smileProbability: 0.95 }],
    ['openEyes', { eyesOpenProbability: 0.05 }],
    ['holdStill', {}],
  ])('gives %s for %j', (expected, changes) => {
    expect(listInstructions([changes])).toEqual([expected]);
  });

  it('works through several faults in order of priority', () => {
    const faults: [Instruction, FaceChanges][] = [
      ['multipleFaces', { hasOtherFaces: true }],
      ['tooDark', { lightLevel: 60 }],
      ['moveCloser', { offsetZMm: 90 }],
      ['moveLeft', { offsetXMm: 32 }],
      ['moveUp', { offsetYMm: 32 }],
      ['turnRight', { yawDegrees: 15 }],
      ['chinDown', { pitchDegrees: 18 }],
      ['levelHead', { rollDegrees: 12 }],
      ['unevenLight', { sideStops: 2.5 }],
    ];
    const samples = faults.map((_, index) =>
      Object.assign({}, ...faults.slice(index).map(([, changes]) => changes)),
    );

    expect(listInstructions(samples)).toEqual(faults.map(([instruction]) => instruction));
  });

  it('keeps an instruction while the light jitters around its limit', () => {
    const samples = [0.21, 0.19, 0.205, 0.17, 0.1].map((clippedFraction) => ({ clippedFraction }));

    expect(listInstructions(samples)).toEqual([...Array(4).fill('tooBright'), 'holdStill']);
  });

  it('does not show one missed detection at a high sample rate', () => {
    const farFace = { offsetZMm: 90 };

    expect(listInstructions([farFace, null, farFace], 15)).toEqual(Array(3).fill('moveCloser'));
  });

  it('reports the checks that pass while another fails', () => {
    expect(runSamples([{ yawDegrees: 15 }])[0]?.passedChecks).toEqual(['position', 'light']);
  });
});

describe('hold', () => {
  it.each([2, 2.5, 4, 7.3, 15])(
    'ends at the first sample after 1 s at %d samples a second',
    (rate) => {
      const captureTimeMs = findCaptureTimeMs(repeatSample(20), rate);

      expect(captureTimeMs).toBeGreaterThanOrEqual(1000);
      expect(captureTimeMs).toBeLessThan(1000 + 1000 / rate);
    },
  );

  it.each<[string, FaceChanges]>([
    ['a lost face', null],
    ['a second face', { hasOtherFaces: true }],
    ['a shadow', { sideStops: 2.5 }],
    ['a movement inside the oval', { offsetXMm: 11 }],
    ['a nod', { pitchDegrees: 8 }],
  ])('restarts after %s', (_, interruption) => {
    const samples = [...repeatSample(9), interruption, ...repeatSample(20)];

    expect(findCaptureTimeMs(samples, 10)).toBe(2000);
  });

  it('does not end while the face drifts slowly', () => {
    const samples = Array.from({ length: 45 }, (_, index) => ({ offsetXMm: -15 + index * 0.65 }));

    expect(findCaptureTimeMs(samples, 15)).toBeUndefined();
  });

  it('tolerates detector jitter', () => {
    const samples = [1, -1, 1, -1].map((sign) => ({ offsetXMm: 2 * sign, yawDegrees: 2 * sign }));

    expect(findCaptureTimeMs(samples)).toBe(1000);
  });
});

describe('stale samples', () => {
  const advanceState = (
    state: typeof INITIAL_POSITIONING,
    offsetXMm: number,
    capturedAtMs: number,
  ) => {
    const sample = { capturedAtMs, face: { ...CENTERED_FACE, offsetXMm }, isUnlit: false };
    return advancePositioning(state, sample, capturedAtMs + 700);
  };

  it('does not repeat an instruction from a sample taken before the user could follow it', () => {
    const state = advanceState(INITIAL_POSITIONING, 30, 0);

    expect(advanceState(state, 30, 1000).instruction).toBe('holdStill');
  });

  it('repeats it once a later sample shows that the user has not moved', () => {
    const state = advanceState(advanceState(INITIAL_POSITIONING, 30, 0), 30, 1000);

    expect(advanceState(state, 30, 3000).instruction).toBe('moveLeft');
  });
});

describe('expression', () => {
  it.each([{ smileProbability: 1 }, { eyesOpenProbability: 0 }])(
    '%j stops delaying the photo after 3 s',
    (changes) => {
      expect(findCaptureTimeMs(repeatSample(20, changes))).toBe(3000);
    },
  );

  it('gives a smile and closed eyes one timeout together', () => {
    const samples = [
      ...repeatSample(4, { smileProbability: 1 }),
      ...repeatSample(20, { eyesOpenProbability: 0 }),
    ];

    expect(findCaptureTimeMs(samples)).toBe(3000);
  });

  it('starts the timeout only once the face is in position', () => {
    const samples = [
      ...repeatSample(10, { smileProbability: 1, offsetZMm: 90 }),
      { smileProbability: 1 },
    ];

    expect(listInstructions(samples).at(-1)).toBe('relaxFace');
  });
});

describe('light', () => {
  const DARK = { lightLevel: 60 };

  it('can be ignored after 10 s of any prompts about it', () => {
    const samples = [...repeatSample(10, DARK), ...repeatSample(20, { sideStops: 2.5 })];

    expect(runSamples(samples).find(canIgnoreLight)?.timestampMs).toBe(10_000);
  });

  it('withdraws the offer when the light is good', () => {
    expect(canIgnoreLight(runSamples([...repeatSample(30, DARK), {}]).at(-1)!)).toBe(false);
  });

  it('still guides the position while it is ignored', () => {
    expect(runSamples([{ ...DARK, offsetZMm: 90 }], 2, true)[0]?.instruction).toBe('moveCloser');
  });

  it('is asked for when a frame is too dark to show a face', () => {
    const sample = { capturedAtMs: 0, face: null, isUnlit: true };

    expect(advancePositioning(INITIAL_POSITIONING, sample, 0).instruction).toBe('tooDark');
  });
});
