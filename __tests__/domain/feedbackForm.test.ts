import { countMessageCharacters, feedbackFormSchema } from '@sunweeks/domain/feedbackForm';

const FORM_VALUES = { message: 'Hello', camp_name: 'Lakeside Sailing', camp_town: 'Duluth' };

it.each([
  ['Enter a message', { kind: 'feedback', message: ' \n' }],
  ['Enter a message', { kind: 'idea', message: '' }],
  ['Use 2,000 characters or fewer', { kind: 'idea', message: 'a'.repeat(2001) }],
  ["Enter the camp's name", { kind: 'camp_suggestion', camp_name: ' ' }],
  ['Use 200 characters or fewer', { kind: 'camp_suggestion', camp_name: 'a'.repeat(201) }],
  ['Use 100 characters or fewer', { kind: 'camp_suggestion', camp_town: 'a'.repeat(101) }],
])('rejects an invalid field with "%s"', (expectedMessage, overrides) => {
  const { error } = feedbackFormSchema.safeParse({ ...FORM_VALUES, ...overrides });

  expect(error.issues).toMatchObject([{ message: expectedMessage }]);
});

it('omits the camp fields from an idea', () => {
  expect(feedbackFormSchema.parse({ ...FORM_VALUES, kind: 'idea' })).toEqual({
    kind: 'idea',
    message: 'Hello',
  });
});

it('accepts a message that the counter reports as 2,000 characters', () => {
  const message = ` ${'🌞'.repeat(2000)}\n`;

  expect(countMessageCharacters(message)).toBe(2000);
  expect(feedbackFormSchema.safeParse({ kind: 'idea', message }).success).toBe(true);
});
