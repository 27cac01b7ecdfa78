/** Returns the fields that differ from what a form loaded, so that a save keeps what another device changed meanwhile. */
export function pickEditedFields<Fields extends object>(
  fields: Fields,
  loaded: NoInfer<Partial<Fields>> | undefined,
): Partial<Fields> {
  const editedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(loaded?.[name as keyof Fields] ?? null),
  );
  return Object.fromEntries(editedEntries) as Partial<Fields>;
}
