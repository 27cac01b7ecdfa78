import type { Nation, Observation } from '@/types/api';

interface DevelopmentArea {
  /** Stored in Observation.areas, so a record stays readable in an export and after the setting changes nation. */
  name: string;
  shortName: string;
}

export const DEVELOPMENT_AREAS: Record<Nation, readonly DevelopmentArea[]> = {
  england: [
    { name: 'Communication and language', shortName: 'Language' },
    { name: 'Physical development', shortName: 'Physical' },
    { name: 'Personal, social and emotional development', shortName: 'Social' },
    { name: 'Literacy', shortName: 'Literacy' },
    { name: 'Mathematics', shortName: 'Maths' },
    { name: 'Understanding the world', shortName: 'World' },
    { name: 'Expressive arts and design', shortName: 'Arts' },
  ],
  scotland: ['Safe', 'Healthy', 'Achieving', 'Nurtured', 'Active', 'Respected', 'Responsible', 'Included'].map(
    (name) => ({ name, shortName: name }),
  ),
  wales: [
    { name: 'Belonging', shortName: 'Belonging' },
    { name: 'Communication', shortName: 'Communication' },
    { name: 'Exploration', shortName: 'Exploration' },
    { name: 'Physical development', shortName: 'Physical' },
    { name: 'Well-being', shortName: 'Well-being' },
  ],
  northernIreland: [
    { name: 'Personal, social and emotional development', shortName: 'Social' },
    { name: 'Physical development and movement', shortName: 'Physical' },
    { name: 'Language development', shortName: 'Language' },
    { name: 'Early mathematical experiences', shortName: 'Maths' },
    { name: 'The arts', shortName: 'Arts' },
    { name: 'The world around us', shortName: 'World' },
  ],
};

export interface AreaCount extends DevelopmentArea {
  observationCount: number;
}

/** Returns an entry for every area of nation, including those that no observation has. */
export function countObservationsByArea(nation: Nation, observations: Pick<Observation, 'areas'>[]): AreaCount[] {
  return DEVELOPMENT_AREAS[nation].map((area) => ({
    ...area,
    observationCount: observations.filter(({ areas }) => areas.includes(area.name)).length,
  }));
}

/** Returns the areas of nation, then any of selectedNames that belong to another nation. */
export function listSelectableAreaNames(nation: Nation, selectedNames: readonly string[]): string[] {
  return Array.from(new Set([...DEVELOPMENT_AREAS[nation].map((area) => area.name), ...selectedNames]));
}
