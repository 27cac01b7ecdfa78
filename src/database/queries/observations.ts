import { countObservationsByArea, type AreaCount } from '@/domain/observation/developmentAreas';
import type { Acknowledgement, Child, Comment, Id, LocalDate, Nation, Observation, ParentChild } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listActiveChildren } from './children';
import { listVisiblePhotos, type VisiblePhoto } from './photos';
import { getSetting } from './setting';

/** An observation with what belongs to it. Both roles receive these fields. */
export interface ObservationDetails {
  observation: Observation;
  child: ParentChild;
  photos: VisiblePhoto[];
  acknowledgements: Acknowledgement[];
  /** Oldest first. */
  comments: Comment[];
}

export interface TimelineFilter {
  childId?: Id;
  areaName?: string;
}

function listFeedback<Entity extends 'comment' | 'acknowledgement'>(
  reader: RecordReader,
  entity: Entity,
  observationIds: Id[],
) {
  return reader.list(entity, {
    index: 'records_by_observation',
    where: `data ->> 'observationId' IS NOT NULL AND data ->> 'observationId' IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(observationIds)],
    orderBy: `data ->> 'createdAt'`,
  });
}

async function loadDetails(reader: RecordReader, observations: Observation[]): Promise<ObservationDetails[]> {
  const observationIds = observations.map(({ id }) => id);
  const childIds = [...new Set(observations.map(({ childId }) => childId))];
  const photoIds = observations.flatMap((observation) => observation.photoIds);
  const [children, photos, acknowledgements, comments] = await Promise.all([
    reader.listByIds('child', childIds),
    listVisiblePhotos(reader, photoIds),
    listFeedback(reader, 'acknowledgement', observationIds),
    listFeedback(reader, 'comment', observationIds),
  ]);

  return observations.flatMap((observation) => {
    const child = children.find(({ id }) => id === observation.childId);
    if (!child) {
      return [];
    }
    return {
      observation,
      child,
      photos: photos.filter(({ id }) => observation.photoIds.includes(id)),
      acknowledgements: acknowledgements.filter(({ observationId }) => observationId === observation.id),
      comments: comments.filter(({ observationId }) => observationId === observation.id),
    };
  });
}

/** Returns the newest observations first. */
export async function listTimeline(
  reader: RecordReader,
  { childId, areaName }: TimelineFilter,
  limit: number,
): Promise<ObservationDetails[]> {
  const observations = await reader.list('observation', {
    childId,
    ...(areaName && { where: `? IN (SELECT value FROM json_each(data, '$.areas'))`, parameters: [areaName] }),
    orderBy: `date DESC, data ->> 'createdAt' DESC`,
    limit,
  });
  return loadDetails(reader, observations);
}

export async function findObservationDetails(reader: RecordReader, id: Id): Promise<ObservationDetails | null> {
  const [details] = await loadDetails(reader, await reader.listByIds('observation', [id]));
  return details ?? null;
}

export async function listAreaCounts(reader: RecordReader, childId: Id, fromDate: LocalDate): Promise<AreaCount[]> {
  const { nation } = await getSetting(reader);
  return countObservationsByArea(nation, await reader.list('observation', { childId, fromDate }));
}

export interface EditorRecords {
  nation: Nation;
  /** The children who are not archived, and any others that the editor was opened for. */
  children: Child[];
  observations: Observation[];
}

export async function getEditorRecords(
  reader: RecordReader,
  childIds: Id[],
  observationIds: Id[],
): Promise<EditorRecords> {
  const { nation } = await getSetting(reader);
  const observations = await reader.listByIds('observation', observationIds);
  const requestedChildren = await reader.listByIds('child', [
    ...childIds,
    ...observations.map(({ childId }) => childId),
  ]);
  const children = [...(await listActiveChildren(reader)), ...requestedChildren.filter((child) => child.archived)];
  return { nation, children, observations };
}

export function countChildPhotos(reader: RecordReader, childId: Id): Promise<number> {
  return reader.count('photo', { childId });
}

/** Returns the comments on the observations dated fromDate or later, oldest first. */
export async function listRecentComments(reader: RecordReader, fromDate: LocalDate): Promise<Comment[]> {
  const observations = await reader.selectColumns<{ id: Id }>('observation', 'id', { fromDate });
  return listFeedback(
    reader,
    'comment',
    observations.map(({ id }) => id),
  );
}
