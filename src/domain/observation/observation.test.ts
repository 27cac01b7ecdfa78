import type { Comment } from '@/types/api';
import { countObservationsByArea, listSelectableAreaNames } from './developmentAreas';
import { describeFeedback, listUnansweredComments } from './feedback';
import { createBlankForm, createDraftSchema, createSharingSchema } from './observationForm';

const TODAY = '2027-01-12';
const BLANK_FORM = createBlankForm(TODAY, [{ childId: 'child', observationId: 'observation', photoIds: [] }]);

function buildComment(authorUserId: string, createdAt = '2027-01-11T18:00:00.000Z'): Comment {
  const authorName = 'Ngozi Okafor';
  return { id: 'id', childId: 'child', observationId: 'observation', text: 'Hi', authorUserId, authorName, createdAt };
}

test('accepts a draft without a note or an area', () => {
  expect(createDraftSchema(TODAY).safeParse(BLANK_FORM).success).toBe(true);
});

test('refuses a date after today', () => {
  const { error } = createDraftSchema(TODAY).safeParse({ ...BLANK_FORM, date: '2027-01-13' });

  expect(error?.issues).toMatchObject([{ path: ['date'] }]);
});

test('requires a note and an area for sharing', () => {
  const { error } = createSharingSchema(TODAY).safeParse({ ...BLANK_FORM, note: '  ' });

  expect(error?.issues).toMatchObject([{ path: ['note'] }, { path: ['areas'] }]);
});

test('counts an observation once in each of its areas, and lists unused areas', () => {
  const areaCounts = countObservationsByArea('wales', [
    { areas: ['Belonging', 'Well-being'] },
    { areas: ['Belonging'] },
  ]);

  expect(areaCounts.map((area) => area.observationCount)).toEqual([2, 0, 0, 0, 1]);
});

test('keeps an area of another nation selectable on a record that has it', () => {
  expect(listSelectableAreaNames('scotland', ['Safe', 'Literacy']).slice(-2)).toEqual(['Included', 'Literacy']);
});

test('names the viewer as "you" in the feedback summary', () => {
  const acknowledgements = [buildComment('parent'), buildComment('viewer')];

  expect(describeFeedback(acknowledgements, 1, 'viewer')).toBe('Acknowledged by Ngozi and you · 1 comment');
});

test('lists a recent comment that has no answer', () => {
  expect(listUnansweredComments([buildComment('parent')], 'childminder', TODAY)).toHaveLength(1);
});

test('leaves out an answered comment', () => {
  const comments = [buildComment('parent'), buildComment('childminder')];

  expect(listUnansweredComments(comments, 'childminder', TODAY)).toEqual([]);
});

test('leaves out a comment from four days ago', () => {
  const comments = [buildComment('parent', '2027-01-08T18:00:00.000Z')];

  expect(listUnansweredComments(comments, 'childminder', TODAY)).toEqual([]);
});
