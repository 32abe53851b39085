import { inferProductType } from './inferProductType';

test.each([
  ['Hydrating Cream-to-Foam CLEANSER', 'cleanser'],
  ['Day cream SPF30', 'sunscreen'],
  ['Sérum Niacinamide 10%', 'serum'],
  ['Moisturizing Lotion', 'moisturizer'],
  ['Azelaic acid cream', 'spot_treatment'],
  ['Retinol eye cream', null],
  ['The blue one', null],
])('the type of "%s" is %s', (name, expectedType) => {
  expect(inferProductType(name)).toBe(expectedType);
});
