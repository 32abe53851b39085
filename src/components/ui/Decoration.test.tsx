import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { Decoration } from './Decoration';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 1],
  [1.6, 0],
])('a small phone at a font scale of %d shows %d drawings', (fontScale, expectedCount) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale });

  render(
    <Decoration>
      <View testID="drawing" />
    </Decoration>,
  );

  expect(screen.queryAllByTestId('drawing')).toHaveLength(expectedCount);
});
