import { randomUUID } from 'node:crypto';
import { deriveId } from '@/domain/deriveId';
import { addDays, getWeekday } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Child, LocalDate, LocalTime, Observation } from '@/types/api';
import type { Account } from '../api/accounts';
import { buildObservation, createObservation } from '../factories/observations';
import type { PictureName } from '../pictures/pictures';
import type { Demo } from './Demo';
import type { ChildKey } from './families';
import type { ParentKey } from './parents';

const LANGUAGE = 'Communication and language';
const PHYSICAL = 'Physical development';
const SOCIAL = 'Personal, social and emotional development';
const MATHS = 'Mathematics';
const WORLD = 'Understanding the world';
const ARTS = 'Expressive arts and design';

interface DemoObservation extends Partial<Observation> {
  childKey: ChildKey;
  daysAgo: number;
  pictures?: PictureName[];
  acknowledgedBy?: ParentKey;
  /** The acknowledging parent writes the first, and the childminder answers. */
  comments?: string[];
}

const OBSERVATIONS: DemoObservation[] = [
  {
    childKey: 'amara',
    daysAgo: 1,
    note: 'Amara built a tower of nine blocks, counting each one aloud. When it fell she said “again, bigger!” and chose wider blocks for the bottom.',
    areas: [MATHS, PHYSICAL],
    nextStep: 'Count the stairs together at bedtime.',
    pictures: ['blocks'],
    acknowledgedBy: 'ngozi',
    comments: ['She counted her peas at tea too!', 'Wonderful. We’ll try for ten tomorrow.'],
  },
  {
    childKey: 'amara',
    daysAgo: 5,
    status: 'draft',
    note: 'On our walk she found frost on a leaf and asked where it goes when the sun comes out.',
    areas: [WORLD],
    nextStep: 'Melt ice cubes together in warm and cold water.',
    pictures: ['park'],
  },
  {
    childKey: 'amara',
    daysAgo: 8,
    note: 'Amara put on her own wellies, jumped with both feet into every puddle, and told the ducks “your turn now”.',
    areas: [PHYSICAL, LANGUAGE],
    pictures: ['puddle', 'duck', 'park'],
  },
  {
    childKey: 'amara',
    daysAgo: 27,
    note: 'She painted a rainbow and mixed red with yellow, then announced “I made orange!” to everyone at the table.',
    areas: [ARTS, LANGUAGE],
    pictures: ['rainbow'],
    acknowledgedBy: 'emeka',
  },
  {
    childKey: 'amara',
    daysAgo: 41,
    note: 'When the baby cried, Amara fetched her blanket and sat beside her, saying “it’s all right, baby”.',
    areas: [SOCIAL, LANGUAGE],
    acknowledgedBy: 'ngozi',
  },
  {
    childKey: 'theo',
    daysAgo: 4,
    note: 'Theo watered our three plants and lined them up to find the tallest. He thinks the white one “drinks the most”.',
    areas: [WORLD, MATHS],
    nextStep: 'Measure them each week with building bricks.',
    pictures: ['flowers'],
    acknowledgedBy: 'sam',
    comments: ['He has asked for his own watering can.'],
  },
  {
    childKey: 'isla',
    daysAgo: 6,
    note: 'Isla pulled herself up at the water tray, pushed the duck under, and laughed each time it popped back up.',
    areas: [PHYSICAL, WORLD],
    pictures: ['duck'],
  },
  {
    childKey: 'noah',
    daysAgo: 4,
    note: 'Noah wrote his name on his picture without copying, and sounded out the N in “nose” and “nest”.',
    areas: ['Literacy'],
  },
];

/** Returns the latest date, on or before date, on which child is booked. */
function getBookedDate(child: Child, date: LocalDate): LocalDate {
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(date, -index));
  return weekDates.find((day) => child.bookings.some(({ weekday }) => weekday === getWeekday(day))) ?? date;
}

function buildFeedback({ session }: Account, { id, childId, date }: Observation, time: LocalTime) {
  return {
    childId,
    observationId: id,
    authorUserId: session.user.id,
    authorName: session.membership?.displayName ?? '',
    createdAt: toTimestamp(date, time),
  };
}

export async function seedObservations({ today, childminder, children, parents }: Demo): Promise<void> {
  for (const { childKey, daysAgo, pictures, acknowledgedBy, comments = [], ...fields } of OBSERVATIONS) {
    const child = children[childKey];
    const date = getBookedDate(child, addDays(today, -daysAgo));
    const newObservation = buildObservation(child, { ...fields, date, createdAt: toTimestamp(date, '11:30') });
    const observation = await createObservation(childminder.api, newObservation, pictures);
    if (!acknowledgedBy) {
      continue;
    }
    const parent = parents[acknowledgedBy];
    const id = deriveId('acknowledgement', observation.id, parent.session.user.id);
    await parent.api.create('acknowledgement', { id, ...buildFeedback(parent, observation, '18:40') });
    for (const [index, text] of comments.entries()) {
      const author = index === 0 ? parent : childminder;
      const feedback = buildFeedback(author, observation, index === 0 ? '18:42' : '19:05');
      await author.api.create('comment', { id: randomUUID(), text, ...feedback });
    }
  }
}
