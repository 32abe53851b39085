import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a loading button ignores a second press', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  screen.rerender(<Button label="Save" onPress={onPress} isLoading />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
