/** Sorts object keys, because the server and a form order them differently. */
function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, item: unknown) =>
    item !== null && typeof item === 'object' && !Array.isArray(item)
      ? Object.fromEntries(Object.entries(item).sort(([first], [second]) => (first < second ? -1 : 1)))
      : item,
  );
}

/** Returns the fields that differ from what a form loaded, so that a save keeps what another device changed meanwhile. */
export function pickEditedFields<Fields extends object>(
  fields: Fields,
  loaded: NoInfer<Partial<Fields>> | undefined,
): Partial<Fields> {
  const editedEntries = Object.entries(fields).filter(
    ([name, value]) => toCanonicalJson(value) !== toCanonicalJson(loaded?.[name as keyof Fields] ?? null),
  );
  return Object.fromEntries(editedEntries) as Partial<Fields>;
}
