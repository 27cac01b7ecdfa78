import { randomUUID } from 'node:crypto';
import { seedDemo } from '../dev/demo/seedDemo';
import { expect, test } from './support/fixtures';

const SEED_TIMES = [
  { description: 'just after midnight on a Monday', date: '2027-02-01', time: '00:05' },
  { description: 'on the Sunday that the clocks go forward', date: '2027-03-28', time: '10:30' },
  { description: 'late on a Friday in summer', date: '2027-07-30', time: '23:30' },
];

for (const { description, date, time } of SEED_TIMES) {
  test(`demo data fills Today ${description}`, async ({ api, clock, inbox, openDevice }) => {
    await clock.setTime(date, time);
    const demo = await seedDemo(api, inbox, `${randomUUID()}.example.com`);

    const { page } = await openDevice({ account: demo.childminder });

    await expect(page.getByRole('button', { name: /Freya Morgan|Amara Okafor/ }).first()).toBeVisible();
  });
}
