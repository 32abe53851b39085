import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/api/generated/api';
import { saveChanges } from '@/state/device';
import { selectToast } from '@/state/toast';
import { launchTestApp } from '@test-support/app';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';

import { selectSelectedSlot, selectShelfExport, shelfActions } from './shelfSlice';
import { ITEM_DEFAULTS, type ShelfItem } from './types';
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

test('a shelf stored by version 1.1.0 opens whole', async () => {
  const item = {
    id: 'old',
    productReportId: 'report-1',
    name: 'Retinol serum',
    photoPath: 'old.jpg',
    openedAt: '2026-10-01',
    paoMonths: 6,
    remindLeadDays: 7,
    activeIngredients: ['Retinol'],
  };
  const value = {
    items: [item],
    order: { am: [], pm: ['old'], unsorted: [] },
    selectedSlot: 'pm',
    defaultLeadDays: 30,
    storedPhotoPaths: ['old.jpg'],
    reminderStatus: 'synced',
    reminderRecords: {},
  };
  const record = JSON.stringify({ version: 1, value });
  await AsyncStorage.setItem('stipple/users/user-2/slices/shelf', record);

  const { store } = await launchTestApp({ userId: 'user-2' });

  expect(store.getState().shelf).toEqual({
    ...value,
    items: [{ ...ITEM_DEFAULTS, ...item, productType: 'serum' }],
  });
});

test('a deleted report leaves no link', async () => {
  app.saveItem('serum', { productReportId: 'report-1' });

  await app.store.dispatch(api.endpoints.deleteProductReport.initiate({ reportId: 'report-1' }));

  expect(getShelf().items[0]).toMatchObject({ id: 'serum', productReportId: null });
});
