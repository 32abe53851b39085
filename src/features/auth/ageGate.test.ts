import { checkBirthYear } from './ageGate';

const CURRENT_YEAR = 2027;

test.each([
  ['2008', 'adult'],
  [' 1990 ', 'adult'],
  ['2009', 'turns18ThisYear'],
  ['2010', 'underage'],
  ['2027', 'underage'],
])('classifies %j as %s', (text, status) => {
  expect(checkBirthYear(text, CURRENT_YEAR)).toEqual({ status, birthYear: Number(text) });
});

test.each([
  ['', 'malformed'],
  ['94', 'malformed'],
  ['19900', 'malformed'],
  ['2028', 'future'],
  ['1890', 'tooOld'],
])('refuses %j as %s', (text, error) => {
  expect(checkBirthYear(text, CURRENT_YEAR)).toEqual({ status: 'invalid', error });
});
