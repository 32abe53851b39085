import { render, screen } from '@testing-library/react-native';

import { ErrorState } from './ErrorState';

function renderErrorState(status: number, code: string) {
  render(<ErrorState error={{ status, code }} onRetry={jest.fn()} />);
}

test('a server error offers a retry', async () => {
  renderErrorState(500, 'server_error');

  expect(await screen.findByRole('button')).toHaveAccessibleName('Try again');
});

test('a deleted resource offers to go back', async () => {
  renderErrorState(404, 'not_found');

  expect(await screen.findByRole('button')).toHaveAccessibleName('Go back');
});
