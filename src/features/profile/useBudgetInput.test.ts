import { act, renderHook } from '@testing-library/react-native';

import { useBudgetInput } from './useBudgetInput';

function changeDollarsToYen(budgetMonthly: number) {
  const { result } = renderHook(() => useBudgetInput({ budgetMonthly, currency: 'USD' }));
  act(() => result.current.changeCurrency('JPY'));
  return result.current;
}

test('a preset amount becomes the same preset of another currency', () => {
  expect(changeDollarsToYen(40)).toMatchObject({ amount: 6000, currency: 'JPY' });
});

test('an amount that is no preset is kept when the currency changes', () => {
  expect(changeDollarsToYen(4500)).toMatchObject({ amount: 4500, currency: 'JPY' });
});
