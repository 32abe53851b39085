import { saveChanges } from '@/state/device';
import { selectToast } from '@/state/toast';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';

import { selectSelectedSlot, selectShelfExport, shelfActions } from './shelfSlice';
import type { ShelfItem } from './types';
import { deleteItem, markItemOpened, moveItem } from './undoableActions';

let app: ShelfApp;
let cleanser: ShelfItem;

const getShelf = () => selectShelfExport(app.store.getState());

beforeEach(async () => {
  app = await launchShelfApp();
  app.saveItem('serum', {}, 'am');
  cleanser = app.saveItem('cleanser', {}, 'both');
  app.saveItem('cream', {}, 'pm');
});

test('each routine has its own order', () => {
  app.store.dispatch(shelfActions.itemReordered({ slot: 'pm', fromIndex: 0, toIndex: 1 }));

  expect(getShelf().order).toMatchObject({ am: ['serum', 'cleanser'], pm: ['cream', 'cleanser'] });
});

test('an edited item keeps its index', () => {
  app.saveItem('cleanser', { name: 'Gel cleanser' }, 'both');

  expect(getShelf().order.pm).toEqual(['cleanser', 'cream']);
});

test('an item that moves to Unsorted leaves both routines', () => {
  app.store.dispatch(moveItem(cleanser, 'unsorted'));

  expect(getShelf().order).toEqual({ am: ['serum'], pm: ['cream'], unsorted: ['cleanser'] });
});

test('saving an item selects a slot that holds it', () => {
  app.saveItem('mask', {}, 'unsorted');

  expect(selectSelectedSlot(app.store.getState())).toBe('unsorted');
});

test.each([
  ['a deletion', deleteItem],
  ['a move', (item: ShelfItem) => moveItem(item, 'unsorted')],
  ['marking it as opened', markItemOpened],
])('Undo restores an item and its indexes after %s', (_, createAction) => {
  const expectedOrder = getShelf().order;
  app.store.dispatch(createAction(cleanser));

  app.store.dispatch(selectToast(app.store.getState())!.undoAction!);

  expect(getShelf().order).toEqual(expectedOrder);
  expect(getShelf().items).toContainEqual(cleanser);
});

test('the shelf survives a restart', async () => {
  const expectedShelf = getShelf();
  await app.store.dispatch(saveChanges());

  app = await launchShelfApp();

  expect(getShelf()).toEqual(expectedShelf);
});
