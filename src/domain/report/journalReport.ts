import type { Child, Id, Observation, Report, ReportSection } from '@/types/api';
import { formatLongAge } from '../child/age';
import { countObservationsByArea } from '../observation/developmentAreas';
import { formatDate } from '../time/formatDate';
import { formatScope, type ReportScope } from './reportScope';

function toSection(child: Child, observation: Observation, uploadedPhotoIds: ReadonlySet<Id>): ReportSection {
  return {
    heading: `${formatDate(observation.date, 'longYear')} · ${formatLongAge(child.dob, observation.date)}`,
    paragraph: observation.note,
    fields: [
      { label: 'Areas', value: observation.areas.join('; ') },
      { label: 'Next step', value: observation.nextStep },
    ],
    photoIds: child.photoConsent ? observation.photoIds.filter((photoId) => uploadedPhotoIds.has(photoId)) : [],
  };
}

/**
 * A journal goes home with the family, so it holds only what they may see: shared observations, and photos while there
 * is consent. observations are oldest first.
 */
export function buildJournalReport(
  scope: ReportScope & { child: Child },
  observations: readonly Observation[],
  uploadedPhotoIds: ReadonlySet<Id>,
): Report {
  const sharedObservations = observations.filter(({ status }) => status === 'shared');
  const overview: ReportSection = {
    table: {
      columns: [
        { title: 'Area of development', weight: 4 },
        { title: 'Observations', weight: 1, isRightAligned: true },
      ],
      rows: countObservationsByArea(scope.setting.nation, sharedObservations).map(({ name, observationCount }) => [
        name,
        String(observationCount),
      ]),
    },
  };
  const sections = sharedObservations.map((observation) => toSection(scope.child, observation, uploadedPhotoIds));
  return {
    title: `${scope.child.firstName}’s learning journal`,
    subtitle: formatScope(scope),
    sections: sections.length > 0 ? [overview, ...sections] : [{ note: 'No observations were shared in this period.' }],
  };
}
