import { simulateScan, type Simulation } from '@test-support/simulatedUser';

jest.useFakeTimers();

const SEED_COUNT = 200;
/** The size change, the settling time and the exposure that follow the hold. */
const PHOTO_DURATION_MS = 1500;

describe.each(['continuous', 'stepwise'] as const)('a %s user at one sample a second', (style) => {
  const simulation: Simulation = {
    style,
    reactionTimeMs: 500,
    sampleIntervalMs: 1000,
    latencyMs: 700,
  };
  const results: Awaited<ReturnType<typeof simulateScan>>[] = [];

  beforeAll(async () => {
    for (let seed = 0; seed < SEED_COUNT; seed++)
      results.push(await simulateScan(seed, simulation));
  });

  it('is captured within 15 s in 90% of starts', () => {
    const timely = results.filter(({ durationMs }) => durationMs + PHOTO_DURATION_MS <= 15_000);

    expect(timely.length / SEED_COUNT).toBeGreaterThanOrEqual(0.9);
  });

  it('is never sent back and forth', () => {
    expect(results.filter(({ reversalCount }) => reversalCount > 1)).toEqual([]);
  });
});
