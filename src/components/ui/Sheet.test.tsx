import { render, screen } from '@testing-library/react-native';

import { Sheet } from './Sheet';

function TwoSheets({ isFirstOpen }: { isFirstOpen: boolean }) {
  return (
    <>
      <Sheet title="First" isOpen={isFirstOpen} onClose={jest.fn()} />
      <Sheet title="Second" isOpen onClose={jest.fn()} />
    </>
  );
}

test('on iOS a second sheet appears only after the first is closed', () => {
  render(<TwoSheets isFirstOpen />);
  expect(screen.queryByText('Second')).toBeNull();

  screen.rerender(<TwoSheets isFirstOpen={false} />);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
