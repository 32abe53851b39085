import { renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { ProductReport } from '@/api/generated/api';
import { copyPlan, routineSlice } from '@/features/routine/routineSlice';
import { shelfActions } from '@/features/shelf/shelfSlice';
import type { ShelfItem } from '@/features/shelf/types';
import { launchTestApp } from '@test-support/app';
import { buildConflict, buildMatch } from '@test-support/comparison';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { buildPlan } from '@test-support/planner';
import { buildProductReport } from '@test-support/products';
import { buildShelfItem } from '@test-support/shelfItems';

import { BuyingDecision } from './BuyingDecision';
import { ComparePickerScreen } from './ComparePickerScreen';
import { CompareScreen } from './CompareScreen';

const ROSE_CREAM = buildProductReport({
  id: '2',
  productName: 'Rose Cream',
  verdict: 'conflicts',
  ingredients: ['Aqua', 'Lactic Acid', 'Parfum'],
  conflicts: [buildConflict('Parfum', 'avoid_list')],
});

async function openReport(
  fields: Partial<ProductReport> = {},
  itemFields: Partial<ShelfItem> = {},
) {
  const report = buildProductReport({ productName: 'Water Gel', ...fields });
  const reports = [report, ROSE_CREAM];
  const app = await launchTestApp({
    handleRequest({ url }) {
      if (url === '/product-reports') return { data: { items: reports, nextOffset: null } };
      const data = reports.find(({ id }) => url === `/product-reports/${id}`);
      return data ? { data } : 'unreachable';
    },
  });
  const item = buildShelfItem('Night serum', { activeIngredients: ['Retinol'], ...itemFields });
  app.store.dispatch(shelfActions.itemSaved({ item, placement: 'pm' }));
  const routes = {
    index: () => <BuyingDecision report={report} />,
    'compare/[id]/index': ComparePickerScreen,
    'compare/[id]/[otherId]': CompareScreen,
  };
  renderRouter(routes, { wrapper: app.wrapper });
  await flushUpdates();
  return app;
}

async function compareWithRoseCream() {
  await pressControl(/Compare with another product/);
  await pressControl(/Rose Cream/);
}

describe('With your shelf', () => {
  it('names a clash', async () => {
    await openReport({ ingredients: ['Glycolic Acid'] });

    expect(screen.getByText(/^Its retinol and the glycolic acid/)).toBeOnTheScreen();
  });

  it('names another member of a doubled family', async () => {
    await openReport({ ingredients: ['Retinal'] });

    expect(screen.getByText(/^Its retinol already does the job of the retinal/)).toBeOnTheScreen();
  });

  it('does not call a product a double of an expired item', async () => {
    await openReport({ ingredients: ['Retinol'] }, { openedAt: '2020-01-01', paoMonths: 6 });

    expect(screen.getByText('No clash, nothing doubled')).toBeOnTheScreen();
  });

  it('names a clash with a step of the followed plan', async () => {
    const { store } = await openReport(
      { ingredients: ['Glycolic Acid'] },
      { activeIngredients: [] },
    );
    const plan = copyPlan(buildPlan(), '2027-01-01');

    await flushUpdates(() => store.dispatch(routineSlice.actions.followedPlanChanged(plan)));

    expect(screen.getByRole('button', { name: /Retinol serum/ })).toBeOnTheScreen();
  });

  it('does not call a product a double of a plan step that is still to buy', async () => {
    const { store } = await openReport({ ingredients: ['Retinol'] }, { activeIngredients: [] });
    const plan = copyPlan(buildPlan(), '2027-01-01');

    await flushUpdates(() => store.dispatch(routineSlice.actions.followedPlanChanged(plan)));

    expect(screen.getByRole('button', { name: /Retinol serum/ })).toHaveTextContent(
      /Also in your plan/,
    );
  });

  it.each([
    ['Pore Serum', 'No clash, nothing doubled'],
    ['Gel Cleanser', 'Doubles up with'],
  ])('%s beside a cleanser with the same acid gives %j', async (productName, expectedText) => {
    const ingredients = ['Salicylic Acid'];

    await openReport(
      { productName, ingredients },
      { productType: 'cleanser', activeIngredients: ingredients },
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([{ productReportId: '1' }, { pausedAt: '2027-01-01' }])(
    'ignores an item with %j',
    async (itemFields) => {
      await openReport({ ingredients: ['Retinol'] }, itemFields);

      expect(screen.getByText('Nothing to check it against yet')).toBeOnTheScreen();
    },
  );

  it('does not clear a list that was only partly read', async () => {
    await openReport({ verdict: 'incomplete', incompleteCauses: ['cut_off'] });

    expect(screen.getByText('No clash in the part we read')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  it('does not offer the report itself', async () => {
    await openReport();

    await pressControl(/Compare with another product/);

    expect(screen.queryByText('Water Gel')).toBeNull();
  });

  it('says that the better product clashes with the shelf', async () => {
    await openReport({ ingredients: ['Glycolic Acid'] });

    await compareWithRoseCream();

    expect(screen.getByText(/It does clash with a product that you use/)).toBeOnTheScreen();
  });

  it('names the product in each cell when large text stacks the columns', async () => {
    const window = { width: 390, height: 844, scale: 3, fontScale: 1.4 };
    jest.spyOn(Dimensions, 'get').mockReturnValue(window);
    await openReport();

    await compareWithRoseCream();

    expect(screen.getByLabelText('Rose Cream. Conflict: Parfum')).toHaveTextContent(/^Rose Cream/);
  });

  it('concludes in one sentence', async () => {
    await openReport({ matches: [buildMatch('Niacinamide', ['forehead', 'nose'])] });

    await compareWithRoseCream();

    expect(screen.getByText('Water Gel fits you better')).toBeOnTheScreen();
    expect(
      screen.getByText('It has nothing that you avoid, and it helps your T-\u2060zone.'),
    ).toBeOnTheScreen();
  });

  it('sets each product against the shelf', async () => {
    await openReport();

    await compareWithRoseCream();

    expect(screen.getByLabelText('Water Gel. Good: No clash')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Rose Cream. Conflict: Lactic Acid, with your retinol'),
    ).toBeOnTheScreen();
  });

  it('neither picks nor clears an incomplete report', async () => {
    await openReport({ verdict: 'incomplete' });

    await compareWithRoseCream();

    expect(screen.getByText("We can't pick one yet")).toBeOnTheScreen();
    expect(screen.queryByText('Nothing')).toBeNull();
  });

  it('does not pick a report whose other conflict hides that it is incomplete', async () => {
    const conflicts = [buildConflict('Coconut Oil', 'skin_profile')];
    await openReport({ verdict: 'conflicts', conflicts, incompleteCauses: ['unread_text'] });

    await compareWithRoseCream();

    expect(screen.getByText("We can't pick one yet")).toBeOnTheScreen();
  });

  it('only reads from the server, so it uses no allowance', async () => {
    const { requestSpy } = await openReport();

    await compareWithRoseCream();

    expect(new Set(requestSpy.mock.calls.map(([{ method }]) => method))).toEqual(new Set(['get']));
  });
});
