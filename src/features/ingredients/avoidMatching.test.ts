import { isExcludedBy } from './avoidMatching';
import avoidCases from '../../../server/tests/ingredients/avoid_cases.json';

test.each(avoidCases as [string, string, boolean][])(
  'whether %s excludes %s is %s, as on the server',
  (avoidTerm, printedName, isExpected) => {
    expect(isExcludedBy(avoidTerm, printedName)).toBe(isExpected);
  },
);
