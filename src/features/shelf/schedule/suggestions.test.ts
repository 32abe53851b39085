import { addDays } from 'date-fns/addDays';

import { findClashes } from '@/features/ingredients/clashes';
import { buildShelfItem } from '@test-support/shelfItems';

import { findTimingTips } from '../tips/timingTips';
import { ROUTINE_SLOTS, WEEKDAYS, type Routines, type ShelfItem } from '../types';
import { planAlternateDays, suggestSchedule } from './suggestions';
import { isScheduledOn } from './weekdays';

const TODAY = new Date('2027-01-09T00:00');
const NO_ROUTINES: Routines = { am: [], pm: [] };

const buildProduct = (active: string, overrides: Partial<ShelfItem> = {}) =>
  buildShelfItem(active, { activeIngredients: [active], ...overrides });

test('a new retinol gets two nights a week after a gradual start', () => {
  expect(suggestSchedule(buildProduct('Retinol'), NO_ROUTINES, TODAY)).toEqual({
    weekdays: ['tue', 'sat'],
    intro: { weekdays: ['sat'], endsAt: '2027-01-23' },
  });
});

test('a product that has been open for weeks needs no gradual start', () => {
  const item = buildProduct('Retinol', { openedAt: '2026-11-01' });

  expect(suggestSchedule(item, NO_ROUTINES, TODAY)?.intro).toBeNull();
});

test.each([
  ['sunscreen', 'Retinyl Palmitate'],
  ['cleanser', 'Salicylic Acid'],
  ['moisturizer', 'Lactic Acid'],
  ['serum', 'Niacinamide'],
] as const)('a %s with %s stays daily', (productType, active) => {
  expect(suggestSchedule(buildProduct(active, { productType }), NO_ROUTINES, TODAY)).toBeNull();
});

test('a suggestion avoids the days of another irritant', () => {
  const acid = buildProduct('Lactic Acid', { schedule: { weekdays: ['mon', 'thu'], intro: null } });

  const schedule = suggestSchedule(buildProduct('Salicylic Acid'), { am: [acid], pm: [] }, TODAY);

  expect(schedule?.weekdays).toEqual(['tue', 'fri']);
});

test.each(['sunscreen', 'cleanser'] as const)(
  'alternate days never take a %s off a day',
  (productType) => {
    const basic = buildProduct('Ascorbic Acid', { productType });
    const gel = buildProduct('Benzoyl Peroxide');

    expect(planAlternateDays(gel, [basic], { am: [gel, basic], pm: [] }, TODAY)).toBeNull();
  },
);

describe('over seeded shelves', () => {
  const ACTIVES = [
    'Retinol',
    'Glycolic Acid',
    'Salicylic Acid',
    'Benzoyl Peroxide',
    'Vitamin C',
    'Niacinamide',
  ];

  /** Uses the Park–Miller generator. */
  function buildRandomRoutines(seed: number): Routines {
    let state = seed * 7919;
    const drawInteger = (limit: number) => (state = (state * 48271) % 2147483647) % limit;
    const items = Array.from({ length: 2 + drawInteger(4) }, (_, index) => {
      const weekdays = WEEKDAYS.filter(() => drawInteger(3) === 0);
      return buildShelfItem(`item-${index}`, {
        activeIngredients: ACTIVES.filter(() => drawInteger(4) === 0),
        schedule: weekdays.length > 0 && drawInteger(3) === 0 ? { weekdays, intro: null } : null,
      });
    });
    return {
      am: items.filter(() => drawInteger(3) === 0),
      pm: items.filter(() => drawInteger(4) > 0),
    };
  }

  /** The pairs that clash in one slot on one day of the next four weeks, as "slot id id". */
  function listClashKeys(routines: Routines): string[] {
    const dates = Array.from({ length: 28 }, (_, offset) => addDays(TODAY, offset));
    const meet = (first: ShelfItem, second: ShelfItem) =>
      first.id !== second.id &&
      findClashes(first.activeIngredients, second.activeIngredients).length > 0 &&
      dates.some(
        (date) => isScheduledOn(first.schedule, date) && isScheduledOn(second.schedule, date),
      );
    return ROUTINE_SLOTS.flatMap((slot) =>
      routines[slot].flatMap((first) =>
        routines[slot]
          .filter((second) => meet(first, second))
          .map(({ id }) => `${slot} ${first.id} ${id}`),
      ),
    );
  }

  const cases = Array.from({ length: 400 }, (_, index) => buildRandomRoutines(index + 1)).flatMap(
    (routines) =>
      ROUTINE_SLOTS.flatMap((slot) => findTimingTips(routines, slot)).map((tip) => ({
        routines,
        tip,
      })),
  );
  const alternatedCases = cases.flatMap(({ routines, tip }) => {
    const changedItems = planAlternateDays(tip.item, tip.clashingItems, routines, TODAY);
    if (!changedItems) return [];
    const applyChange = (item: ShelfItem) => changedItems.find(({ id }) => id === item.id) ?? item;
    return {
      routines,
      tip,
      week: { am: routines.am.map(applyChange), pm: routines.pm.map(applyChange) },
    };
  });

  test('alternate days separate every pair of the tip', () => {
    const remainingKeys = alternatedCases.flatMap(({ tip, week }) =>
      tip.clashingItems
        .map(({ id }) => `${tip.slot} ${tip.item.id} ${id}`)
        .filter((key) => listClashKeys(week).includes(key)),
    );

    expect(alternatedCases.length).toBeGreaterThan(100);
    expect(remainingKeys).toEqual([]);
  });

  test('alternate days add no clash', () => {
    for (const { routines, week } of alternatedCases) {
      expect(listClashKeys(routines)).toEqual(expect.arrayContaining(listClashKeys(week)));
    }
  });

  test('an offered move adds no clash', () => {
    const movableCases = cases.filter(({ tip }) => tip.canMove);

    expect(movableCases.length).toBeGreaterThan(100);
    for (const { routines, tip } of movableCases) {
      const removeItem = (items: readonly ShelfItem[]) => items.filter((item) => item !== tip.item);
      const moved = { am: removeItem(routines.am), pm: removeItem(routines.pm) };
      moved[tip.clash.first.betterSlot].push(tip.item);

      expect(listClashKeys(routines)).toEqual(expect.arrayContaining(listClashKeys(moved)));
    }
  });
});
