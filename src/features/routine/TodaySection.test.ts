import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import type { UserProfile } from '@/api/generated/api';
import { openShelfItem } from '@/features/shelf/navigation';
import { shelfActions } from '@/features/shelf/shelfSlice';
import type { ShelfItem } from '@/features/shelf/types';
import { mockRetinoidFilter } from '@test-support/avoidFilters';
import { buildEntitlement } from '@test-support/entitlements';
import { advanceTime, flushUpdates, pressControl } from '@test-support/interactions';
import { renderPlanner } from '@test-support/planner';
import { buildShelfItem } from '@test-support/shelfItems';

import { selectFollowedPlan } from './routineSlice';

const SATURDAY_EVENING = new Date('2027-01-09T20:00');

const cream = buildShelfItem('Cream', { productType: 'moisturizer' });
const toner = buildShelfItem('Toner', {
  productType: 'toner',
  activeIngredients: ['Salicylic Acid'],
});
const serum = buildShelfItem('Night serum', {
  activeIngredients: ['Retinol'],
  zones: ['left_cheek', 'right_cheek'],
});

beforeEach(() => jest.useFakeTimers({ now: SATURDAY_EVENING }));

async function renderWithShelf(items: ShelfItem[], url = '/routine', options = {}) {
  const app = await renderPlanner(url, options);
  await flushUpdates(() => {
    for (const item of items) app.store.dispatch(shelfActions.itemSaved({ item, placement: 'pm' }));
  });
  return app;
}

async function moveClockTo(localTime: string) {
  jest.setSystemTime(new Date(localTime));
  await advanceTime(60_000);
}

const mockProfile = (profile: Partial<UserProfile>) => ({
  'GET /profile': { data: { avoidIngredients: [], ...profile } },
  ...mockRetinoidFilter('Retinoids'),
});

const getCard = () => screen.getByTestId('routine-card');

test("an item's screen repeats the warning of its step", async () => {
  const responses = mockProfile({ avoidIngredients: ['Retinoids'] });

  await renderWithShelf([serum], `/shelf-item/${serum.id}`, { responses });

  expect(screen.getByText('Check first: you avoid Retinoids')).toBeOnTheScreen();
});

