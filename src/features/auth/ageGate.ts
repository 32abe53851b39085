type BirthYearError = 'malformed' | 'future' | 'tooOld';

export type AgeCheck =
  | { status: 'invalid'; error: BirthYearError }
  | { status: 'adult' | 'turns18ThisYear' | 'underage'; birthYear: number };

const ADULT_AGE = 18;
const MAX_AGE = 120;

export function checkBirthYear(text: string, currentYear: number): AgeCheck {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d{4}$/.test(digits)) return { status: 'invalid', error: 'malformed' };

  const birthYear = Number(digits);
  const ageAtYearEnd = currentYear - birthYear;
  if (ageAtYearEnd < 0) return { status: 'invalid', error: 'future' };
  if (ageAtYearEnd > MAX_AGE) return { status: 'invalid', error: 'tooOld' };
  if (ageAtYearEnd < ADULT_AGE) return { status: 'underage', birthYear };
  return { status: ageAtYearEnd === ADULT_AGE ? 'turns18ThisYear' : 'adult', birthYear };
}
