/** Maps each field to the headings that name it, best first, in the form that normalizeHeading returns. */
export type HeadingAliases<Field extends string> = Record<Field, readonly string[]>;

/** Maps a field to the index of its column. */
export type ColumnMap<Field extends string> = Partial<Record<Field, number>>;

/** Returns "childname" for "Child’s Name:", and "amount" for "Amount (GBP)". */
export function normalizeHeading(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/\([^)]*[a-z£][^)]*\)|\[.*\]|['’\uFFFD]s\b/g, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Gives each column to at most one field. An earlier field has priority. */
export function mapColumns<Field extends string>(
  headings: readonly string[],
  aliases: HeadingAliases<Field>,
): ColumnMap<Field> {
  const unusedHeadings = headings.map(normalizeHeading);
  const columns: ColumnMap<Field> = {};
  for (const field of Object.keys(aliases) as Field[]) {
    const alias = aliases[field].find((candidate) => unusedHeadings.includes(candidate));
    if (alias !== undefined) {
      const columnIndex = unusedHeadings.indexOf(alias);
      columns[field] = columnIndex;
      unusedHeadings[columnIndex] = '';
    }
  }
  return columns;
}
