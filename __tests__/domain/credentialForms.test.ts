import {
  accountCreationFormSchema,
  passwordResetFormSchema,
  signInFormSchema,
} from '@sunweeks/domain/credentialForms';

it.each([
  'a+camps@example.com',
  "o'neil@mail.example.com",
  'mom&dad@example.com',
  'josé@example.com',
])('accepts the address %s', email => {
  expect(passwordResetFormSchema.parse({ email })).toEqual({ email });
});

it.each(['parent', 'parent@example', 'a b@example.com', 'a@@example.com', 'a@example..com'])(
  'rejects the address %s',
  email => {
    expect(passwordResetFormSchema.safeParse({ email }).error.issues).toMatchObject([
      { message: 'Enter an email address like name@example.com' },
    ]);
  },
);

it('accepts a short password at sign-in', () => {
  const credentials = { email: 'parent@example.com', password: '123456' };

  expect(signInFormSchema.parse(credentials)).toEqual(credentials);
});

it('keeps the spaces around a password', () => {
  const credentials = { email: 'parent@example.com', password: ' summer ' };

  expect(accountCreationFormSchema.parse(credentials).password).toBe(' summer ');
});
