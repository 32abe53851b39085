import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { CarePlan, Scan, ZoneResult } from '@/api/generated/api';
import { buildProgress, buildScanDays, repeatScore } from '@test-support/progress';
import { flushEffects, layOutPhotos, renderReportApp } from '@test-support/reportApp';
import { buildCareStep, buildReadyScan, FINDINGS, HIDDEN_ZONE } from '@test-support/reports';
import { storeVersion1Response } from '@test-support/responseStore';
import type { MockResponse } from '@test-support/server';

const SCAN = buildReadyScan();
const CAUTION = "Retinoids aren't advised if you're pregnant.";

async function renderReport(scan: Scan, responses: Record<string, MockResponse> = {}) {
  const app = await renderReportApp({ scans: [scan], responses, initialUrl: `/report/${scan.id}` });
  const [foreheadCard] = await screen.findAllByTestId('zone-card');
  return { ...app, foreheadCard: within(foreheadCard!) };
}

function addCarePlan(scan: Scan, carePlan: Partial<CarePlan>): Scan {
  return { ...scan, carePlan: { ...scan.carePlan, ...carePlan } };
}

async function openForehead() {
  fireEvent.press(screen.getAllByTestId('zone-card')[0]!);
  await flushEffects();
}

describe('zone cards', () => {
  test('show all six scores', async () => {
    const { foreheadCard } = await renderReport(SCAN);

    const scores = foreheadCard.getAllByText(/^\d+$/).map(({ props }) => props.children);

    expect(scores).toEqual(['31', '42', '23', '14', '5', '6']);
  });

  test('name the band of a score', async () => {
    const { foreheadCard } = await renderReport(buildReadyScan({ forehead: { redness: 60 } }));

    expect(foreheadCard.getByText('Marked')).toBeOnTheScreen();
  });

  test("give a hidden zone's reason and no score", async () => {
    const { foreheadCard } = await renderReport(buildReadyScan({ forehead: HIDDEN_ZONE }));

    expect(foreheadCard.getByText('Hidden by hair')).toBeOnTheScreen();
    expect(foreheadCard.queryByText(/\d/)).toBeNull();
  });

  test.each([
    ['fine_pores', /^Good news/],
    ['low_resolution', /^This photo has too little detail/],
  ] as const)('explain the missing pore shape of %s', async (noShapeReason, expectedText) => {
    const forehead = { poreShape: null, poreType: null, noShapeReason };
    const { foreheadCard } = await renderReport(buildReadyScan({ forehead }));

    expect(foreheadCard.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the care plan', () => {
  test('gives the band, the treatment and its days', async () => {
    await renderReport(addCarePlan(SCAN, { steps: [buildCareStep()] }));

    expect(screen.getByText('Marked · salicylic acid, Mon and Thu')).toBeOnTheScreen();
  });

  test('has three priorities at most', async () => {
    const concerns = ['oil', 'redness', 'breakouts', 'blackheads'] as const;
    const steps = concerns.map((concern) => buildCareStep({ concern }));
    await renderReport(addCarePlan(SCAN, { steps }));

    expect(screen.getAllByTestId('priority')).toHaveLength(3);
  });

  test.each([
    ['a priority', [buildCareStep({ caution: CAUTION })]],
    ['zone cards alone', []],
  ])('shows a caution once if it belongs to %s', async (_, steps) => {
    const scan = buildReadyScan({ nose: { caution: CAUTION }, chin: { caution: CAUTION } });
    await renderReport(addCarePlan(scan, { steps }));

    expect(screen.getAllByText(CAUTION)).toHaveLength(1);
  });

  test('says what it left out, and why', async () => {
    const exclusions: CarePlan['exclusions'] = [
      { shortName: 'a retinoid', reason: 'sensitive_skin' },
      { shortName: 'vitamin C', reason: 'sensitive_skin' },
    ];
    await renderReport(addCarePlan(SCAN, { exclusions }));

    const expectedText = 'A retinoid and vitamin C, because your skin is sensitive.';
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  async function renderPhoto() {
    const { addPhoto } = await renderReport(SCAN);
    await addPhoto(SCAN);
    await layOutPhotos();
  }

  test.each([
    ['Breakouts', '1 found'],
    ['Oil', '1 patch'],
    ['Blackheads', 'None found'],
  ])('shows the findings of %s alone', async (metricName, expectedSummary) => {
    await renderPhoto();

    fireEvent.press(screen.getByRole('radio', { name: metricName }));

    expect(
      screen.getByLabelText(`Your photo. ${metricName}: ${expectedSummary}`),
    ).toBeOnTheScreen();
  });

  test('zooms with a pinch', async () => {
    await renderPhoto();
    const getViewportWidth = () => screen.getByTestId('photo-overlay').props.vbWidth as number;
    const initialWidth = getViewportWidth();

    act(() =>
      fireGestureHandler(getByGestureTestId('photo-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(getViewportWidth()).toBeCloseTo(initialWidth / 2);
  });

  test('loads on a retry after its findings failed to', async () => {
    const routeKey = `GET /scans/${SCAN.id}/findings`;
    const { addPhoto, responses } = await renderReport(SCAN, { [routeKey]: { status: 500 } });
    await addPhoto(SCAN);
    responses[routeKey] = { data: FINDINGS };

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByTestId('photo-viewer')).toBeOnTheScreen();
  });

  test('is explained if it is gone', async () => {
    await renderReport(SCAN);

    fireEvent.press(screen.getByRole('radio', { name: 'Photo' }));

    expect(screen.getByText("This photo isn't on this phone")).toBeOnTheScreen();
  });
});

test('a scan with limited detail says so', async () => {
  await renderReport({ ...SCAN, hasLimitedDetail: true });

  expect(screen.getByText('Limited detail')).toBeOnTheScreen();
});

test("a metric chip changes the map's scores", async () => {
  await renderReport(SCAN);

  fireEvent.press(screen.getByRole('radio', { name: 'Redness' }));

  expect(screen.getByRole('button', { name: 'Nose, Redness: 23' })).toBeOnTheScreen();
});

test.each([
  [true, 'Clear reading'],
  [false, 'Likely reading'],
])('Zone detail labels isShapeClear %s as "%s"', async (isShapeClear, expectedLabel) => {
  await renderReport(buildReadyScan({ forehead: { isShapeClear, shapeConfidence: 0.99 } }));

  await openForehead();

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each<[Partial<ZoneResult>, string[]]>([
  [{ poresPerCm2: 4.2 }, ['4 visible per cm², spread evenly.']],
  [{ poresPerCm2: 0.3 }, []],
  [{ poresPerCm2: 4.2, poreShape: null, noShapeReason: 'motion_blur' }, []],
])(
  'Zone detail gives a pore count only if pores could be counted: %j',
  async (forehead, expectedTexts) => {
    await renderReport(buildReadyScan({ forehead }));

    await openForehead();

    expect(screen.queryAllByText(/per cm²/).map(({ props }) => props.children)).toEqual(
      expectedTexts,
    );
  },
);

test('Zone detail shows the change that Progress finds', async () => {
  const scores = [...repeatScore(61, 6), ...repeatScore(31, 6)];
  const scanDays = buildScanDays(scores, { zones: ['forehead'] });
  const latestScan = { ...SCAN, id: scanDays.at(-1)!.scanId };
  await renderReport(latestScan, { 'GET /progress': { data: buildProgress(scanDays) } });

  await openForehead();

  expect(screen.getByText('Down 30')).toBeOnTheScreen();
});

test.each([
  ['2.0', 1],
  ['2.1', 0],
])(
  'a report of analyzer 2.1 after a scan day of %s has %d scoring notices',
  async (analyzerVersion, expectedCount) => {
    const scanDays = buildScanDays([40, 40]).map((day) => ({ ...day, analyzerVersion }));

    await renderReport(
      { ...SCAN, analyzerVersion: '2.1' },
      { 'GET /progress': { data: buildProgress(scanDays) } },
    );

    expect(screen.queryAllByText('Updated scoring')).toHaveLength(expectedCount);
  },
);

test('a report that version 1.1.0 stored opens offline', async () => {
  const zones = SCAN.zones.map((result) => ({ ...result, grid: [{ x: 0, y: 0, poreSize: 30 }] }));
  await storeVersion1Response(`/scans/${SCAN.id}`, { ...SCAN, zones, carePlan: undefined });

  const { foreheadCard } = await renderReport(SCAN, { [`GET /scans/${SCAN.id}`]: 'unreachable' });

  expect(foreheadCard.getByText('Simple care is enough.')).toBeOnTheScreen();
});
