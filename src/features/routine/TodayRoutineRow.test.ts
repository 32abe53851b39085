import { screen } from 'expo-router/testing-library';

import { launchShelfApp } from '@test-support/shelfApp';
import { renderShelf } from '@test-support/shelfRouter';

import { TodayRoutineRow } from './TodayRoutineRow';

test.each([
  ['08:00', /Morning routineThis morning · 1 step/],
  ['20:00', /Retinol nightTonight · 2 steps/],
])("at %s, Home's line shows %s", async (time, expectedText) => {
  jest.useFakeTimers({ now: new Date(`2027-01-09T${time}`) });
  const app = await launchShelfApp();
  app.saveItem('Cleanser', {}, 'both');
  app.saveItem('Serum', { activeIngredients: ['Retinol'] }, 'pm');

  await renderShelf(app, '/', TodayRoutineRow);

  expect(screen.getByRole('button')).toHaveTextContent(expectedText);
});
