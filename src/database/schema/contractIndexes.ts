export const IS_ISSUED = `data ->> 'status' IN ('sent', 'paid')`;
export const HAS_ENTRIES = `data ->> '$.entries[0].date' IS NOT NULL`;

/** A refund due is always the last line of its invoice. */
export const HAS_REFUND_LINE = `data ->> '$.lines[#-1].category' = 'refund'`;

export const CREATE_CONTRACT_INDEXES = `
  CREATE INDEX issued_invoices_by_period ON records (child_id, data ->> 'periodEnd')
    WHERE entity = 'invoice' AND ${IS_ISSUED};
  CREATE INDEX contract_invoices_by_period ON records (child_id, data ->> 'periodEnd')
    WHERE entity = 'invoice' AND ${IS_ISSUED} AND ${HAS_ENTRIES};
  CREATE INDEX refund_invoices ON records (child_id) WHERE entity = 'invoice' AND ${IS_ISSUED} AND ${HAS_REFUND_LINE}
`;
