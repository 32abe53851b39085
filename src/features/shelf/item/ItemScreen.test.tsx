import { screen } from 'expo-router/testing-library';

import { flushUpdates, pressControl } from '@test-support/interactions';
import { launchShelfApp, type ShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

let app: ShelfApp;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T23:59:50') });
  app = await launchShelfApp();
});

test('the next-expiry card opens its item', async () => {
  app.saveItem('Serum', { openedAt: '2026-07-21', paoMonths: 6 });
  await renderShelf(app, '/');
  await pressControl(/Use within 12 days/);

  expect(screen.getByRole('heading', { name: 'Serum' })).toBeOnTheScreen();
});

test('the next-expiry card ignores a paused item', async () => {
  app.saveItem('Serum', { openedAt: '2026-07-21', paoMonths: 6, pausedAt: '2027-01-02' });
  await renderShelf(app, '/');

  expect(screen.queryByText('Serum')).toBeNull();
});

test('a missing photo file is replaced by a drawing and a note', async () => {
  app.saveItem('Serum', { photoPath: 'user-1/missing.jpg' });
  await renderShelf(app, '/shelf-item/Serum');

  expect(screen.getByTestId('photo-placeholder', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText(/This photo is no longer on your phone/)).toBeOnTheScreen();
});

test('marking an item as opened starts its period today', async () => {
  app.saveItem('Serum', { paoMonths: 6 });
  await renderShelf(app, '/shelf-item/Serum');
  await pressControl('I opened it today');

  expect(screen.getByText('9 Jul 2027')).toBeOnTheScreen();
});

test('the time left updates at midnight', async () => {
  app.saveItem('Serum', { openedAt: '2026-07-10', paoMonths: 6 });
  await renderShelf(app, '/shelf-item/Serum');
  expect(screen.getByText('Use by tomorrow')).toBeOnTheScreen();

  await flushUpdates(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Expires today')).toBeOnTheScreen();
});

test('an unknown id says that the item is not on the shelf', async () => {
  await renderShelf(app, '/shelf-item/unknown');

  expect(screen.getByText("This isn't on your shelf")).toBeOnTheScreen();
});
