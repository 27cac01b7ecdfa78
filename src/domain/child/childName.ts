import type { Child } from '@/types/api';

export type NamedChild = Pick<Child, 'firstName' | 'lastName'>;

/** Returns "Amara Okafor". */
export function getChildName({ firstName, lastName }: NamedChild): string {
  return `${firstName} ${lastName}`;
}

/** Returns "Amara O.". */
export function getShortChildName({ firstName, lastName }: NamedChild): string {
  return `${firstName} ${Array.from(lastName)[0]}.`;
}

export function sortChildrenByName<Item extends NamedChild>(children: readonly Item[]): Item[] {
  return [...children].sort((first, second) => getChildName(first).localeCompare(getChildName(second)));
}

/** Returns text in lower case, without accents or apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Returns true if each word of searchText is in the child's name, ignoring case, accents and apostrophes. */
export function matchesChildName(child: NamedChild, searchText: string): boolean {
  const name = normalizeForSearch(getChildName(child));
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => name.includes(word));
}
