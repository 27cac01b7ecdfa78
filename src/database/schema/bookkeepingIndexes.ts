export const REFUNDED_CONDITION = `data ->> 'refundedOn' IS NOT NULL`;

export const CREATE_BOOKKEEPING_INDEXES = `
  CREATE INDEX expenses_by_category ON records (data ->> 'category', date) WHERE entity = 'expense';
  CREATE INDEX payments_by_refund_date ON records (data ->> 'refundedOn') WHERE entity = 'payment' AND ${REFUNDED_CONDITION};
`;
