import assert from 'node:assert/strict';
import { recordMatches } from '@/database/commands/statements';
import { getLedger } from '@/database/queries/statements';
import { matchCredits } from '@/domain/statement/matchCredits';
import { readStatement } from '@/domain/statement/readStatement';
import { buildStatementFile } from '../../../factories/statements';
import type { Feature } from '../Feature';

const MAX_ROW_COUNT_PER_INVOICE = 3;

export const FEATURE: Feature = {
  childminderActions: {
    /** An invoice's rows are identical, so the statements of both devices overlap. */
    async importStatement({ writer, random, today }) {
      const ledger = await getLedger(writer);
      const rows = ledger.invoices.flatMap(({ childName, number }) =>
        Array<string>(random.getInteger(1, MAX_ROW_COUNT_PER_INVOICE)).fill(`${today},${childName} ${number},0.50`),
      );
      const { credits } = await readStatement(buildStatementFile([`${today},INTEREST,0.02`, ...rows]));
      await recordMatches(
        writer,
        matchCredits(credits, ledger).filter(({ status }) => status === 'certain'),
      );
    },
  },

  checkInvariants(server) {
    const rowIds = server
      .list('payment')
      .flatMap(({ statementRowId, reversedAt }) => (statementRowId && !reversedAt ? statementRowId : []));
    assert.equal(new Set(rowIds).size, rowIds.length, 'two payments share a statementRowId');
  },
};
