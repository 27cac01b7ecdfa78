import { estimateAnnualPence } from '@/domain/billing/contractEstimates';
import { addDays, addYears, getMonthRange, getWeekRange } from '@/domain/time/localDate';
import { pullSchedule } from '../api/pullSchedule';
import { buildInvoice, sendDraft } from '../factories/invoices';
import { buildCouncilPayment, buildFunding, buildSchoolTerms, buildUsualContract } from '../factories/schedule';
import { billPeriod } from '../testing/billPeriod';
import type { Demo } from './Demo';

/** Three families moved to contracts this Monday. Amara's first invoice is sent, and the others wait for the run. */
export async function seedContracts({ childminder, children, attendance, today }: Demo): Promise<void> {
  const { api } = childminder;
  const startsOn = getWeekRange(today).start;
  await api.createAll('term', buildSchoolTerms({ start: startsOn, end: addYears(today, 1) }));

  const islaContract = buildUsualContract(children.isla, {
    startsOn,
    funding: buildFunding({
      weeklyHoursHundredths: 1500,
      weeks: 'term',
      code: '50098765432',
      reconfirmBy: addDays(today, 64),
      councilRatePence: 1085,
    }),
    consumablesPencePerDay: 150,
  });
  await api.createAll('contract', [
    buildUsualContract(children.amara, {
      startsOn,
      funding: buildFunding({ code: '50012345678', reconfirmBy: addDays(today, 16), councilRatePence: 810 }),
      foodPencePerDay: 400,
      consumablesPencePerDay: 100,
    }),
    { ...islaContract, equalPaymentsAnnualPence: estimateAnnualPence(islaContract, await pullSchedule(childminder)) },
    buildUsualContract(children.noah, { startsOn, ratePence: 600, foodPencePerDay: 400 }),
  ]);
  await api.create('councilPayment', buildCouncilPayment(today, 128000));

  const scenario = { childId: children.amara.id, schedule: await pullSchedule(childminder), attendance };
  const period = { start: startsOn, end: getMonthRange(addDays(startsOn, 6)).end };
  await sendDraft(api, buildInvoice(children.amara, billPeriod(scenario, period)));
}
