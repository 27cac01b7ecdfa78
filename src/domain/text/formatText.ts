/** Returns "1 change" or "2 changes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Sam", "Sam and Ruth" or "Sam, Ruth and Jo". */
export function formatList(items: readonly string[]): string {
  return items.length <= 2 ? items.join(' and ') : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** Replaces each space in text with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
