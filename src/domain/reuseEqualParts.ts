function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

/**
 * Returns a value equal to next, in which every array and plain object that equals the one at the same path of previous
 * is that one. A memoized component therefore renders only if its own part changed.
 */
export function reuseEqualParts<Value>(previous: unknown, next: Value): Value {
  if (Array.isArray(previous) && Array.isArray(next)) {
    const items = next.map((item, index) => reuseEqualParts(previous[index], item));
    const isEqual = items.length === previous.length && items.every((item, index) => item === previous[index]);
    return (isEqual ? previous : items) as Value;
  }
  if (isPlainObject(previous) && isPlainObject(next)) {
    const entries = Object.entries(next).map(([key, value]) => [key, reuseEqualParts(previous[key], value)] as const);
    const previousKeys = Object.keys(previous);
    const isEqual =
      entries.length === previousKeys.length &&
      entries.every(([key, value], index) => key === previousKeys[index] && value === previous[key]);
    return (isEqual ? previous : Object.fromEntries(entries)) as Value;
  }
  return next;
}
