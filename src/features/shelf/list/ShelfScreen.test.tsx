import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import type { Placement } from '../types';

const CLASH_WARNING = 'May clash with another product';

let app: ShelfApp;

function saveClashingItems(placement: Placement) {
  app.saveItem('Night serum', { activeIngredients: ['Retinol'] }, placement);
  app.saveItem('Toner', { activeIngredients: ['Glycolic Acid'] }, placement);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T15:00') });
  app = await launchShelfApp();
});

test('a card shows the opened date, the expiry and the time left', async () => {
  app.saveItem('Serum', { openedAt: '2026-07-21', paoMonths: 6 });
  await renderShelf(app);

  expect(screen.getByTestId('shelf-card')).toHaveTextContent(
    /Serum.*Use within 12 days.*Opened 21 Jul 2026.*Expires 21 Jan 2027/,
  );
});

test('an item in both routines counts in each, and once in the total', async () => {
  app.saveItem('Cleanser', {}, 'both');
  await renderShelf(app);

  expect(screen.getByLabelText('My Shelf')).toHaveTextContent('Morning1Evening1Unsorted0');
  expect(screen.getByText('1 product')).toBeOnTheScreen();
});

test('retinol and glycolic acid in Evening get warning icons and a tip', async () => {
  saveClashingItems('pm');
  await renderShelf(app);

  expect(screen.getAllByLabelText(CLASH_WARNING)).toHaveLength(2);
  expect(screen.getByText('Toner may clash with Night serum')).toBeOnTheScreen();
});

test('an opened tip says that it is general', async () => {
  saveClashingItems('pm');
  await renderShelf(app);
  await pressControl(/Timing tip/);

  expect(screen.getByText(/This is a general tip/)).toBeOnTheScreen();
});

test('moving one of two clashing products to Morning clears the warning', async () => {
  saveClashingItems('pm');
  await renderShelf(app);
  await pressControl(/Timing tip/);
  await pressControl('Move Toner to Morning');

  expect(screen.queryByLabelText(CLASH_WARNING)).toBeNull();
  expect(screen.queryByText('Timing tip')).toBeNull();
});

test('unsorted products never clash', async () => {
  saveClashingItems('unsorted');
  await renderShelf(app);

  expect(screen.getAllByTestId('shelf-card')).toHaveLength(2);
  expect(screen.queryByLabelText(CLASH_WARNING)).toBeNull();
});

test('a screen reader action reorders a card', async () => {
  app.saveItem('Cleanser');
  app.saveItem('Cream');
  await renderShelf(app);

  const nativeEvent = { actionName: 'moveUp' };
  fireEvent(screen.getByText('Cream'), 'accessibilityAction', { nativeEvent });

  expect(screen.getAllByTestId('shelf-card')[0]).toHaveTextContent(/Cream/);
});

test('a deletion can be undone', async () => {
  app.saveItem('Cream');
  await renderShelf(app);
  await pressControl('Options for Cream');
  await pressControl('Remove from shelf');
  expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('Cream')).toBeOnTheScreen();
});

test('a banner reports an expired item of another slot', async () => {
  app.saveItem('Mask', { openedAt: '2025-01-01', paoMonths: 6 }, 'unsorted');
  app.saveItem('Cream', {}, 'pm');
  await renderShelf(app);

  expect(screen.getByText('1 product has expired')).toBeOnTheScreen();
});
