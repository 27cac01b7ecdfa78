import type { DiaryEntry, DiaryKind, Id, LocalDate, Timestamp } from '@/types/api';
import { sumBy } from '../money/pence';
import { formatCount, formatList } from '../text/formatText';
import { formatDuration } from '../time/formatDate';
import { toLocalTime } from '../time/londonTime';
import { getEntryTitle, NAPPY_LABELS } from './diaryLabels';
import { getNapMinutes, isOpenNap } from './naps';

const MAX_LISTED_NAME_COUNT = 2;

interface DiaryHighlight {
  kind: DiaryKind;
  text: string;
}

export interface DiaryEvent {
  key: string;
  occurredAt: Timestamp;
  text: string;
}

function describeNap(nap: DiaryEntry, today: LocalDate): string {
  if (nap.endedAt !== null) {
    return `Slept ${formatDuration(getNapMinutes(nap, nap.endedAt))}, until ${toLocalTime(nap.endedAt)}`;
  }
  return nap.date === today ? 'Asleep now' : 'No waking time noted';
}

/** Returns what the entry adds to its title, such as "Ate most of it". */
export function describeEntry(entry: DiaryEntry, today: LocalDate): string {
  switch (entry.kind) {
    case 'meal':
      return `Ate ${entry.portion} of it`;
    case 'bottle':
      return `Drank ${entry.millilitres} ml`;
    case 'nap':
      return describeNap(entry, today);
    case 'nappy':
      return entry.nappyType === null || entry.nappyType === 'potty' ? 'Used the potty' : NAPPY_LABELS[entry.nappyType];
  }
}

/** Summarises one child's entries of one date, which are oldest first. A main meal takes precedence over a snack. */
export function listHighlights(entries: readonly DiaryEntry[], today: LocalDate): DiaryHighlight[] {
  const meals = entries.filter(({ kind }) => kind === 'meal').reverse();
  const meal = meals.find(({ mealType }) => mealType !== 'snack') ?? meals[0];
  const bottleVolumes = entries.flatMap(({ millilitres }) => millilitres ?? []);
  const sleepMinutes = sumBy(entries, (entry) => (entry.endedAt ? getNapMinutes(entry, entry.endedAt) : 0));
  const currentNap = entries.find((entry) => isOpenNap(entry) && entry.date === today);
  const nappyCount = entries.filter(({ kind, nappyType }) => kind === 'nappy' && nappyType !== 'potty').length;

  const highlights: DiaryHighlight[] = [];
  if (meal) {
    highlights.push({ kind: 'meal', text: `Ate ${meal.portion} of ${meal.mealType}` });
  }
  if (bottleVolumes.length > 0) {
    highlights.push({
      kind: 'bottle',
      text: `${formatCount(bottleVolumes.length, 'bottle')}, ${sumBy(bottleVolumes, (volume) => volume)} ml`,
    });
  }
  if (sleepMinutes > 0) {
    highlights.push({ kind: 'nap', text: `Slept ${formatDuration(sleepMinutes)}` });
  }
  if (currentNap) {
    highlights.push({ kind: 'nap', text: `Asleep since ${toLocalTime(currentNap.occurredAt)}` });
  }
  if (nappyCount > 0) {
    highlights.push({ kind: 'nappy', text: formatCount(nappyCount, 'nappy', 'nappies') });
  }
  return highlights;
}

/** Returns "Amara", "Amara and Theo" or "3 children". */
export function formatChildGroup(firstNames: readonly string[]): string {
  return firstNames.length > MAX_LISTED_NAME_COUNT ? `${firstNames.length} children` : formatList(firstNames);
}

/** Each occurrence's text holds the placeholder {names}. */
function listOccurrences(entry: DiaryEntry): { occurredAt: Timestamp; template: string }[] {
  if (entry.kind !== 'nap') {
    return [{ occurredAt: entry.occurredAt, template: `${getEntryTitle(entry)} for {names}` }];
  }
  const start = { occurredAt: entry.occurredAt, template: '{names} fell asleep' };
  return entry.endedAt ? [start, { occurredAt: entry.endedAt, template: '{names} woke up' }] : [start];
}

/** Returns one event for each thing that happened at one time, however many children shared it. */
export function groupDiaryEvents(entries: readonly DiaryEntry[], firstNamesById: Map<Id, string>): DiaryEvent[] {
  const groups = new Map<string, { occurredAt: Timestamp; template: string; childIds: Set<Id> }>();
  for (const entry of entries) {
    for (const occurrence of listOccurrences(entry)) {
      const key = `${occurrence.occurredAt} ${occurrence.template}`;
      const group = groups.get(key) ?? { ...occurrence, childIds: new Set<Id>() };
      group.childIds.add(entry.childId);
      groups.set(key, group);
    }
  }
  return Array.from(groups, ([key, { occurredAt, template, childIds }]) => {
    const firstNames = Array.from(childIds).flatMap((childId) => firstNamesById.get(childId) ?? []);
    return { key, occurredAt, text: template.replace('{names}', () => formatChildGroup(firstNames.sort())) };
  });
}
