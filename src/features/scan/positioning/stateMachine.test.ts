import { EYE_DISTANCE_MM } from './geometry';
import type { FaceObservation } from './observation';
import { MIN_EYE_DISTANCE } from './rules';
import { advancePositioning, INITIAL_POSITIONING, type Instruction } from './stateMachine';

type FaceChanges = Partial<FaceObservation> | null;

const CENTERED_FACE: FaceObservation = {
  offsetX: 0,
  offsetY: 0,
  eyeDistance: 0.3,
  yawDegrees: 0,
  pitchDegrees: 0,
  rollDegrees: 0,
  lightLevel: 160,
  clippedFraction: 0,
  imbalanceStops: 0,
  hasOtherFaces: false,
};

/** Returns the state after each sample. Null stands for a sample with no face. */
function runSamples(samples: FaceChanges[], samplesPerSecond = 2) {
  let state = INITIAL_POSITIONING;
  return samples.map((changes, index) => {
    const timestampMs = (index * 1000) / samplesPerSecond;
    state = advancePositioning(state, {
      timestampMs,
      face: changes && { ...CENTERED_FACE, ...changes },
    });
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
    ['moveCloser', { eyeDistance: 0.2 }],
    ['moveBack', { eyeDistance: 0.42 }],
    ['moveLeft', { offsetX: 0.15 }],
    ['moveRight', { offsetX: -0.15 }],
    ['moveUp', { offsetY: 0.15 }],
    ['moveDown', { offsetY: -0.15 }],
    ['turnLeft', { yawDegrees: -15 }],
    ['turnRight', { yawDegrees: 15 }],
    ['chinUp', { pitchDegrees: -18 }],
    ['chinDown', { pitchDegrees: 18 }],
    ['levelHead', { rollDegrees: -12 }],
    ['levelHead', { rollDegrees: 12 }],
    ['unevenLight', { imbalanceStops: 1.5 }],
    ['holdStill', {}],
  ])('gives %s for %j', (expected, changes) => {
    expect(listInstructions([changes])).toEqual([expected]);
  });

  it('works through several faults in order of priority', () => {
    const faults: [Instruction, FaceChanges][] = [
      ['multipleFaces', { hasOtherFaces: true }],
      ['tooDark', { lightLevel: 60 }],
      ['moveCloser', { eyeDistance: 0.2 }],
      ['moveLeft', { offsetX: 0.15 }],
      ['moveUp', { offsetY: 0.15 }],
      ['turnRight', { yawDegrees: 15 }],
      ['chinDown', { pitchDegrees: 18 }],
      ['levelHead', { rollDegrees: 12 }],
      ['unevenLight', { imbalanceStops: 1.5 }],
    ];
    const samples = faults.map((_, index) =>
      Object.assign({}, ...faults.slice(index).map(([, changes]) => changes)),
    );

    expect(listInstructions(samples)).toEqual(faults.map(([instruction]) => instruction));
  });

  it('keeps an instruction while the face jitters around its limit', () => {
    const samples = [0.085, 0.075, 0.082, 0.07, 0.05].map((offsetX) => ({ offsetX }));

    expect(listInstructions(samples)).toEqual([...Array(4).fill('moveLeft'), 'holdStill']);
  });

  it('does not show one missed detection at a high sample rate', () => {
    const farFace = { eyeDistance: 0.2 };

    expect(listInstructions([farFace, null, farFace], 15)).toEqual(Array(3).fill('moveCloser'));
  });

  it('reports the checks that pass while another fails', () => {
    expect(runSamples([{ yawDegrees: 15 }])[0]?.passedChecks).toEqual(['position', 'light']);
  });

  it('asks for at least 8 px/mm from a 5 MP camera', () => {
    expect((MIN_EYE_DISTANCE * 1944) / EYE_DISTANCE_MM).toBeGreaterThanOrEqual(8);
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
    ['a shadow', { imbalanceStops: 1.5 }],
    ['a movement inside the oval', { offsetX: 0.05 }],
    ['a nod', { pitchDegrees: 8 }],
  ])('restarts after %s', (_, interruption) => {
    const samples = [...repeatSample(9), interruption, ...repeatSample(20)];

    expect(findCaptureTimeMs(samples, 10)).toBe(2000);
  });

  it('does not end while the face drifts slowly', () => {
    const samples = Array.from({ length: 45 }, (_, index) => ({ offsetX: -0.07 + index * 0.003 }));

    expect(findCaptureTimeMs(samples, 15)).toBeUndefined();
  });

  it('tolerates detector jitter', () => {
    const samples = [1, -1, 1, -1].map((sign) => ({ offsetX: 0.01 * sign, yawDegrees: 2 * sign }));

    expect(findCaptureTimeMs(samples)).toBe(1000);
  });
});
