import { signInSchema } from './authSchemas';

test.each([
  ['', 'Enter your password.'],
  ['short', 'That password isn’t right. Check it and try again.'],
])('sign-in with the password %j reports %j', (password, expectedMessage) => {
  const { error } = signInSchema.safeParse({ email: 'maya@example.com', password });

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});
