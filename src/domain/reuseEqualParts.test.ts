import fc from 'fast-check';
import { reuseEqualParts } from './reuseEqualParts';

test('returns the previous value if the next one equals it', () => {
  const previous = { entries: [{ name: 'Amara' }] };

  expect(reuseEqualParts(previous, { entries: [{ name: 'Amara' }] })).toBe(previous);
});

test('keeps an unchanged item of a changed array', () => {
  const previous = [{ status: 'in' }, { status: 'expected' }];

  const [unchangedItem] = reuseEqualParts(previous, [{ status: 'in' }, { status: 'in' }]);

  expect(unchangedItem).toBe(previous[0]);
});

test('does not treat two maps as equal', () => {
  const next = new Map([['count', 2]]);

  expect(reuseEqualParts(new Map([['count', 1]]), next)).toBe(next);
});

test('returns a value that equals the next one', () => {
  const arbitraryValue = fc.anything({ key: fc.constantFrom('a', 'b'), values: [fc.constantFrom(1, 2, undefined)] });

  fc.assert(
    fc.property(arbitraryValue, arbitraryValue, (previous, next) => {
      expect(reuseEqualParts(previous, next)).toStrictEqual(next);
    }),
    { seed: 1 },
  );
});
