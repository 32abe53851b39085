import { act, renderHook } from '@testing-library/react-native';

import { useBudgetInput } from './useBudgetInput';

function renderDollarInput(budgetMonthly = 35) {
  return renderHook(() => useBudgetInput({ budgetMonthly, currency: 'USD' })).result;
}

test('a selected preset becomes the same preset of another currency', () => {
  const input = renderDollarInput();
  act(() => input.current.selectPreset(40));

  act(() => input.current.changeCurrency('JPY'));

  expect(input.current).toMatchObject({ amount: 6000, currency: 'JPY' });
});

test('the suggested budget follows the currency', () => {
  const input = renderHook(() => useBudgetInput(null)).result;

  act(() => input.current.changeCurrency('JPY'));

  expect(input.current.amount).toBe(6000);
});

test('a typed amount is kept although it equals a preset', () => {
  const input = renderHook(() => useBudgetInput(null)).result;
  act(() => input.current.changeText('60'));

  act(() => input.current.changeCurrency('CAD'));

  expect(input.current).toMatchObject({ amount: 60, currency: 'CAD' });
});

test('a stored amount is kept although it equals a preset', () => {
  const input = renderDollarInput(60);

  act(() => input.current.changeCurrency('CAD'));

  expect(input.current.amount).toBe(60);
});

test('an amount with decimals is refused after a change to yen', () => {
  const input = renderDollarInput(20.5);
  act(() => input.current.changeCurrency('JPY'));

  act(() => void input.current.commitBudget());

  expect(input.current.error).toBe('fractionalYen');
});
