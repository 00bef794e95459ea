import {
  createChildFormSchema,
  createOnboardingFormSchema,
  listBirthYearOptions,
} from '@sunweeks/domain/childForm';

function getErrorMessage(overrides, storedBirthYear = undefined) {
  const child = { first_name: 'Ava', birth_year: 2016, ...overrides };
  return createChildFormSchema(2026, storedBirthYear).safeParse({ child }).error?.issues[0].message;
}

describe('the first name', () => {
  it.each(['Zoë', "D'Andre", 'D’Andre', 'Mary-Kate Anne', '美玲', 'نور', 'J.J.', 'A'.repeat(30)])(
    'accepts %s',
    first_name => {
      expect(getErrorMessage({ first_name })).toBeUndefined();
    },
  );

  it.each([
    ['', 'Enter a first name'],
    ['   ', 'Enter a first name'],
    ['\u200B', 'Enter a first name'],
    ['Ava2', "A name can't contain numbers"],
    ['2016', "A name can't contain numbers"],
    ['Ava٢', "A name can't contain numbers"],
    ['A'.repeat(31), 'Use 30 characters or fewer'],
  ])('rejects %j with "%s"', (first_name, expectedMessage) => {
    expect(getErrorMessage({ first_name })).toBe(expectedMessage);
  });
});

describe('the birth year, in 2026', () => {
  it.each([2008, 2026])('accepts %i', birth_year => {
    expect(getErrorMessage({ birth_year })).toBeUndefined();
  });

  it.each([
    [null, 'Choose a birth year'],
    [2007, 'Children must be under 18'],
    [2027, "A birth year can't be in the future"],
  ])('rejects %j with "%s"', (birth_year, expectedMessage) => {
    expect(getErrorMessage({ birth_year })).toBe(expectedMessage);
  });

  it('accepts an unchanged year that is now out of range', () => {
    expect(getErrorMessage({ birth_year: 2006 }, 2006)).toBeUndefined();
  });

  it('rejects a change to another year that is out of range', () => {
    expect(getErrorMessage({ birth_year: 2007 }, 2006)).toBe('Children must be under 18');
  });

  it('has 30 options, newest first', () => {
    const years = listBirthYearOptions(2026);

    expect([years.length, years[0], years.at(-1)]).toEqual([30, 2026, 1997]);
  });
});

describe('the onboarding form', () => {
  const schema = createOnboardingFormSchema(2026);

  it('omits a child whose fields are both empty', () => {
    const child = { first_name: ' ', birth_year: null };

    expect(schema.parse({ zip: '55401', child })).toEqual({ zip: '55401' });
  });

  it('requires a first name once a birth year is chosen', () => {
    const child = { first_name: '', birth_year: 2016 };

    expect(schema.safeParse({ zip: '55401', child }).error.issues).toMatchObject([
      { path: ['child', 'first_name'], message: 'Enter a first name' },
    ]);
  });
});
