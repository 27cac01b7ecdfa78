import assert from 'node:assert/strict';
import { deleteDraft, saveDraft } from '@/database/commands/invoices';
import { markInvoicePaid, recordPayment, reversePayment } from '@/database/commands/payments';
import { buildDraft } from '@/domain/billing/buildDraft';
import { addDays } from '@/domain/time/localDate';
import { sendInvoice, voidInvoice } from '@/services/api/invoiceApi';
import type { Id, Invoice } from '@/types/api';
import { buildManualLine } from '../../../factories/invoices';
import type { ActionContext, Feature } from '../Feature';
import type { ServerMirror } from '../ServerMirror';

const DRAFTS = { where: `data ->> 'status' = 'draft'` };
const SENT_INVOICES = { where: `data ->> 'status' = 'sent'` };

async function buildDraftFields({ writer, today, random }: ActionContext, childId: Id) {
  const period = { start: addDays(today, -7), end: today };
  const edits = { manualLines: [buildManualLine({ label: random.createText() })], waivedLateFees: [] };
  return buildDraft({ childId, period, edits, attendance: await writer.list('attendance', { childId }) }).fields;
}

function listBilledIds(invoice: Invoice): Id[] {
  return Array.from(new Set(invoice.lines.flatMap((line) => line.attendance?.id ?? [])));
}

function assertBilledOnce(server: ServerMirror): void {
  const issuedInvoices = server.list('invoice').filter(({ status }) => status === 'sent' || status === 'paid');
  const charges = issuedInvoices.flatMap((invoice) => listBilledIds(invoice).map((id) => `${id} ${invoice.id}`));
  const stamps = server.list('attendance').flatMap(({ id, invoiceId }) => (invoiceId ? `${id} ${invoiceId}` : []));
  assert.deepEqual(charges.sort(), stamps.sort(), 'each billed record must be stamped with its only invoice');
}

function assertNumberedOnce(server: ServerMirror): void {
  const numbers = new Set(server.list('invoice').map((invoice) => invoice.number));
  assert.equal(numbers.size, server.list('invoice').length, 'two invoices share a number');
  assert.equal(server.list('setting')[0]?.invoiceCounter, numbers.size + server.countDeleted('invoice'));
}

function assertPaymentsCountedOnce(server: ServerMirror): void {
  for (const { id, paidPence } of server.list('invoice')) {
    const payments = server.list('payment').filter(({ invoiceId, reversedAt }) => invoiceId === id && !reversedAt);
    const keptPence = payments.reduce((sum, payment) => sum + payment.amountPence - (payment.refundDuePence ?? 0), 0);
    assert.equal(paidPence, keptPence, `paidPence of invoice ${id} differs from its payments`);
  }
}

export const FEATURE: Feature = {
  childminderActions: {
    async createDraft(context) {
      const { childId } = await context.pick('attendance');
      await saveDraft(context.writer, null, await buildDraftFields(context, childId));
    },

    async refreshDraft(context) {
      const { id, childId } = await context.pick('invoice', DRAFTS);
      await saveDraft(context.writer, id, await buildDraftFields(context, childId));
    },

    deleteDraft: async ({ writer, pick }) => deleteDraft(writer, (await pick('invoice', DRAFTS)).id),

    async recordPayment({ writer, pick, random, today }) {
      const { id } = await pick('invoice', SENT_INVOICES);
      const details = { method: 'cash', date: today, reference: '' } as const;
      await (random.getBoolean()
        ? markInvoicePaid(writer, id, details)
        : recordPayment(writer, id, { ...details, amountPence: random.getInteger(1, 2000) }));
    },

    reversePayment: async ({ writer, pick, now }) =>
      reversePayment(writer, (await pick('payment')).id, now.toISOString()),
  },

  onlineActions: {
    async sendDraft({ pick }) {
      const { id } = await pick('invoice', DRAFTS);
      return (api) => sendInvoice(api, id);
    },

    async sendNewInvoice(context) {
      const { childId } = await context.pick('attendance');
      const { id } = await saveDraft(context.writer, null, await buildDraftFields(context, childId));
      return (api) => sendInvoice(api, id);
    },

    async voidInvoice({ pick }) {
      const { id } = await pick('invoice');
      return (api) => voidInvoice(api, id);
    },
  },

  isHidden: {
    invoice: ({ sentAt, childId }, server, guardianId) =>
      !sentAt || !server.findLink(guardianId, childId)?.receivesInvoices,
    payment: ({ childId }, server, guardianId) => !server.findLink(guardianId, childId)?.receivesInvoices,
  },

  checkInvariants(server) {
    assertBilledOnce(server);
    assertNumberedOnce(server);
    assertPaymentsCountedOnce(server);
  },
};