describe('with the shelf', () => {
  test('the steps are in order of application, each with its area', async () => {
    await renderWithShelf([cream, serum]);

    expect(getCard()).toHaveTextContent(
      /Tonight.*Retinol night.*Night serumCheeks.*CreamWhole face/,
    );
  });

  test('a tick counts toward the evening and sends no request', async () => {
    const { requestSpy } = await renderWithShelf([cream, serum]);
    requestSpy.mockClear();

    await pressControl(/Cream/, 'checkbox');

    expect(getCard()).toHaveTextContent(/1 of 2 done/);
    expect(requestSpy).not.toHaveBeenCalled();
  });

  test.each([
    ['2027-01-10T01:00', /Tonight · All done/],
    ['2027-01-10T20:00', /Tonight · 1 step/],
  ])('after a tick on the evening of 9 January, %s shows %s', async (localTime, expectedText) => {
    await renderWithShelf([cream]);
    await pressControl(/Cream/, 'checkbox');

    await moveClockTo(localTime);

    expect(getCard()).toHaveTextContent(expectedText);
  });

  test('a future day cannot be ticked', async () => {
    await renderWithShelf([cream]);

    await pressControl(/Sunday/, 'radio');

    expect(screen.getByRole('checkbox', { name: /Cream/ })).toBeDisabled();
  });

  test('an active stays daily until its suggested schedule is accepted', async () => {
    await renderWithShelf([serum]);
    expect(screen.getAllByRole('radio', { name: /Retinol night/ })).toHaveLength(7);

    await pressControl('Use these days');

    expect(screen.getAllByRole('radio', { name: /Retinol night/ })).toHaveLength(1);
  });

  test('a declined schedule is not suggested again', async () => {
    await renderWithShelf([serum]);

    await pressControl('Keep daily');

    expect(screen.queryByText(/some days off/)).toBeNull();
  });

  test('a timing tip puts a clashing pair on alternate nights', async () => {
    await renderWithShelf([serum, toner]);

    await pressControl('Use them on alternate nights');

    expect(getCard()).toHaveTextContent(/Toner rests tonight, so it doesn't meet Night serum\./);
    expect(screen.queryByText('Timing tip')).toBeNull();
  });

  test('a paused product is no step and has no clash', async () => {
    await renderWithShelf([serum, { ...toner, pausedAt: '2027-01-02' }]);

    expect(screen.queryByText(/Toner/)).toBeNull();
  });

  test('returning to the tab shows the current slot again', async () => {
    await renderWithShelf([cream]);
    await pressControl(/Monday/, 'radio');

    await flushUpdates(() => router.push('/planner'));
    await flushUpdates(() => router.back());

    expect(getCard()).toHaveTextContent(/Tonight/);
  });

  test('an acid cleanser makes no acid night', async () => {
    await renderWithShelf([{ ...toner, productType: 'cleanser' }]);

    expect(getCard()).toHaveTextContent(/Evening routine/);
  });

  test('no schedule is suggested for an avoided product', async () => {
    await renderWithShelf([serum], '/routine', {
      responses: mockProfile({ avoidIngredients: ['Retinoids'] }),
    });

    expect(screen.queryByText(/some days off/)).toBeNull();
  });

  test('a step warns about an avoided ingredient family', async () => {
    const responses = mockProfile({ avoidIngredients: ['Retinoids'] });

    await renderWithShelf([serum], '/routine', { responses });

    expect(await screen.findByText('Check first: you avoid Retinoids')).toBeOnTheScreen();
  });
});

describe('with a followed plan', () => {
  async function followPlan(items: ShelfItem[] = [], profile: Partial<UserProfile> = {}) {
    const responses = {
      'GET /entitlement': { data: buildEntitlement('free') },
      ...mockProfile(profile),
    };
    const app = await renderWithShelf(items, '/plan/1', { responses });
    await pressControl('Follow this plan');
    return app;
  }

  test('a Free user without a shelf gets its steps and their cautions', async () => {
    await followPlan();

    expect(getCard()).toHaveTextContent(/Retinol serum.*Starting slowly until 23 Jan.*pregnant/);
  });

  test('the gradual start ends after two weeks', async () => {
    await followPlan();
    expect(screen.getAllByRole('radio', { name: /Retinol night/ })).toHaveLength(1);

    await moveClockTo('2027-01-25T20:00');

    expect(screen.getAllByRole('radio', { name: /Retinol night/ })).toHaveLength(2);
  });

  test('a step has the name of the shelf product that covers it', async () => {
    await followPlan([serum]);

    expect(screen.getByTestId('routine-step')).toHaveTextContent(/Night serum/);
  });

  test('a linked product with another irritant does not replace its step', async () => {
    const planLinks = [{ planId: '1', productId: 'retinoid' }];

    await followPlan([{ ...toner, planLinks }]);

    expect(screen.getByTestId('routine-step')).toHaveTextContent(/Retinol serum/);
  });

  test('a plan that was deleted on another phone is no longer followed', async () => {
    await followPlan();
    screen.unmount();

    const { store } = await renderPlanner('/routine', {
      responses: { 'GET /plans/1': { status: 404, data: { code: 'not_found' } } },
    });

    expect(selectFollowedPlan(store.getState())).toBeNull();
  });

  test('a step is omitted while the product with its active is paused', async () => {
    await followPlan([{ ...serum, pausedAt: '2027-01-02' }]);

    await pressControl(/Evening/, 'radio');

    expect(screen.queryByTestId('routine-step')).toBeNull();
  });

  test.each([
    [{ avoidIngredients: ['Retinoids'] }, 'you avoid Retinoids'],
    [{ hasSensitiveSkin: true }, 'your skin is sensitive'],
  ])('the profile %j omits the retinol step because %s', async (profile, reason) => {
    await followPlan([], profile);

    expect(screen.queryByRole('radio', { name: /Retinol night/ })).toBeNull();
    expect(screen.getByText(`Retinol serum, because ${reason}.`)).toBeOnTheScreen();
  });

  test('a paused basic keeps its step for a different product', async () => {
    const planLinks = [{ planId: '1', productId: 'cleanser' }];
    await followPlan([buildShelfItem('Wash', { planLinks, pausedAt: '2027-01-02' })]);

    await pressControl(/Morning/, 'radio');

    expect(screen.getByTestId('routine-step')).toHaveTextContent(/A different cleanser/);
  });

  test('the shelf products that the plan does not use are counted', async () => {
    await followPlan([serum, toner]);

    expect(screen.getByText(/^It doesn't use 1 product on your shelf/)).toBeOnTheScreen();
  });

  test('the plan cannot be unsaved', async () => {
    await followPlan();

    await pressControl(/Following: /);

    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test.each([
    [serum.id, /the plan's days: Sat at first, then Tue and Sat/],
    [toner.id, /a plan that doesn't use this product/],
  ])('the screen of the shelf item %s says %s', async (itemId, expectedText) => {
    await followPlan([serum, toner]);

    await flushUpdates(() => openShelfItem(itemId));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the steps show after a restart without a server', async () => {
    await followPlan();
    screen.unmount();

    await renderPlanner('/routine', {
      responses: { 'GET /plans': 'unreachable', 'GET /plans/1': 'unreachable' },
    });

    expect(getCard()).toHaveTextContent(/Retinol serum/);
  });

  test('deleting the plan stops following it', async () => {
    const { store } = await followPlan();

    await pressControl(/^Delete Full routine/);
    await pressControl('Delete');

    expect(selectFollowedPlan(store.getState())).toBeNull();
  });
});
