import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import type { Child } from '@/types/api';
import type { Account } from '../api/accounts';
import { buildMessage } from '../factories/messages';
import { uploadPicture } from '../factories/observations';
import type { PictureName } from '../pictures/pictures';
import type { Demo } from './Demo';

const MINUTES_PER_DAY = 24 * 60;

interface DemoMessage {
  sender: Account;
  ageMinutes: number;
  text: string;
  pictureName?: PictureName;
}

async function seedThread({ now }: Demo, child: Child, messages: DemoMessage[]): Promise<void> {
  for (const { sender, ageMinutes, text, pictureName } of messages) {
    const sentAt = subMinutes(now, ageMinutes).toISOString();
    const photoId = pictureName ? randomUUID() : null;
    const message = await sender.api.create(
      'message',
      buildMessage(child.id, sender.session, { text, sentAt, photoId }),
    );
    if (pictureName && photoId) {
      await uploadPicture(sender.api, 'message', message.id, photoId, pictureName);
    }
  }
}

async function markRead({ api, session }: Account, child: Child, sequence: number): Promise<void> {
  await api.create('readMark', { id: randomUUID(), childId: child.id, userId: session.user.id, sequence });
}

/** Leaves two of Theo's messages unread for the childminder, and one of Amara's for her parents. */
export async function seedMessages(demo: Demo): Promise<void> {
  const { childminder: maya, children, parents } = demo;
  const { ngozi, emeka, sam, simran } = parents;

  await seedThread(demo, children.amara, [
    {
      sender: maya,
      ageMinutes: MINUTES_PER_DAY + 30,
      text: 'Could Amara bring her wellies tomorrow? We’re off to the park.',
    },
    { sender: emeka, ageMinutes: MINUTES_PER_DAY + 12, text: 'Of course. They’re by the door already!' },
    { sender: ngozi, ageMinutes: 48, text: 'She was up early, so she may want her nap sooner.' },
    { sender: maya, ageMinutes: 20, text: 'Frosty walk first, then a nap!', pictureName: 'park' },
  ]);
  await seedThread(demo, children.theo, [
    { sender: maya, ageMinutes: 4 * MINUTES_PER_DAY, text: 'Theo’s spare clothes are running low.' },
    { sender: sam, ageMinutes: 14, text: 'New ones are in his bag.' },
    { sender: sam, ageMinutes: 13, text: 'Ruth is collecting today, and may be ten minutes late. Sorry!' },
  ]);
  await seedThread(demo, children.isla, [
    {
      sender: simran,
      ageMinutes: 6 * MINUTES_PER_DAY + 9,
      text: 'Isla has a new tooth coming, so she’s a bit dribbly.',
    },
    { sender: maya, ageMinutes: 6 * MINUTES_PER_DAY, text: 'Poor thing. I’ll pop a teether in the fridge.' },
  ]);

  await Promise.all([
    markRead(maya, children.amara, 4),
    markRead(ngozi, children.amara, 3),
    markRead(emeka, children.amara, 3),
    markRead(maya, children.theo, 1),
    markRead(sam, children.theo, 3),
    markRead(maya, children.isla, 2),
    markRead(simran, children.isla, 2),
  ]);
}
