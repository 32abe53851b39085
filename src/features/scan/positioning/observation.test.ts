import { createFace, createFrame } from '@test-support/capture';

import { observeFace } from './observation';

const GRAY_FRAME = createFrame();

describe('position', () => {
  it('is zero for a face in the middle of the oval', () => {
    expect(observeFace(GRAY_FRAME, [createFace()])).toMatchObject({
      offsetX: 0,
      offsetY: expect.closeTo(0),
      eyeDistance: 0.3,
    });
  });

  it("mirrors the frame's right to the preview's left", () => {
    expect(observeFace(GRAY_FRAME, [createFace({ x: 216 })])?.offsetX).toBeCloseTo(-0.1);
  });

  it('does not depend on the order of the eyes', () => {
    const face = createFace({ y: 260 });
    const swappedFace = { ...face, eyes: [face.eyes[1], face.eyes[0]] } satisfies typeof face;

    expect(observeFace(GRAY_FRAME, [swappedFace])).toEqual(observeFace(GRAY_FRAME, [face]));
  });

  it('is measured in the visible part of a wider frame', () => {
    const observation = observeFace({ ...GRAY_FRAME, width: 640 }, [createFace({ x: 320 })]);

    expect(observation).toMatchObject({ offsetX: 0, eyeDistance: 0.3 });
  });
});

describe('other faces', () => {
  it('ignores a distant bystander', () => {
    const faces = [createFace({ x: 30, eyeDistance: 30 }), createFace()];

    expect(observeFace(GRAY_FRAME, faces)).toMatchObject({ offsetX: 0, hasOtherFaces: false });
  });

  it('reports a face of similar size', () => {
    const faces = [createFace({ x: 50, eyeDistance: 70 }), createFace()];

    expect(observeFace(GRAY_FRAME, faces)?.hasOtherFaces).toBe(true);
  });
});

describe('lighting', () => {
  const observeLighting = (getLevel: (x: number, y: number) => number) =>
    observeFace(createFrame(getLevel), [createFace()]);

  it('reads the light on dark skin from the whites of the eyes', () => {
    const isEyeWhite = (x: number, y: number) =>
      Math.abs(y - 206) < 6 && Math.abs(Math.abs(x - 180) - 70) < 6;

    expect(observeLighting((x, y) => (isEyeWhite(x, y) ? 180 : 50))?.lightLevel).toBeGreaterThan(
      160,
    );
  });

  it('ignores a bright background', () => {
    const lighting = observeLighting((x) => (Math.abs(x - 180) < 120 ? 40 : 255));

    expect(lighting).toMatchObject({ lightLevel: expect.closeTo(40, -1), clippedFraction: 0 });
  });

  it('finds saturated skin', () => {
    expect(observeLighting(() => 255)?.clippedFraction).toBe(1);
  });

  it('measures one stop between cheeks at sRGB levels 188 and 137', () => {
    expect(observeLighting((x) => (x < 180 ? 188 : 137))?.imbalanceStops).toBeCloseTo(1, 1);
  });
});
