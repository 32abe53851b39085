import { screen } from 'expo-router/testing-library';

import { Button } from '@/components/ui';
import { flushUpdates, pressControl } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import { selectItemsBySlot, selectShelfItemCount } from './shelfSlice';
import { useAddToShelf, type ShelfPrefill } from './useAddToShelf';

const PREFILL: ShelfPrefill = {
  name: 'Glow & Go 7% Toner',
  productReportId: 'report-1',
  ingredientNames: ['Aqua', 'GLYCOLIC ACID', 'Citric Acid'],
  slots: 'pm',
};

function PrefillButton() {
  const addToShelf = useAddToShelf();
  return <Button label="Prefill" onPress={() => addToShelf(PREFILL)} />;
}

const isUpgradeSheetOpen = ({ store }: ShelfApp) =>
  store.getState().upgrade.exhaustedAllowance !== null;

test('a prefilled item keeps the name, report, slot and active ingredients', async () => {
  const app = await launchShelfApp({ tier: 'free' });
  await renderShelf(app, '/', PrefillButton);
  await pressControl('Prefill');
  await pressControl('Add product');

  expect(selectItemsBySlot(app.store.getState()).pm).toMatchObject([
    { name: PREFILL.name, productReportId: 'report-1', activeIngredients: ['Glycolic Acid'] },
  ]);
});

test('a report that is already on the shelf opens its item', async () => {
  const app = await launchShelfApp();
  app.saveItem('Toner', { productReportId: 'report-1' });
  await renderShelf(app, '/', PrefillButton);
  await pressControl('Prefill');

  expect(screen.getByRole('heading', { name: 'Toner' })).toBeOnTheScreen();
});

describe('on Free with one item', () => {
  let app: ShelfApp;

  beforeEach(async () => {
    app = await launchShelfApp({ tier: 'free' });
    app.saveItem('Cream');
  });

  test('adding a second item opens the upgrade sheet and not the form', async () => {
    await renderShelf(app);
    await pressControl('Add a product');

    expect(isUpgradeSheetOpen(app)).toBe(true);
    expect(screen.queryByLabelText('Product name')).toBeNull();
  });

  test('the limit holds after an offline restart', async () => {
    await renderShelf(app);
    await flushUpdates(screen.unmount);
    app = await launchShelfApp();
    app.requestSpy.mockReturnValue('unreachable');

    await renderShelf(app);
    await pressControl('Add a product');

    expect(isUpgradeSheetOpen(app)).toBe(true);
  });

  test('a link to the form does not bypass the limit', async () => {
    await renderShelf(app, '/shelf-item/new?name=Toner');
    await pressControl('Add product');

    expect(isUpgradeSheetOpen(app)).toBe(true);
    expect(selectShelfItemCount(app.store.getState())).toBe(1);
  });

  test('an extra item from before a downgrade stays viewable', async () => {
    app.saveItem('Toner');
    await renderShelf(app);
    await pressControl('Toner');

    expect(screen.getByRole('heading', { name: 'Toner' })).toBeOnTheScreen();
  });
});
