import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { ScanDay } from '@/api/generated/api';
import { launchTestApp, TEST_USER_ID } from '@test-support/app';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildProgress, buildScanDays, getDay, repeatScore } from '@test-support/progress';
import { storeVersion1Response } from '@test-support/responseStore';
import type { RequestHandler } from '@test-support/server';
import { buildShelfItem } from '@test-support/shelfItems';

import { ProgressScreen } from './ProgressScreen';

const FIRST_DATE = subDays(Date.now(), 77);
const FALLING_CHEEK_DAYS = buildScanDays([...repeatScore(57, 6), ...repeatScore(42, 6)], {
  zones: ['left_cheek', 'right_cheek'],
  intervalDays: 7,
  firstDate: FIRST_DATE,
});

async function renderWithServer(handleRequest: RequestHandler) {
  const app = await launchTestApp({
    handleRequest: (request) =>
      request.url === '/progress' ? handleRequest(request) : 'unreachable',
  });
  renderRouter({ index: ProgressScreen }, { wrapper: app.wrapper });
  await screen.findByText('Your skin profile');
  const chart = screen.queryByTestId('trend-chart');
  if (chart) fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await flushUpdates();
  return app;
}

function renderProgress(scanDays: ScanDay[]) {
  return renderWithServer(() => ({ data: buildProgress(scanDays) }));
}

test('one scan day asks for another', async () => {
  await renderProgress(buildScanDays([40]));

  expect(screen.getByText('Scan again on another day to see a trend')).toBeOnTheScreen();
});

describe('the summary', () => {
  test('names a shift of both cheeks once', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    expect(screen.getByTestId('change-summary')).toHaveTextContent(
      /Pores show less on your cheeks57 → 42.*15Everything else is steady/,
    );
  });

  test('says how many more scan days it needs', async () => {
    await renderProgress(buildScanDays([20, 80]));

    expect(screen.getByTestId('change-summary')).toHaveTextContent(
      /Too early to tellScan on 4 more days/,
    );
  });

  test('explains why scans with limited detail decide nothing about pores', async () => {
    const scanDays = buildScanDays(repeatScore(40, 8));

    await renderProgress(scanDays.map((day) => ({ ...day, hasLimitedDetail: true })));

    expect(screen.getByTestId('change-summary')).toHaveTextContent(
      /Too early for pores and blackheads.*need close, sharp photos/,
    );
  });

  test('asks for no more scans of a zone that is always hidden', async () => {
    await renderProgress(buildScanDays(repeatScore(null, 8), { zones: ['chin'] }));

    expect(screen.getByTestId('change-summary')).not.toHaveTextContent(/Too early/);
  });
});

describe('the chart', () => {
  test('opens on the largest shift', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    expect(screen.getByRole('button', { name: 'Zone: Left cheek' })).toBeOnTheScreen();
    expect(screen.getByText(/^Down 15 since/)).toBeOnTheScreen();
  });

  test('follows the chosen metric', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    await pressControl('What to show: Pores');
    await pressControl(/Redness/, 'radio');

    expect(screen.getByTestId('selected-value')).toHaveTextContent('23');
  });

  test('describes a pressed point instead of the overall change', async () => {
    await renderProgress(buildScanDays([40, 41, 77, 39, 40, 42, 40]));

    await pressControl(/: 77$/, 'radio');

    expect(screen.getByTestId('selected-value')).toHaveTextContent('77');
    expect(screen.getByText('Above your normal range')).toBeOnTheScreen();
    expect(screen.queryByText(/^Steady since/)).toBeNull();
  });

  test('has no point for a day on which the zone was hidden', async () => {
    await renderProgress(buildScanDays([null, 40]));

    expect(screen.getAllByTestId('chart-point')).toHaveLength(1);
  });

  test('does not enlarge its score axis for large text', async () => {
    await renderProgress(buildScanDays([99, 90]));

    const axisLabel = screen.getByText('100', { includeHiddenElements: true });

    expect(axisLabel).toHaveProp('allowFontScaling', false);
  });
});

describe('a longer range', () => {
  const RECENT = { data: buildProgress(FALLING_CHEEK_DAYS.slice(-3), { hasEarlierDays: true }) };

  test('loads the earlier days', async () => {
    const all = { data: buildProgress(FALLING_CHEEK_DAYS) };
    await renderWithServer(({ params }) => (params.range === 'all' ? all : RECENT));

    await pressControl('All', 'radio');

    expect(screen.getAllByTestId('chart-point')).toHaveLength(12);
  });

  test('keeps the recent days and says so if it cannot load', async () => {
    await renderWithServer(({ params }) => (params.range ? 'unreachable' : RECENT));

    await pressControl('Year', 'radio');

    expect(screen.getAllByTestId('chart-point')).toHaveLength(3);
    expect(screen.getByText(/Your earlier scans didn't load/)).toBeOnTheScreen();
  });
});

describe('with an opened retinol on the shelf', () => {
  const OPENED_AT = getDay(17, FIRST_DATE);

  beforeEach(async () => {
    const item = buildShelfItem('Night serum', {
      openedAt: OPENED_AT,
      activeIngredients: ['Retinol'],
    });
    const newerItem = buildShelfItem('Spot gel', {
      openedAt: getDay(70, FIRST_DATE),
      activeIngredients: ['Benzoyl Peroxide'],
    });
    const record = JSON.stringify({ version: 1, value: { items: [newerItem, item] } });
    await AsyncStorage.setItem(`stipple/users/${TEST_USER_ID}/slices/shelf`, record);
  });

  test('the chart marks its opened date', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    expect(screen.getByText('Night serum started')).toBeOnTheScreen();
  });

  test('its row gives the week and the change', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    expect(screen.getByText('Week 9 · pores down 15 on your cheeks')).toBeOnTheScreen();
  });

  test('its row precedes that of a newer product without a change', async () => {
    await renderProgress(FALLING_CHEEK_DAYS);

    expect(screen.getAllByText(/^(Night serum|Spot gel)$/)[0]).toHaveTextContent('Night serum');
  });

  test('no request carries its name or date', async () => {
    const { requestSpy } = await renderProgress(FALLING_CHEEK_DAYS);

    expect(JSON.stringify(requestSpy.mock.calls)).not.toMatch(new RegExp(`serum|${OPENED_AT}`));
  });
});

test('the progress stored by version 1.1.0 opens offline', async () => {
  const { scanDays, rollingProfile } = buildProgress(buildScanDays([40, 50, 45]));
  await storeVersion1Response('/progress', {
    scanDays: scanDays.map(({ isFlashUsed, ...day }) => ({
      ...day,
      zones: day.zones.map(({ uncertainty, ...scores }) => scores),
    })),
    rollingProfile,
    rollingWindowDays: 7,
  });

  await renderWithServer(() => 'unreachable');

  expect(screen.getAllByTestId('chart-point')).toHaveLength(3);
  expect(screen.getByText('Last 3 scan days')).toBeOnTheScreen();
});
