import type { DetectedFace, Frame } from '@/services/capture/types';
import { createFace, createFrame, createLitFrame } from '@test-support/capture';

import { observeFrame } from './observation';

const PLAIN_FRAME = createFrame();
/** `createFace` is at the target of this framing. */
const FRAMING = { distanceMm: 300, viewWidthMm: (360 * 63) / 74 };

const observeFace = (frame: Frame, faces: DetectedFace[]) =>
  observeFrame(frame, faces, FRAMING).face;

describe('position', () => {
  it('is zero for a face in the middle of the oval', () => {
    expect(observeFace(PLAIN_FRAME, [createFace()])).toMatchObject({
      offsetXMm: 0,
      offsetYMm: expect.closeTo(0, 1),
      offsetZMm: expect.closeTo(0),
    });
  });

  it("mirrors the frame's right to the preview's left", () => {
    expect(observeFace(PLAIN_FRAME, [createFace({ x: 217 })])?.offsetXMm).toBeCloseTo(-31.5);
  });

  it('puts a face of half the size at twice the distance', () => {
    expect(observeFace(PLAIN_FRAME, [createFace({ eyeDistance: 37 })])?.offsetZMm).toBeCloseTo(300);
  });

  it('does not depend on the order of the eyes', () => {
    const face = createFace({ y: 260 });
    const swappedFace = { ...face, eyes: [face.eyes[1], face.eyes[0]] } satisfies typeof face;

    expect(observeFace(PLAIN_FRAME, [swappedFace])).toEqual(observeFace(PLAIN_FRAME, [face]));
  });

  it('is measured in the visible part of a wider frame', () => {
    const observation = observeFace({ ...PLAIN_FRAME, width: 640 }, [createFace({ x: 320 })]);

    expect(observation).toMatchObject({ offsetXMm: 0, offsetZMm: expect.closeTo(0) });
  });
});

describe('other faces', () => {
  it('ignores a distant bystander', () => {
    const faces = [createFace({ x: 30, eyeDistance: 20 }), createFace()];

    expect(observeFace(PLAIN_FRAME, faces)).toMatchObject({ offsetXMm: 0, hasOtherFaces: false });
  });

  it('reports a face of similar size', () => {
    const faces = [createFace({ x: 50, eyeDistance: 70 }), createFace()];

    expect(observeFace(PLAIN_FRAME, faces)?.hasOtherFaces).toBe(true);
  });
});

describe('lighting', () => {
  const observeLighting = (getLevel: (x: number, y: number) => number) =>
    observeFace(createFrame(getLevel), [createFace()]);

  it('reads the light on dark skin from the whites of the eyes', () => {
    const isEyeWhite = (x: number, y: number) =>
      Math.abs(y - 216) < 5 && Math.abs(Math.abs(x - 180) - 47) < 5;

    expect(observeLighting((x, y) => (isEyeWhite(x, y) ? 180 : 50))?.lightLevel).toBeGreaterThan(
      160,
    );
  });

  it('ignores a bright background', () => {
    const lighting = observeLighting((x) => (Math.abs(x - 180) < 85 ? 40 : 255));

    expect(lighting).toMatchObject({ lightLevel: expect.closeTo(40, -1), clippedFraction: 0 });
  });

  it('finds saturated skin', () => {
    expect(observeLighting(() => 400)?.clippedFraction).toBe(1);
  });

  it('measures one stop between cheeks at sRGB levels 188 and 137', () => {
    expect(observeLighting((x) => (x < 180 ? 188 : 137))?.sideStops).toBeCloseTo(-1, 1);
  });

  it('measures a background that is one stop brighter than the face', () => {
    expect(
      observeLighting((x) => (Math.abs(x - 180) < 85 ? 137 : 188))?.backlightStops,
    ).toBeCloseTo(1, 1);
  });

  it.each([
    ['a pale wall', 225, false],
    ['a window', 400, true],
  ])('tells whether %s behind dark skin glares', (_, level, expected) => {
    const lighting = observeLighting((x) => (Math.abs(x - 180) < 85 ? 100 : level));

    expect(lighting!.glareStops > 0).toBe(expected);
  });

  it('finds haze where the pupils are not dark', () => {
    expect(observeFace(createLitFrame(), [createFace()])?.hazeFraction).toBeLessThan(0.01);
    expect(observeLighting((_, y) => (y === 215 ? 85 : 160))?.hazeFraction).toBeCloseTo(0.25, 1);
  });

  it('does not take closed eyes for haze', () => {
    const face = { ...createFace(), eyesOpenProbability: 0.1 };

    expect(observeFace(PLAIN_FRAME, [face])?.hazeFraction).toBe(0);
  });

  it('measures a nose that is one stop brighter than the cheeks', () => {
    expect(observeLighting((x) => (Math.abs(x - 180) < 15 ? 188 : 137))?.overheadStops).toBeCloseTo(
      1,
      1,
    );
  });

  it.each([
    [10, true],
    [120, false],
  ])('tells whether a frame of level %d without a face is unlit', (level, expected) => {
    expect(
      observeFrame(
        createFrame(() => level),
        [],
        FRAMING,
      ).isUnlit,
    ).toBe(expected);
  });
});
