import assert from 'node:assert/strict';
import { changeContract, createContract, endContract } from '@/database/commands/contracts';
import { saveDraft } from '@/database/commands/invoices';
import { recordRefund } from '@/database/commands/refunds';
import { getBillingRecords } from '@/database/queries/billing';
import { listUnrefundedInvoices } from '@/database/queries/refunds';
import { buildDraft } from '@/domain/billing/buildDraft';
import { areOverlapping } from '@/domain/contract/contractDates';
import { toContractTerms } from '@/domain/contract/contractTerms';
import { findContract } from '@/domain/schedule/scheduledDay';
import { addDays } from '@/domain/time/localDate';
import { sendInvoice } from '@/services/api/invoiceApi';
import type { Invoice } from '@/types/api';
import { buildContract, buildCouncilPayment, buildFunding } from '../../../factories/schedule';
import type { ActionContext, Feature } from '../Feature';
import type { ServerMirror } from '../ServerMirror';

function createTerms({ random, today }: ActionContext) {
  const startsOn = addDays(today, random.getInteger(0, 10));
  const funding = random.getBoolean() ? buildFunding() : null;
  return toContractTerms(buildContract({ id: '' }, { startsOn, funding, foodPencePerDay: random.getInteger(0, 500) }));
}

async function saveContractDraft({ writer, pick, random, today }: ActionContext): Promise<Invoice> {
  const { childId } = await pick('contract');
  const period = { start: today, end: addDays(today, random.getInteger(7, 30)) };
  const { billableAttendance, contractAccount } = await getBillingRecords(writer, childId, today, period);
  return saveDraft(
    writer,
    null,
    buildDraft({ childId, period, attendance: billableAttendance, contractAccount }).fields,
  );
}

function assertContractsApart(server: ServerMirror): void {
  const contracts = server.list('contract');
  for (const contract of contracts) {
    const overlapping = contracts.filter(
      (other) => other.childId === contract.childId && areOverlapping(contract, other),
    );
    assert.deepEqual(overlapping, [contract], 'two contracts of one child overlap');
  }
  const stampedVisits = server.list('attendance').filter(({ invoiceId }) => invoiceId);
  assert.deepEqual(
    stampedVisits.filter(({ childId, date }) => findContract(contracts, childId, date)),
    [],
    'a contract covers invoiced attendance',
  );
}

function assertEntriesFollowLedger(server: ServerMirror): void {
  const issuedInvoices = server.list('invoice').filter(({ status }) => status === 'sent' || status === 'paid');
  const quantities = new Map<string, number>();
  for (const { childId, entries = [] } of issuedInvoices.sort(
    (first, second) => (first.sentRevision ?? 0) - (second.sentRevision ?? 0),
  )) {
    const keyedEntries = entries.map((entry) => ({ ...entry, key: `${childId} ${entry.date} ${entry.category}` }));
    for (const { key, billedQuantityHundredths } of keyedEntries) {
      assert.equal(billedQuantityHundredths, quantities.get(key) ?? 0, `${key} was billed from an outdated ledger`);
    }
    for (const { key, quantityHundredths } of keyedEntries) {
      quantities.set(key, (quantities.get(key) ?? 0) + quantityHundredths);
    }
  }
}

export const FEATURE: Feature = {
  childminderActions: {
    addContract: async (context) =>
      createContract(context.writer, (await context.pick('child')).id, createTerms(context)),

    changeContract: async (context) =>
      changeContract(context.writer, (await context.pick('contract')).id, createTerms(context)),

    endContract: async ({ writer, pick, random, today }) =>
      endContract(writer, (await pick('contract')).id, addDays(today, random.getInteger(0, 14))),

    saveContractDraft,

    recordCouncilPayment: ({ writer, random, today }) =>
      writer.create('councilPayment', {
        ...buildCouncilPayment(today, random.getInteger(1, 100000)),
        id: random.createId(),
      }),

    async recordRefunds({ writer, today }) {
      for (const invoice of await listUnrefundedInvoices(writer)) {
        await recordRefund(writer, invoice, today);
      }
    },
  },

  onlineActions: {
    async sendContractInvoice(context) {
      const { id } = await saveContractDraft(context);
      return (api) => sendInvoice(api, id);
    },
  },

  isHidden: { councilPayment: () => true, refund: () => true },

  checkInvariants(server) {
    assertContractsApart(server);
    assertEntriesFollowLedger(server);
  },
};
