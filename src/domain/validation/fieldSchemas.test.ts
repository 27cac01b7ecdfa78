import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { allowBlank, createNameSchema, createPenceSchema, emailSchema, passwordSchema } from './fieldSchemas';

const nameSchema = createNameSchema('Enter a name.');
const rateSchema = createPenceSchema(SCHEMA_LIMITS.RatePence);

test('counts a name’s characters after trimming', () => {
  expect(nameSchema.parse(` ${'a'.repeat(60)} `)).toHaveLength(60);
});

test('counts an emoji as one character', () => {
  expect(nameSchema.safeParse('🙂'.repeat(60)).success).toBe(true);
});

test.each(['  ', 'a'.repeat(61)])('refuses the name "%s"', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('trims and lower-cases an email address', () => {
  expect(emailSchema.parse(' Maya@Example.COM ')).toBe('maya@example.com');
});

test('names the limits of a rate that is too high', () => {
  expect(rateSchema.safeParse('100.01').error?.issues[0].message).toBe('Enter an amount from £0.00 to £100.00.');
});

test.each([
  [' ', null],
  ['0', 0],
])('reads the optional rate "%s" as %s', (text, expected) => {
  expect(allowBlank(rateSchema).parse(text)).toBe(expected);
});

test('limits a password by bytes', () => {
  expect(passwordSchema.safeParse('£'.repeat(37)).success).toBe(false);
});
